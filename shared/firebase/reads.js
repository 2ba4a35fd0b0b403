import * as lite from 'firebase/firestore/lite';

import { LONG_TIMEOUT_MS } from './requests.js';
import { createPositionQuery, toCursor } from './snapshots.js';

const { collection, doc, getDoc, getDocs, limit, orderBy, query, where } = lite;

const POSITION_PAGE_SIZE = 500;

/** One-time reads. The lite SDK sends each as a plain request and never answers from a cache. */
export function createReads({ firestore, session, readSnapshot }) {
  async function fetchSnapshots(documentQuery, timeoutMs) {
    const { docs } = await session.sendRequest(() => getDocs(documentQuery), timeoutMs);
    return docs;
  }

  async function fetchOwnDocument(collectionPath) {
    const snapshot = await session.sendRequest((uid) =>
      getDoc(doc(firestore, collectionPath, uid)),
    );
    return readSnapshot(snapshot);
  }

  /** `route` is null unless it is newer than `routeRevision`. */
  async function fetchTripEdits(tripId, { routeRevision }) {
    const trip = doc(firestore, 'trips', tripId);
    const [tripSnapshot, memberSnapshots, [routeSnapshot]] = await Promise.all([
      session.sendRequest(() => getDoc(trip)),
      fetchSnapshots(collection(trip, 'members')),
      fetchSnapshots(query(collection(trip, 'routes'), where('revision', '>', routeRevision))),
    ]);
    return {
      trip: readSnapshot(tripSnapshot),
      members: memberSnapshots.map(readSnapshot),
      route: routeSnapshot ? readSnapshot(routeSnapshot) : null,
    };
  }

  async function fetchNewestPositions(tripId, { memberIds, notAfter }) {
    const queries = memberIds.map((memberId) =>
      query(
        collection(firestore, 'trips', tripId, 'positions'),
        where('memberId', '==', memberId),
        where('recordedAt', '<=', notAfter),
        orderBy('recordedAt', 'desc'),
        limit(1),
      ),
    );
    const snapshotLists = await Promise.all(
      queries.map((memberQuery) => fetchSnapshots(memberQuery, LONG_TIMEOUT_MS)),
    );
    return snapshotLists.flat().map(readSnapshot);
  }

  async function fetchPositionPage(tripId, cursor) {
    const positionQuery = createPositionQuery(lite, firestore, tripId, cursor);
    const pageQuery = query(positionQuery, limit(POSITION_PAGE_SIZE));
    const snapshots = await fetchSnapshots(pageQuery, LONG_TIMEOUT_MS);
    return {
      positions: snapshots.map(readSnapshot),
      cursor: snapshots.length > 0 ? toCursor(snapshots.at(-1)) : cursor,
      hasMore: snapshots.length === POSITION_PAGE_SIZE,
    };
  }

  async function fetchShareLinks(tripId) {
    const tripLinks = query(collection(firestore, 'shareLinks'), where('tripId', '==', tripId));
    const { docs } = await session.sendRequest((uid) =>
      getDocs(query(tripLinks, where('ownerUid', '==', uid))),
    );
    return docs.map(readSnapshot);
  }

  return {
    fetchEntitlement: () => fetchOwnDocument('entitlements'),
    fetchOwnMember: (tripId) => fetchOwnDocument(`trips/${tripId}/members`),
    fetchTripEdits,
    fetchNewestPositions,
    fetchPositionPage,
    fetchShareLinks,
    /** Reads the one document that every uid may read, whether or not it exists. */
    async ping() {
      await fetchOwnDocument('entitlements');
    },
  };
}
