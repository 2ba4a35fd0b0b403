import { onSchedule } from 'firebase-functions/scheduler';

import { DAY_MS } from '../contract/time.js';
import { collections, deleteDocuments, firestore } from '../firestore.js';
import { getTripEndFields } from '../trips/tripEnd.js';

const RETENTION_MS = 30 * DAY_MS;
const ABANDONED_AFTER_MS = 30 * DAY_MS;
const TRIP_PAGE_SIZE = 20;

/** Runs `processTrip` on every match and returns the errors, so that one trip blocks no other. */
async function processTrips(query, processTrip) {
  const errors = [];
  let page = await query.limit(TRIP_PAGE_SIZE).get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((snapshot) => processTrip(snapshot).catch((error) => errors.push(error))),
    );
    page = await query.startAfter(page.docs.at(-1)).limit(TRIP_PAGE_SIZE).get();
  }
  return errors;
}

function endAbandonedTrips({ state, startField }, now) {
  const cutoff = now - ABANDONED_AFTER_MS;
  const query = collections.trips.where('state', '==', state).where(startField, '<=', cutoff);

  return processTrips(query, async (snapshot) => {
    const recentPositions = await snapshot.ref
      .collection('positions')
      .where('receivedAt', '>', new Date(cutoff))
      .limit(1)
      .get();
    if (recentPositions.empty && snapshot.updateTime.toMillis() <= cutoff) {
      await snapshot.ref.update(getTripEndFields(snapshot.data(), now), {
        lastUpdateTime: snapshot.updateTime,
      });
    }
  });
}

/** Members go first, which stops further writes. The trip goes last, so a failed run resumes. */
async function deleteTrip({ ref }) {
  await deleteDocuments(ref.collection('members'));
  for (const subcollection of await ref.listCollections()) {
    await firestore.recursiveDelete(subcollection);
  }
  await deleteDocuments(collections.shareLinks.where('tripId', '==', ref.id));
  await deleteDocuments(collections.joinCodes.where('tripId', '==', ref.id));
  await ref.delete();
}

export const purgeExpiredData = onSchedule(
  {
    schedule: 'every day 03:00',
    timeZone: 'UTC',
    timeoutSeconds: 1800,
    retryCount: 3,
    memory: '1GiB',
  },
  async ({ scheduleTime }) => {
    const now = Date.parse(scheduleTime);
    const expiredTrips = collections.trips.where('endedAt', '<=', now - RETENTION_MS);

    const errors = [
      ...(await endAbandonedTrips({ state: 'active', startField: 'startedAt' }, now)),
      ...(await endAbandonedTrips({ state: 'draft', startField: 'plannedStart' }, now)),
      ...(await processTrips(expiredTrips, deleteTrip)),
    ];
    await deleteDocuments(collections.rateLimits.where('expiresAt', '<=', now));

    if (errors.length > 0) {
      throw new AggregateError(errors, `purgeExpiredData failed for ${errors.length} trips`);
    }
  },
);
