import { openDatabaseAsync } from 'expo-sqlite';

import { random } from '../../shared/device/random.js';
import { createServices } from '../../shared/services/createServices.js';
import { createFakeBilling } from '../standIns/billing.js';
import { createFakeDevice } from '../standIns/createFakeDevice.js';
import { createWalker } from './walker.js';

const EMPTY_MAP_FILES = { listPackageIds: async () => [] };

/** Starts a second copy of the app's services, with no screens and an in-memory database. */
export async function createHiker({
  profile,
  batteryLevel,
  walkedM,
  backend,
  clock,
  nearbyMedium,
}) {
  const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
  const device = createFakeDevice(backend);
  device.battery.setStatus({ level: batteryLevel });
  const services = createServices({
    ...device,
    backend,
    clock,
    database,
    random,
    billing: createFakeBilling({ clock }),
    mapFiles: EMPTY_MAP_FILES,
    nearby: nearbyMedium.createAdapter({
      getPoint: () => device.location.store.getState().lastFix,
    }),
  });
  await services.start();
  await services.settings.update({ profile, isOnboarded: true });
  await services.health.setEnabled(true);

  const walker = createWalker({ services, device, walkedM });
  const stopWalker = await walker.start();

  async function stop() {
    stopWalker();
    await services.stop();
  }

  return { ...device, memberId: profile.memberId, profile, services, backend, walker, stop };
}
