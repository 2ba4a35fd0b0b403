import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { Screen } from '../ui/Screen.js';
import { CancelSosButton } from './CancelSosButton.js';
import { HelpDetails } from './HelpDetails.js';
import { InactiveTripNotice } from './InactiveTripNotice.js';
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
      <InactiveTripNotice trip={trip} />
      <SosDeliveryCard sos={sos} />
      <LocationNotices />
      <HelpDetails trip={trip} sos={sos} />
      <StorageNotice />
    </Screen>
  );
}
