import { createStore } from 'zustand/vanilla';

/** Holds each member's newest position in the current trip. */
export function createPositionService() {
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
    const { id, recordedAt } = getNewestPosition(position.memberId) ?? {};
    if (id !== position.id || recordedAt !== position.recordedAt) replacePosition(position);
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

  return {
    store,
    getNewestPosition,
    setNewestPosition,
    clearNewestPositions: () => store.setState({ newestByMemberId: {} }),
    markReceivedNearby,
  };
}
