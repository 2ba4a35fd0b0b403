import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import {
  getAcknowledgementText,
  getResolutionText,
  isOpenSos,
} from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { getSosStatusText } from '../../shared/domain/alerts/alertText.js';
import { getBreakEndsAt } from '../../shared/domain/breaks.js';
import { formatAge, formatPercent } from '../../shared/domain/format.js';
import { isLowBattery } from '../../shared/domain/readiness.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { findMember } from '../../shared/domain/trip.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { useOpenAlerts } from '../trips/useOpenAlerts.js';
import { Text } from '../ui/Text.js';
import { AlertDistance } from './AlertDistance.js';

function getTimeText(alert, now) {
  if (!isOpenAlert(alert)) {
    return `Raised ${formatTimeOrDateTime(alert.raisedAt, now)} · ${getResolutionText(alert)}`;
  }
  if (alert.type !== 'lost_contact') return `Raised ${formatAge(now - alert.raisedAt)} ago`;
  return alert.fixRecordedAt === null
    ? 'No position received yet'
    : `Last position ${formatAge(now - alert.fixRecordedAt)} ago`;
}

/** The lines under an alert's heading: when, likely causes, and who has seen it. */
export function AlertNotes({ alert, trip }) {
  const ownMemberId = useOwnMemberId();
  const isCurrentTrip = useIsCurrentTrip(trip.id);
  const alerts = useOpenAlerts(trip.id);
  const now = useNow();

  const member = findMember(trip, alert.memberId);
  const breakEndsAt = useServiceState('positions', ({ newestByMemberId }) => {
    if (alert.type !== 'no_movement' || !isOpenAlert(alert)) return null;
    const position = newestByMemberId[alert.memberId];
    return getBreakEndsAt({ trip, member, position, newestByMemberId, alerts, now });
  });
  const isOwn = alert.memberId === ownMemberId;
  const responseText =
    isOwn && isOpenSos(alert)
      ? getSosStatusText(alert, trip)
      : getAcknowledgementText(alert, { trip, ownMemberId });

  return (
    <>
      {!isCurrentTrip && <Text variant="metadata">{trip.name}</Text>}
      <Text variant="metadata">{getTimeText(alert, now)}</Text>
      {isOpenAlert(alert) && !isOwn && <AlertDistance alert={alert} />}
      {alert.type === 'lost_contact' && isLowBattery(alert.battery) && (
        <Text variant="metadata" color="warning">
          Battery was low: {formatPercent(alert.battery)}
        </Text>
      )}
      {breakEndsAt !== null && (
        <Text variant="metadata" color="brand">
          On a break until {formatTimeOrDateTime(breakEndsAt, now)}
        </Text>
      )}
      {responseText && (
        <Text variant="metadata" color="text">
          {responseText}
        </Text>
      )}
    </>
  );
}
