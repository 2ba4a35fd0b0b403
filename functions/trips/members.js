import { createRefusal } from '../callable.js';
import { INITIAL_MEMBER_FIELDS } from '../contract/initialFields.js';
import { REFUSALS } from '../contract/refusals.js';
import { collections } from '../firestore.js';

export function getMembersRef(tripId) {
  return collections.trips.doc(tripId).collection('members');
}

/** `uid` repeats the document id, because a collection group cannot be queried by id. */
export function createMemberDocument(member, { uid, role, now }) {
  return { ...member, ...INITIAL_MEMBER_FIELDS, uid, role, joinedAt: now };
}

/** Returns the trip's snapshot, or refuses a `uid` that is not its organizer. */
export async function getOrganizedTrip(transaction, tripId, uid) {
  const [tripSnapshot, memberSnapshot] = await transaction.getAll(
    collections.trips.doc(tripId),
    getMembersRef(tripId).doc(uid),
  );
  if (!tripSnapshot.exists) {
    throw createRefusal(REFUSALS.tripNotFound);
  }
  if (memberSnapshot.get('role') !== 'organizer') {
    throw createRefusal(REFUSALS.notOrganizer);
  }
  return tripSnapshot;
}
