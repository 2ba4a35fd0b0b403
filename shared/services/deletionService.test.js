import { MINUTE_MS } from '../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../tests/support/createGroup.js';
import { flushPromises } from '../../tests/support/flushPromises.js';
import { unlockPlus } from '../../tests/support/unlockPlus.js';
import { UnavailableError } from '../domain/errors.js';

let ana, ben, server, simulate;

beforeEach(async () => {
  const group = await createGroup();
  [ana, ben] = group.phones;
  ({ server, simulate } = group);
  await unlockPlus({ server, services: ben.services });
  await simulate(2 * MINUTE_MS, { walking: [ben], northM: 200 });
});

async function deleteAllData() {
  await ben.services.deletion.deleteAllData();
  await flushPromises();
}

test('offline, only the deletion request stays in the database', async () => {
  await ben.setIsOnline(false);

  await deleteAllData();

  const tables = await ben.database.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => ben.database.getAllAsync(`SELECT * FROM ${name}`)),
  );
  expect(rows.flat()).toEqual([{ key: 'isDeletionPending', value: 'true' }]);
});

test('the secure store is emptied', async () => {
  await deleteAllData();

  expect(ben.secureStore.store.getState().valuesByKey).toEqual({});
});

test('the app returns to onboarding', async () => {
  await deleteAllData();

  expect(ben.services.settings.store.getState()).toMatchObject({
    profile: null,
    isOnboarded: false,
  });
});

test('no notification stays shown or scheduled', async () => {
  await deleteAllData();

  expect([...ben.notifications.getVisible(), ...ben.notifications.getScheduled()]).toEqual([]);
});

test('a teammate’s phone keeps its history', async () => {
  await deleteAllData();

  expect(await ana.listStoredPositions()).toHaveLength(4);
});

test('the phone takes a new uid', async () => {
  const { uid: previousUid } = ben.services.connection.store.getState();

  await deleteAllData();

  expect([previousUid, null]).not.toContain(ben.services.connection.store.getState().uid);
});

test('nothing else is sent before the server confirms the deletion', async () => {
  server.setFunction('deleteMyData', () => Promise.reject(new UnavailableError('Timed out')));
  await deleteAllData();

  await ben.services.profile.saveProfile({ displayName: 'Ben', color: '#0E7490' });
  const newTripId = await ben.services.organizer.createTrip({
    settings: createTripSettings(),
    route: null,
  });
  await simulate(MINUTE_MS);

  expect(server.getTrip(newTripId)).toBeNull();
});
