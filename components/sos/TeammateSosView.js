import { useNow } from '../../global/useNow.js';
import { getAlertHeading } from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { formatAge } from '../../shared/domain/format.js';
import { useAlertTrip } from '../alerts/useAlertTrip.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Notice } from '../ui/Notice.js';
import { SosLayout } from './SosLayout.js';
import { SosSenderCard } from './SosSenderCard.js';

export function TeammateSosView({ sos, footer, onBack, onOpenHelp }) {
  const trip = useAlertTrip(sos);
  const ownMemberId = useOwnMemberId();
  const isOffline = useIsOffline();
  const now = useNow();

  const isOpen = isOpenAlert(sos);
  const memberLabel = getMemberLabel(trip, sos.memberId);

  return (
    <SosLayout
      trip={trip}
      sos={sos}
      onOpenHelp={onOpenHelp}
      tone={isOpen ? 'danger' : 'brand'}
      title={isOpen ? `${memberLabel} needs help` : getAlertHeading(sos, { trip, ownMemberId })}
      subtitle={`SOS raised ${formatAge(now - sos.raisedAt)} ago · ${trip.name}`}
      onBack={onBack}
      footer={footer}
    >
      <SosSenderCard sos={sos} trip={trip} />
      {isOpen && isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="No connection"
          message={`${memberLabel} may not see your answer until you are back online.`}
        />
      )}
    </SosLayout>
  );
}
