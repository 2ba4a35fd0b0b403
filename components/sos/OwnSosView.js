import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { CancelSosButton } from './CancelSosButton.js';
import { NoRecipientNotice } from './NoRecipientNotice.js';
import { OtherSosLinks } from './OtherSosLinks.js';
import { SosDeliveryCard } from './SosDeliveryCard.js';
import { SosLayout } from './SosLayout.js';

export function OwnSosView({ sos, onBack }) {
  const trip = useAlertTrip(sos);
  const now = useNow();

  return (
    <SosLayout
      trip={trip}
      sos={sos}
      tone="danger"
      title="Your SOS is on"
      subtitle={`Raised ${formatAge(now - sos.raisedAt)} ago`}
      onBack={onBack}
      footer={<CancelSosButton sosId={sos.id} />}
    >
      <NoRecipientNotice trip={trip} />
      <SosDeliveryCard sos={sos} />
      <OtherSosLinks sos={sos} />
      <LocationNotices />
      <StorageNotice />
    </SosLayout>
  );
}
