import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { isOpenAlert } from './alertRecord.js';

export function isAcknowledgementOf(event, alert) {
  if (event.kind !== 'acknowledgement' || event.alertType !== alert.type) return false;
  if (alert.type === 'sos') return event.sosId === alert.id && event.memberId !== alert.memberId;
  // Each phone derives its own automatic alerts, so they are matched by time and not by id.
  return (
    event.alertMemberId === alert.memberId &&
    event.alertRaisedAt >= alert.raisedAt &&
    event.alertRaisedAt <= (alert.resolvedAt ?? Infinity)
  );
}

/** Adds `acknowledgements` and `state` to `alert`. `events` are the alert events of its trip. */
export function applyAcknowledgements(alert, events) {
  const matchingEvents = events.filter((event) => isAcknowledgementOf(event, alert));
  const acknowledgements = uniqBy(sortBy(matchingEvents, 'createdAt'), 'memberId').map(
    ({ memberId, createdAt }) => ({ memberId, createdAt }),
  );
  const openState = acknowledgements.length > 0 ? 'acknowledged' : 'active';
  return { ...alert, acknowledgements, state: isOpenAlert(alert) ? openState : 'resolved' };
}
