import { createStore } from 'zustand/vanilla';

import { getDistanceM } from '../../shared/domain/geo.js';
import { createListenerSet } from './listenerSet.js';

/**
 * Links the started adapters that have the same `tripId` and lie within `rangeM` of each other.
 * Each delivery is dropped with probability `lossRate`.
 */
export function createFakeNearbyMedium({
  rangeM = 100,
  lossRate = 0,
  getRandom = Math.random,
} = {}) {
  const store = createStore(() => ({ rangeM, lossRate }));
  const startedPeers = new Set();

  function isLinked(sender, receiver) {
    const [from, to] = [sender.getPoint(), receiver.getPoint()];
    if (sender === receiver || sender.tripId !== receiver.tripId || !from || !to) {
      return false;
    }
    return getDistanceM(from, to) < store.getState().rangeM;
  }

  async function broadcast(sender, message) {
    const receivers = [...startedPeers].filter(
      (peer) => isLinked(sender, peer) && getRandom() >= store.getState().lossRate,
    );
    const payload = JSON.stringify({ senderMemberId: sender.memberId, message });
    await Promise.all(receivers.map((peer) => peer.listeners.notify(JSON.parse(payload))));
    return receivers.length;
  }

  /** `getPoint()` returns the device's true `{ lat, lon }`, or null for out of every range. */
  function createAdapter({ getPoint }) {
    const peer = { getPoint, listeners: createListenerSet(), tripId: null, memberId: null };
    return {
      async start({ tripId, memberId }) {
        startedPeers.add(Object.assign(peer, { tripId, memberId }));
      },
      async stop() {
        startedPeers.delete(peer);
      },
      send: async (message) => (startedPeers.has(peer) ? broadcast(peer, message) : 0),
      subscribe: peer.listeners.subscribe,
    };
  }

  return {
    store,
    createAdapter,
    setRangeM: (nextRangeM) => store.setState({ rangeM: nextRangeM }),
    setLossRate: (nextLossRate) => store.setState({ lossRate: nextLossRate }),
  };
}
