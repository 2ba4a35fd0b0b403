import { useNow } from '../../global/useNow.js';
import { getAcknowledgementText, getResolutionText } from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { findMember, isStale } from '../../shared/domain/trip.js';
import { MemberAvatar } from '../team/MemberAvatar.js';
import { formatBattery } from '../team/teamText.js';
import { useNewestPosition } from '../team/useNewestPosition.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

function getStatusRowProps(sos, { trip, ownMemberId }) {
  if (!isOpenAlert(sos)) return { icon: 'information-outline', title: getResolutionText(sos) };
  const title = getAcknowledgementText(sos, { trip, ownMemberId });
  if (title) return { icon: 'eye-check-outline', title };
  return {
    icon: 'alarm-light',
    iconColor: 'danger',
    title: 'Nobody has answered yet',
    titleColor: 'danger',
  };
}

/** Who raised a teammate's SOS, and who has answered it. */
export function SosSenderCard({ sos, trip }) {
  const ownMemberId = useOwnMemberId();
  const position = useNewestPosition(sos.memberId);
  const now = useNow();

  const member = findMember(trip, sos.memberId);
  const batteryLevel = position?.battery ?? null;
  const isFresh = position !== null && !isStale(position, now);

  return (
    <Card>
      {member && (
        <ListRow
          leading={<MemberAvatar {...member} isFresh={isFresh} />}
          title={member.label}
          subtitle={batteryLevel !== null && `Last known battery ${formatBattery(batteryLevel)}`}
        />
      )}
      <ListRow aria-live="polite" {...getStatusRowProps(sos, { trip, ownMemberId })} />
    </Card>
  );
}
