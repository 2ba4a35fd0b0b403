import * as full from 'firebase/firestore';

import { rewindCursor } from '../domain/positionCursor.js';
import { toBackendError } from './requests.js';
import { createPositionQuery, toCursor, toDocument } from './snapshots.js';

const { collection, disableNetwork, doc, enableNetwork, onSnapshot } = full;

/** The SDK holds a listener's whole result in memory, so a listener is replaced past this size. */
const MAX_RETAINED_POSITION_COUNT = 1000;

/** Offline, the SDK reports an empty or partial result that would read as deleted documents. */
function listenToServer(reference, onNext, onError) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => onNext(snapshot, { isConfirmed: !snapshot.metadata.fromCache }),
    (error) => onError(toBackendError(error)),
  );
}

function listenToDocument(reference, onDocument, onError) {
  function handleSnapshot(snapshot, { isConfirmed }) {
    if (isConfirmed) onDocument(toDocument(snapshot));
  }
  return listenToServer(reference, handleSnapshot, onError);
}

/** Calls `onChanges(changedSnapshots, querySnapshot)` with what changed since its last call. */
function listenToQuery(documentQuery, onChanges, onError) {
  const pendingSnapshotsById = new Map();
  function handleSnapshot(querySnapshot, { isConfirmed }) {
    for (const change of querySnapshot.docChanges()) {
      pendingSnapshotsById.delete(change.doc.id);
      if (change.type !== 'removed') pendingSnapshotsById.set(change.doc.id, change.doc);
    }
    if (!isConfirmed) return;
    const changedSnapshots = [...pendingSnapshotsById.values()];
    pendingSnapshotsById.clear();
    onChanges(changedSnapshots, querySnapshot);
  }
  return listenToServer(documentQuery, handleSnapshot, onError);
}

/** Listeners are the only use of the full SDK. An error ends its subscription. */
export function createListeners({ firestore, session, readSnapshot, fetchOwnMember }) {
  function subscribeToTrip(tripId, handlers) {
    const trip = doc(firestore, 'trips', tripId);
    const members = collection(trip, 'members');
    let unsubscribeFunctions = [];
    let isCancelled = false;

    function stopListeners() {
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    }

    // A denial can precede the snapshot of the own member document that explains it.
    async function handleError(error) {
      stopListeners();
      const [ownMember] = await Promise.allSettled([fetchOwnMember(tripId)]);
      if (!isCancelled && ownMember.status === 'fulfilled') handlers.onOwnMember(ownMember.value);
      if (!isCancelled) handlers.onError(ownMember.reason ?? error);
    }

    function listenToChanges(collectionName, onDocuments) {
      const onChanges = (snapshots) => onDocuments(snapshots.map(readSnapshot));
      return listenToQuery(collection(trip, collectionName), onChanges, handleError);
    }

    function startListeners(uid) {
      if (isCancelled) return;
      const onMemberChanges = (_, { docs }) => handlers.onMembers(docs.map(readSnapshot));
      unsubscribeFunctions = [
        listenToDocument(trip, handlers.onTrip, handleError),
        listenToDocument(doc(members, uid), handlers.onOwnMember, handleError),
        listenToQuery(members, onMemberChanges, handleError),
        listenToChanges('routes', (routes) => routes.forEach((route) => handlers.onRoute(route))),
        listenToChanges('readiness', handlers.onReadiness),
        listenToChanges('alerts', handlers.onAlertEvents),
      ];
    }

    session.signIn().then(startListeners, handleError);
    return () => {
      isCancelled = true;
      stopListeners();
    };
  }

  function subscribeToPositions(tripId, startCursor, { onPositions, onError }) {
    let cursor = startCursor;
    let unsubscribe = listenFromCursor(startCursor);

    function listenFromCursor(queryCursor) {
      const positionQuery = createPositionQuery(full, firestore, tripId, queryCursor);
      return listenToQuery(positionQuery, handleChanges, onError);
    }

    function handleChanges(snapshots, querySnapshot) {
      for (const candidate of snapshots.map(toCursor)) {
        if (cursor === null || candidate.receivedAtUs >= cursor.receivedAtUs) cursor = candidate;
      }
      if (shouldReplaceListener(querySnapshot, cursor)) {
        unsubscribe();
        unsubscribe = listenFromCursor(rewindCursor(cursor));
      }
      onPositions({ positions: snapshots.map(readSnapshot), cursor });
    }

    return () => unsubscribe();
  }

  /** Drops the stream, which may be dead or in a backoff of up to 60 s, and opens a new one. */
  function reconnect() {
    return session.sendRequest(async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    });
  }

  return { subscribeToTrip, subscribeToPositions, reconnect };
}

/** Documents inside the overlap do not count, because the next listener would read them again. */
function shouldReplaceListener(querySnapshot, cursor) {
  if (querySnapshot.size <= MAX_RETAINED_POSITION_COUNT) return false;
  const { receivedAtUs } = toCursor(querySnapshot.docs[MAX_RETAINED_POSITION_COUNT]);
  return receivedAtUs < rewindCursor(cursor).receivedAtUs;
}
