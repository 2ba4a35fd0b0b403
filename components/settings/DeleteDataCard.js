import { useServices } from '../../global/servicesContext.js';
import { useCurrentTrip } from '../live/useCurrentTrip.js';
import { useOwnSos } from '../sos/useOwnSos.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Card } from '../ui/Card.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';

export function DeleteDataCard() {
  const services = useServices();
  const currentTrip = useCurrentTrip();
  const ownSos = useOwnSos();
  const isOffline = useIsOffline();
  const deletion = useConfirmedAction(() => services.deletion.deleteAllData());

  return (
    <>
      <Card>
        <ListRow
          icon="delete-outline"
          iconColor="danger"
          title="Delete all my data"
          titleColor="danger"
          hasChevron={false}
          onPress={deletion.requestConfirmation}
        />
      </Card>
      <ConfirmPanel
        {...deletion.panelProps}
        isDestructive
        title="Delete all your data?"
        message="Your name, trips, positions and maps are erased from this phone and from the server. Trips that you organize end, and your Family Share links stop working. Your teammates’ phones keep their own history. This cannot be undone."
        confirmLabel="Delete everything"
      >
        {ownSos && (
          <Notice
            tone="danger"
            title="Your SOS is on"
            message="It is deleted too, and may never reach your team."
          />
        )}
        {currentTrip && (
          <Notice
            tone="warning"
            title="You are on a trip"
            message={
              currentTrip.isOrganizer
                ? 'It ends for everyone, so your whole team loses positions, alerts and SOS.'
                : 'Your team will no longer see you, and you will not be able to send them an SOS.'
            }
          />
        )}
        {isOffline && (
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            message="This phone is erased now, and the server the next time you are online. Keep the app installed until then."
          />
        )}
      </ConfirmPanel>
    </>
  );
}
