import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

export function AcknowledgeButton({ alert, accessibilityHint }) {
  const { alertActions } = useServices();
  const acknowledgeAction = useAsyncAction(() => alertActions.acknowledgeAlert(alert.id));

  return (
    <>
      <Button
        label="Acknowledge"
        accessibilityHint={accessibilityHint}
        variant={alert.type === 'sos' ? 'danger' : 'secondary'}
        isLoading={acknowledgeAction.isPending}
        onPress={acknowledgeAction.run}
      />
      <FieldError message={getUserMessage(acknowledgeAction.error)} />
    </>
  );
}
