import { randomBytes, randomUUID } from 'node:crypto';

import filter from 'lodash/filter.js';

import { createFakeBilling } from '../../dev/standIns/billing.js';
import { createFakeDevice } from '../../dev/standIns/createFakeDevice.js';
import { createFaultyBackend } from '../../dev/standIns/faultyBackend.js';
import { createServices } from '../../shared/services/createServices.js';
import { flushPromises } from './flushPromises.js';
import { createPoint } from './geoFixtures.js';
import { createNodeMapFiles } from './nodeMapFiles.js';
import { openTestDatabase } from './openTestDatabase.js';

/**
 * The real services and real SQLite on stand-in hardware. The phone is onboarded unless
 * `displayName` is null. Any other option replaces the adapter of that name.
 */
export async function createPhone({
  clock,
  backend,
  displayName = 'Ana',
  color = '#3D4FE6',
  ...overrides
}) {
  const faultyBackend = createFaultyBackend(backend);
  const adapters = {
    ...createFakeDevice(faultyBackend),
    backend: faultyBackend,
    billing: createFakeBilling({ clock }),
    clock,
    database: openTestDatabase(),
    mapFiles: createNodeMapFiles(),
    random: { createUuid: randomUUID, getRandomBytes: randomBytes },
    ...overrides,
  };

  const phone = {
    ...adapters,
    services: createServices(adapters),

    async setIsOnline(isOnline) {
      faultyBackend.setIsReachable(isOnline);
      await flushPromises();
    },

    /** Delivers a fix, given in meters from ORIGIN: { northM, eastM, accuracyM, timestamp }. */
    async reportFix(fields = {}) {
      await adapters.location.emitFixes([
        createPoint({ accuracyM: 10, timestamp: clock.now(), ...fields }),
      ]);
      await flushPromises();
    },

    /** Like killing the process and launching it again: only the adapters' state remains. */
    async restart() {
      phone.services.stop();
      await flushPromises();
      phone.services = createServices(adapters);
      await phone.services.start();
      await flushPromises();
    },

    getAlerts: (fields) => filter(phone.services.alerts.store.getState().alerts, fields),
    getOpenAlerts: (fields) => phone.services.alerts.listOpenAlerts(fields),
    getNewestPosition: (member) => phone.services.positions.getNewestPosition(member.memberId),
    listStoredPositions: () =>
      adapters.database.getAllAsync(
        `SELECT id, member_id AS memberId, recorded_at AS recordedAt, accuracy_m AS accuracyM
         FROM positions ORDER BY recorded_at`,
      ),
    getSoundedTitles: () =>
      adapters.notifications.history
        .filter(({ channel }) => channel !== 'silent')
        .map(({ title }) => title),
  };
  Object.defineProperty(phone, 'memberId', { get: () => phone.services.settings.getMemberId() });

  await phone.services.start();
  if (displayName !== null) {
    await phone.services.profile.saveProfile({ displayName, color });
    await phone.services.settings.update({ isOnboarded: true });
  }
  await flushPromises();
  return phone;
}
