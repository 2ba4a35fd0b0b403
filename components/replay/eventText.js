import { isSameDay } from 'date-fns/isSameDay';

import { getAlertHeading, getResolutionText } from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { formatDate } from '../../shared/domain/format.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';

const EVENT_KINDS = {
  created: { icon: 'map-plus', action: 'created the trip' },
  joined: { icon: 'account-plus-outline', action: 'joined' },
  left: { icon: 'account-arrow-right-outline', action: 'left' },
  removed: { icon: 'account-remove-outline', action: 'was removed' },
  started: { icon: 'flag-outline', action: 'started' },
  ended: { icon: 'flag-checkered', action: 'ended' },
};

function formatAcknowledgements(alert, trip) {
  if (alert.acknowledgements.length === 0) return 'Not acknowledged';
  const entries = alert.acknowledgements.map(
    ({ memberId, createdAt }) =>
      `${getMemberLabel(trip, memberId)} (${formatTimeOrDateTime(createdAt, alert.raisedAt)})`,
  );
  return `Acknowledged by ${entries.join(', ')}`;
}

function formatOutcome(alert) {
  if (isOpenAlert(alert)) return 'Still open';
  const text = getResolutionText(alert);
  return isSameDay(alert.resolvedAt, alert.raisedAt)
    ? text
    : `${text} on ${formatDate(alert.resolvedAt)}`;
}

/** Returns { icon, color, title, details } for an event of `listTripEvents`. */
export function describeEvent({ kind, member, alert }, { trip, ownMemberId }) {
  if (kind !== 'alert') {
    const { icon, action } = EVENT_KINDS[kind];
    return { icon, color: 'action', title: `${member?.label ?? 'Trip'} ${action}`, details: [] };
  }
  const isSos = alert.type === 'sos';
  return {
    icon: isSos ? 'alarm-light' : 'alert',
    color: isSos ? 'danger' : 'warning',
    title: getAlertHeading(alert, { trip, ownMemberId }),
    details: [formatAcknowledgements(alert, trip), formatOutcome(alert)],
  };
}
