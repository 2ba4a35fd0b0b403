import { readPositionCursor } from '../../data/cursorRepository.js';
import { rewindCursor } from '../../domain/positionCursor.js';
import { getCurrentMembers } from '../../domain/trip.js';
import { logError } from '../tasks.js';

/**
 * Receives a trip's positions: each member's newest, then the pages after the stored cursor, then
 * live snapshots. `caughtUp` resolves once the feed is live, closed or failed.
 */
export function openPositionFeed({ trip, onSnapshot, onError }, dependencies) {
  const { backend, connection, storage, tripIntake, positionIntake, clock } = dependencies;
  const tripId = trip.id;
  let isClosed = false;
  let unsubscribe = null;

  function receivePositions({ positions, cursor }) {
    return positionIntake.receivePositions({
      tripId,
      documents: positions,
      path: 'online',
      cursor,
    });
  }

  /**
   * Positions must be judged by the current route, thresholds and breaks, and the listeners can
   * reconnect later than a read returns. If this read fails, they still deliver the edits.
   */
  function refreshTrip() {
    return backend.fetchTripEdits(tripId, trip).then(
      (edits) => tripIntake.receiveFetchedEdits(tripId, edits).catch(logError),
      () => {},
    );
  }

  async function catchUp() {
    const memberIds = getCurrentMembers(trip).map((member) => member.memberId);
    const [newestPositions] = await Promise.all([
      connection.request(() =>
        backend.fetchNewestPositions(tripId, { memberIds, notAfter: clock.now() }),
      ),
      refreshTrip(),
    ]);
    await receivePositions({ positions: newestPositions });

    const storedCursor = await storage.read((database) => readPositionCursor(database, tripId));
    let page = { cursor: rewindCursor(storedCursor), hasMore: true };
    while (page.hasMore && !isClosed) {
      page = await connection.request(() => backend.fetchPositionPage(tripId, page.cursor));
      await receivePositions(page);
    }
    if (isClosed) return;

    unsubscribe = backend.subscribeToPositions(tripId, page.cursor, {
      onPositions(snapshot) {
        onSnapshot();
        receivePositions(snapshot).catch(onError);
      },
      onError,
    });
  }

  return {
    caughtUp: catchUp().catch(onError),
    isLive: () => unsubscribe !== null && !isClosed,
    close() {
      isClosed = true;
      unsubscribe?.();
    },
  };
}
