import { createStore } from 'zustand/vanilla';

import { createServerClock } from '../shared/firebase/createServerClock.js';
import { createServices } from '../shared/services/createServices.js';
import { createEmulatorBackend } from './createEmulatorBackend.js';
import { persistStore } from './persistStore.js';
import { createHikerGroup } from './simulation/hikerGroup.js';
import { createScenarios } from './simulation/scenarios.js';
import { createWalker } from './simulation/walker.js';
import { createFakeBilling } from './standIns/billing.js';
import { createFakeDevice } from './standIns/createFakeDevice.js';
import { createFakeNearbyMedium } from './standIns/nearby.js';
import { createFakeWatchLink } from './watch/fakeWatchLink.js';

/**
 * Creates the app's services against the emulators, with a stand-in for each adapter that is not in
 * `adapters`. `storage` keeps the stand-ins' state across a reload.
 */
export function createDevSession({ adapters, platform, emulators, authPersistence, storage }) {
  const hasRealSensors = Boolean(adapters.location);
  const backend = createEmulatorBackend({ emulators, persistence: authPersistence });
  const clock = adapters.clock ?? createServerClock({ backend, storage });
  const device = createFakeDevice(backend);
  const billing = createFakeBilling({ clock });
  const nearbyMedium = createFakeNearbyMedium();
  const watchLink = createFakeWatchLink();

  device.location.setStatus({ permission: 'undetermined', backgroundPermission: 'undetermined' });
  device.notifications.setPermission('undetermined');
  const standIns = { ...device, backend, billing, nearbyMedium, watchLink };
  for (const [name, { store }] of Object.entries(standIns)) {
    if (store) persistStore(storage, name, store);
  }

  const services = createServices({
    ...device,
    backend,
    clock,
    billing,
    nearby: nearbyMedium.createAdapter({ getPoint: getOwnPoint }),
    watchLink: watchLink.phoneEnd,
    ...adapters,
  });

  function getOwnPoint() {
    const newestPosition = services.positions.getNewestPosition(services.settings.getMemberId());
    return hasRealSensors ? newestPosition : device.location.store.getState().lastFix;
  }

  const walker = createWalker({ services, device });
  persistStore(storage, 'walker', walker.store);
  const hikers = createHikerGroup({ emulators, authPersistence, storage, clock, nearbyMedium });

  async function startSimulation() {
    await services.start();
    await walker.start();
    await hikers.restoreHikers(services.trips.getTrip);
  }

  return {
    ...standIns,
    services,
    platform,
    clock,
    walker,
    hikers,
    hasRealSensors,
    hasRealNotifications: Boolean(adapters.notifications),
    scenarios: createScenarios({ services, walker, hikers, hasRealSensors }),
    panelStore: createStore(() => ({ isHidden: false, isOpen: false, tabName: 'Trip' })),
    startPromise: startSimulation(),
  };
}
