import pick from 'lodash/pick.js';

import { findMember } from '../trip.js';
import { isAcknowledgementOf } from './acknowledgements.js';
import { resolveAlert } from './alertRecord.js';

/**
 * The end of a trip resolves an SOS that was acknowledged or last delivered before it. One that is
 * undelivered, or still being repeated, may be unknown to whoever ended the trip, so it stays open.
 */
function isResolvedByTripEnd({ alert, arrivedAt, events, trip }) {
  if (trip.state !== 'ended') return false;
  const hasSenderLeft = Boolean(findMember(trip, alert.memberId)?.leftAt);
  const wasSeen = events.some(
    (event) => isAcknowledgementOf(event, alert) && event.createdAt <= trip.endedAt,
  );
  return hasSenderLeft || wasSeen || (arrivedAt !== null && arrivedAt <= trip.endedAt);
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
  if (isResolvedByTripEnd({ alert, arrivedAt: event.arrivedAt, events, trip })) {
    return resolveAlert(alert, trip.endedAt, 'trip_ended');
  }
  if (trip.leftAt !== null) return resolveAlert(alert, trip.leftAt, 'unmonitored');
  return alert;
}

/** Derives a trip's SOS alerts from its alert events, whatever order those arrived in. */
export function getSosAlerts(events, trip) {
  return events
    .filter((event) => event.kind === 'sos')
    .map((event) => createSosAlert(event, events, trip));
}
