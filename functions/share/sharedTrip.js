import { isShareLinkActive } from '../contract/expiry.js';
import { CLOCK_TOLERANCE_MS } from '../contract/time.js';
import { collections } from '../firestore.js';

const CANDIDATE_POSITION_COUNT = 20;

/** Returns the snapshot of the trip that `token` gives access to at `now`, or null. */
export async function findSharedTrip(token, now) {
  const linkQuery = collections.shareLinks.where('token', '==', token).limit(1);
  const [linkSnapshot] = (await linkQuery.get()).docs;
  if (!linkSnapshot) {
    return null;
  }
  const link = linkSnapshot.data();
  const tripSnapshot = await collections.trips.doc(link.tripId).get();
  const isActive = tripSnapshot.exists && isShareLinkActive(link, tripSnapshot.data(), now);
  return isActive ? tripSnapshot : null;
}

async function readPositions(query) {
  return (await query.get()).docs.map((snapshot) => {
    const { lat, lon, recordedAt, receivedAt } = snapshot.data();
    return {
      position: { lat, lon, recordedAt: Math.min(recordedAt, receivedAt.toMillis()) },
      isPostdated: recordedAt > receivedAt.toMillis() + CLOCK_TOLERANCE_MS,
    };
  });
}

async function getNewestPosition(tripRef, memberId, maxRecordedAt) {
  const query = tripRef
    .collection('positions')
    .where('memberId', '==', memberId)
    .where('recordedAt', '<=', maxRecordedAt)
    .orderBy('recordedAt', 'desc');
  let candidates = await readPositions(query.limit(1));
  // A position from a clock that was ahead sorts before positions that were really recorded later.
  if (candidates[0]?.isPostdated) {
    candidates = await readPositions(query.limit(CANDIDATE_POSITION_COUNT));
    candidates.sort((a, b) => b.position.recordedAt - a.position.recordedAt);
  }
  return candidates[0]?.position ?? null;
}

/** Everything that a share link reveals. Each field is named here, so a new one cannot leak. */
export async function getSharedView(tripSnapshot, now) {
  const { docs } = await tripSnapshot.ref.collection('members').where('leftAt', '==', null).get();
  const members = docs.map((snapshot) => snapshot.data()).sort((a, b) => a.joinedAt - b.joinedAt);
  // When a trip is ended offline, teammates keep uploading until the server learns of the end.
  const maxRecordedAt = Math.min(now + CLOCK_TOLERANCE_MS, tripSnapshot.get('endedAt') ?? Infinity);

  return {
    trip: { name: tripSnapshot.get('name'), state: tripSnapshot.get('state') },
    members: await Promise.all(
      members.map(async ({ memberId, displayName, color }) => ({
        displayName,
        color,
        position: await getNewestPosition(tripSnapshot.ref, memberId, maxRecordedAt),
      })),
    ),
    serverTime: Date.now(),
  };
}
