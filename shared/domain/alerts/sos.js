import pick from 'lodash/pick.js';

import { findMember } from '../trip.js';
import { resolveAlert } from './alertRecord.js';

/**
 * `arrivedAt` is the time of the latest delivery, retries included. An SOS that is undelivered or
 * still being retried at `endedAt` may be unknown to whoever ended the trip, so it stays open.
 */
function isResolvedByTripEnd(event, trip) {
  if (trip.state !== 'ended') return false;
  const hasSenderLeft = findMember(trip, event.memberId)?.leftAt !== null;
  return hasSenderLeft || (event.arrivedAt !== null && event.arrivedAt <= trip.endedAt);
}

function createSosAlert(event, events, trip) {
  const alert = {
    ...pick(event, ['id', 'memberId', 'lat', 'lon', 'accuracyM', 'fixRecordedAt', 'sentAtByPath']),
    tripId: trip.id,
    type: 'sos',
    raisedAt: event.createdAt,
    resolvedAt: null,
    resolution: null,
    battery: null,
  };
  const cancellation = events.find(
    ({ kind, sosId, memberId }) =>
      kind === 'cancellation' && sosId === event.id && memberId === event.memberId,
  );
  if (cancellation) return resolveAlert(alert, cancellation.createdAt, 'cancelled');
  if (isResolvedByTripEnd(event, trip)) return resolveAlert(alert, trip.endedAt, 'trip_ended');
  if (trip.leftAt !== null) return resolveAlert(alert, trip.leftAt, 'unmonitored');
  return alert;
}

/** Derives a trip's SOS alerts from its alert events, whatever order those arrived in. */
export function getSosAlerts(events, trip) {
  return events
    .filter((event) => event.kind === 'sos')
    .map((event) => createSosAlert(event, events, trip));
}
