import { createListenerSet } from './listenerSet.js';

export function createFakeNetwork() {
  const listeners = createListenerSet();
  return { subscribe: listeners.subscribe, setIsConnected: listeners.notify };
}
