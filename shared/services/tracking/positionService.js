import { createStore } from 'zustand/vanilla';

import { listTripPositions } from '../../data/positionRepository.js';

/** Holds each member's newest position in the current trip. */
export function createPositionService({ storage, trips }) {
  const store = createStore(() => ({ newestByMemberId: {} }));

  function getNewestPosition(memberId) {
    return store.getState().newestByMemberId[memberId];
  }

  function replacePosition(position) {
    store.setState(({ newestByMemberId }) => ({
      newestByMemberId: { ...newestByMemberId, [position.memberId]: position },
    }));
  }

  function setNewestPosition(position) {
    if (getNewestPosition(position.memberId)?.id !== position.id) replacePosition(position);
  }

  /** A position that came on both paths shows as nearby, whichever was first. */
  function markReceivedNearby(documents) {
    for (const { id, memberId } of documents) {
      const position = getNewestPosition(memberId);
      if (position?.id === id && position.path !== 'nearby') {
        replacePosition({ ...position, path: 'nearby' });
      }
    }
  }

  /** Every member's positions between the start and the end of the trip, in recordedAt order. */
  async function listPositions(tripId) {
    const { startedAt, endedAt } = trips.getTrip(tripId);
    if (startedAt === null) return [];
    const range = { tripId, from: startedAt, to: endedAt ?? Number.MAX_SAFE_INTEGER };
    return storage.read((database) => listTripPositions(database, range));
  }

  return {
    store,
    getNewestPosition,
    setNewestPosition,
    clearNewestPositions: () => store.setState({ newestByMemberId: {} }),
    markReceivedNearby,
    listPositions,
  };
}
