import { createListenerSet } from './listenerSet.js';

export function createFakeNetwork() {
  const listeners = createListenerSet();
  let isConnected = true;
  return {
    getIsConnected: async () => isConnected,
    subscribe: listeners.subscribe,

    async setIsConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      await listeners.notify(isConnected);
    },
  };
}
