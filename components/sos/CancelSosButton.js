import { useServices } from '../../global/servicesContext.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';

export function CancelSosButton({ sosId }) {
  const { alertActions } = useServices();
  const isOffline = useIsOffline();
  const cancelAction = useConfirmedAction(() => alertActions.cancelSos(sosId));

  return (
    <>
      <Button
        label="Cancel SOS"
        variant="dangerOutline"
        onPress={cancelAction.requestConfirmation}
      />
      <ConfirmPanel
        isDestructive
        title="Cancel your SOS?"
        message={
          isOffline
            ? 'You have no connection. Teammates who got your SOS may keep seeing it until you are back online.'
            : 'Your team will see that you no longer need help.'
        }
        confirmLabel="Yes, cancel SOS"
        cancelLabel="Keep SOS on"
        {...cancelAction.panelProps}
      />
    </>
  );
}
