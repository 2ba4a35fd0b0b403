import pick from 'lodash/pick.js';

import { findMember } from '../trip.js';
import { isAcknowledgementOf } from './acknowledgements.js';
import { resolveAlert } from './alertRecord.js';

/**
 * The end of a trip resolves only an SOS that the organizer knew of, since an offline organizer can
 * end it unaware. Their own SOS also has to be acknowledged or last delivered before the end.
 */
function isResolvedByTripEnd({ alert, arrivedAt, events, trip }) {
  if (trip.state !== 'ended') return false;
  if (findMember(trip, alert.memberId)?.leftAt) return true;
  const acknowledgements = events.filter(
    (event) => isAcknowledgementOf(event, alert) && event.createdAt <= trip.endedAt,
  );
  if (alert.memberId !== trip.organizerId) {
    return acknowledgements.some(({ memberId }) => memberId === trip.organizerId);
  }
  return acknowledgements.length > 0 || (arrivedAt !== null && arrivedAt <= trip.endedAt);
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
