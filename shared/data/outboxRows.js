import { alertEventSchema, positionSchema } from '../../functions/contract/schemas.js';
import { getDocumentData } from '../domain/documents.js';
import { getTripEdit } from '../domain/tripMerge.js';
import { PRIORITIES } from './outboxRepository.js';

function getPriority(kind, data) {
  if (kind === 'position') return PRIORITIES.position;
  // An acknowledgement of an SOS is as urgent to its sender as the SOS is to everyone else.
  const concernsSos = kind === 'alertEvent' && (data.kind === 'sos' || data.sosId !== null);
  return concernsSos ? PRIORITIES.sos : PRIORITIES.change;
}

/** `kind` is a document kind or a callable's name. `id` defaults for the one-per-trip kinds. */
export function createOutboxRow({ kind, tripId, id = tripId, data }) {
  return { kind, tripId, id, data, priority: getPriority(kind, data) };
}

export function getRowKey({ kind, tripId, id }) {
  return `${tripId}/${kind}/${id}`;
}

export function createPositionRow(position) {
  const { tripId, id } = position;
  return createOutboxRow({
    kind: 'position',
    tripId,
    id,
    data: getDocumentData(positionSchema, position),
  });
}

export function createAlertEventRow(event) {
  const { tripId, id } = event;
  return createOutboxRow({
    kind: 'alertEvent',
    tripId,
    id,
    data: getDocumentData(alertEventSchema, event),
  });
}

export function createTripRow(trip) {
  return createOutboxRow({ kind: 'trip', tripId: trip.id, data: getTripEdit(trip) });
}
