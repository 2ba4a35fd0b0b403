import { createFakeAppState } from './appState.js';
import { createFakeBattery } from './battery.js';
import { createFakeHealth } from './health.js';
import { createFakeLocation } from './location.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakeSecureStore } from './secureStore.js';

/** Returns stand-ins for a phone's hardware. `network` follows the faulty backend's reachability. */
export function createFakeDevice(faultyBackend) {
  const network = createFakeNetwork();
  faultyBackend.store.subscribe(({ isReachable }) => network.setIsConnected(isReachable));
  return {
    appState: createFakeAppState(),
    battery: createFakeBattery(),
    health: createFakeHealth(),
    location: createFakeLocation(),
    network,
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
  };
}
