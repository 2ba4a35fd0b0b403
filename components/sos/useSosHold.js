import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { useHoldGesture } from '../../global/useHoldGesture.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** The hold gesture of every SOS button. `onRaise` runs once the SOS is queued. */
export function useSosHold({ onRaise } = {}) {
  const { alertActions } = useServices();
  const { vibrate } = usePlatform();
  const raiseAction = useAsyncAction(() => alertActions.raiseSos());

  const hold = useHoldGesture({
    actionLabel: 'Send SOS',
    vibrate,
    async onComplete() {
      if (await raiseAction.run()) onRaise?.();
    },
  });

  return {
    ...hold,
    errorMessage: getUserMessage(raiseAction.error),
    clearError: raiseAction.clearError,
  };
}
