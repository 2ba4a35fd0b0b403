import { useState } from 'react';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

export function CancelSosButton({ sosId }) {
  const { alertActions } = useServices();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelAction = useAsyncAction(() => alertActions.cancelSos(sosId));

  return (
    <>
      <Button label="Cancel SOS" variant="dangerOutline" onPress={() => setIsConfirming(true)} />
      <ConfirmPanel
        isDestructive
        isVisible={isConfirming}
        title="Cancel your SOS?"
        message={
          isOffline
            ? 'You have no connection. Teammates who got your SOS may keep seeing it until you are back online.'
            : 'Your team will see that you no longer need help.'
        }
        confirmLabel="Yes, cancel SOS"
        cancelLabel="Keep SOS on"
        isPending={cancelAction.isPending}
        error={cancelAction.error && getUserMessage(cancelAction.error)}
        onConfirm={cancelAction.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
