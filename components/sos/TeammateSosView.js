import { useNow } from '../../global/useNow.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { formatAge } from '../../shared/domain/format.js';
import { shortenLabel } from '../../shared/domain/memberLabel.js';
import { OfflineNotice } from '../alerts/OfflineNotice.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { SosLayout } from './SosLayout.js';
import { SosSenderCard } from './SosSenderCard.js';

// A longer name would push "needs help" out of the header. The sender's card has the whole name.
const MAX_TITLE_NAME_LENGTH = 14;

/** `children` are notices that come before the sender. `layoutProps` go to SosLayout. */
export function TeammateSosView({ sos, children, ...layoutProps }) {
  const trip = useAlertTrip(sos);
  const isCurrentTrip = useIsCurrentTrip(trip.id);
  const now = useNow();

  const isOpen = isOpenAlert(sos);
  const name = shortenLabel(getMemberLabel(trip, sos.memberId), MAX_TITLE_NAME_LENGTH);
  const ageText = `SOS raised ${formatAge(now - sos.raisedAt)} ago`;

  return (
    <SosLayout
      trip={trip}
      sos={sos}
      tone={isOpen ? 'danger' : 'brand'}
      title={isOpen ? `${name} needs help` : `SOS from ${name} is off`}
      subtitle={isCurrentTrip ? ageText : `${ageText} · ${trip.name}`}
      {...layoutProps}
    >
      {children}
      <SosSenderCard sos={sos} trip={trip} />
      {isOpen && (
        <OfflineNotice message={`${name} may not see your answer until you are back online.`} />
      )}
    </SosLayout>
  );
}
