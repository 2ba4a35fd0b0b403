import { createListenerSet } from './listenerSet.js';

export function createFakeAppState() {
  const listeners = createListenerSet();
  let isForeground = true;
  return {
    getIsForeground: () => isForeground,
    subscribe: listeners.subscribe,

    async setIsForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      await listeners.notify(isForeground);
    },
  };
}
