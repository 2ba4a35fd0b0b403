import * as v from 'valibot';

import { uuidSchema } from '../../../functions/contract/schemas.js';
import { parseDocuments } from '../../domain/documents.js';
import { findMember } from '../../domain/trip.js';

const messageSchema = v.object({
  kind: v.picklist(['position', 'alertEvent', 'trip']),
  tripId: uuidSchema,
  id: uuidSchema,
  data: v.looseObject({}),
});

function isOwnedBy({ kind, data }, sender) {
  return kind === 'trip' ? sender.role === 'organizer' : data.memberId === sender.memberId;
}

/** Applies the ownership rules of Firestore to a nearby message, then passes it to its intake. */
export function createNearbyIntake({ trips, tripIntake, positionIntake, alertEvents }) {
  async function receiveMessage({ senderMemberId, message: rawMessage }, linkedTripId) {
    const [message] = parseDocuments(messageSchema, [rawMessage]);
    const trip = trips.getTrip(linkedTripId);
    if (!trip || message?.tripId !== trip.id) return;
    const sender = findMember(trip, senderMemberId);
    if (sender?.leftAt !== null || !isOwnedBy(message, sender)) return;

    const { kind, tripId, id, data } = message;
    // Only the server sets `receivedAt`.
    const documents = [{ ...data, id, receivedAt: undefined }];
    if (kind === 'trip') await tripIntake.receiveTripEdit(tripId, data);
    if (kind === 'alertEvent') await alertEvents.receiveEvents(tripId, documents);
    if (kind === 'position' && data.recordedAt <= (trip.endedAt ?? Infinity)) {
      await positionIntake.receivePositions({ tripId, documents, path: 'nearby' });
    }
  }

  return { receiveMessage };
}
