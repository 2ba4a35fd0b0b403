import { randomBytes } from 'node:crypto';

import { createJoinCode } from '../contract/joinCode.js';
import { collections } from '../firestore.js';

/** Returns the snapshot of the trip that holds `joinCode`, or null. An ended trip holds no code. */
export async function findTripByJoinCode(transaction, joinCode) {
  const reservation = await transaction.get(collections.joinCodes.doc(joinCode));
  if (!reservation.exists) {
    return null;
  }
  const tripSnapshot = await transaction.get(collections.trips.doc(reservation.get('tripId')));
  return tripSnapshot.exists && tripSnapshot.get('state') !== 'ended' ? tripSnapshot : null;
}

export async function findFreeJoinCode(transaction) {
  let joinCode;
  do {
    joinCode = createJoinCode(randomBytes);
  } while (await findTripByJoinCode(transaction, joinCode));
  return joinCode;
}
