import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { CancelSosButton } from './CancelSosButton.js';
import { HelpDetails } from './HelpDetails.js';
import { SosDeliveryCard } from './SosDeliveryCard.js';

export function OwnSosView({ sos, onBack }) {
  const trip = useAlertTrip(sos);
  const now = useNow();

  return (
    <Screen
      tone="danger"
      title="Your SOS is on"
      subtitle={`Raised ${formatAge(now - sos.raisedAt)} ago`}
      onBack={onBack}
      footer={<CancelSosButton sosId={sos.id} />}
    >
      {trip.state !== 'active' && (
        <Notice
          tone="danger"
          title={trip.state === 'ended' ? 'The trip has ended' : 'The trip may not have started'}
          message={
            trip.state === 'ended'
              ? 'Your teammates may no longer be listening. Call or text for help.'
              : 'Your teammates may not be listening yet. Call or text for help.'
          }
        />
      )}
      <SosDeliveryCard sos={sos} />
      <LocationNotices />
      <HelpDetails trip={trip} sos={sos} />
      <StorageNotice />
    </Screen>
  );
}
