import { createStore } from 'zustand/vanilla';

import { createListenerSet } from '../standIns/listenerSet.js';

/** Both ends of shared/device/wearLink.js. Out of range, a message is dropped without an error. */
export function createFakeWatchLink() {
  const store = createStore(() => ({ isInRange: true }));
  const phoneListeners = createListenerSet();
  const watchListeners = createListenerSet();

  function createEnd(ownListeners, peerListeners) {
    return {
      subscribe: ownListeners.subscribe,
      async send(text) {
        if (store.getState().isInRange) await peerListeners.notify(text);
      },
    };
  }

  return {
    store,
    phoneEnd: createEnd(phoneListeners, watchListeners),
    watchEnd: createEnd(watchListeners, phoneListeners),
    setIsInRange: (isInRange) => store.setState({ isInRange }),
  };
}
