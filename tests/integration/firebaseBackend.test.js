import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { UnavailableError } from '../../shared/domain/errors.js';
import { createServerClock } from '../../shared/firebase/createServerClock.js';
import { createClientTrip } from '../support/createBackendClient.js';
import { createEmulatorBackend, getEmulatorOptions } from '../support/createEmulatorBackend.js';
import { createKeyValueStore } from '../support/createKeyValueStore.js';
import { startNetworkProxy } from '../support/startNetworkProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const backends = [];
let proxy;

function createBackend(options) {
  const backend = createEmulatorBackend({ emulators: proxy.emulators, ...options });
  backends.push(backend);
  return backend;
}

beforeEach(async () => {
  proxy = await startNetworkProxy(getEmulatorOptions().emulators);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(backends.splice(0).map((backend) => backend.close()));
  proxy.stop();
});

test('concurrent sign-ins yield one uid', async () => {
  const backend = createBackend();

  const [firstUid, secondUid] = await Promise.all([backend.signIn(), backend.signIn()]);

  expect(secondUid).toBe(firstUid);
});

test('a relaunch without a connection signs in with the stored uid', async () => {
  const appName = randomUUID();
  const firstLaunch = createBackend({ appName });
  const uid = await firstLaunch.signIn();
  await firstLaunch.close();
  proxy.setLinkState('resetting');

  expect(await createBackend({ appName }).signIn()).toBe(uid);
});

test('a sign-in after signOut yields a new uid', async () => {
  const backend = createBackend();
  const uid = await backend.signIn();

  await backend.signOut();

  expect(await backend.signIn()).not.toBe(uid);
});

test.each([
  ['ping', []],
  ['callFunction', ['deleteMyData']],
  ['commitWrites', [[{ kind: 'member', tripId: randomUUID(), data: { revision: 1 } }]]],
  ['fetchPositionPage', [randomUUID(), null]],
])('%s rejects with UnavailableError without a connection', async (methodName, args) => {
  const backend = createBackend();
  await backend.signIn();

  proxy.setLinkState('resetting');

  await expect(backend[methodName](...args)).rejects.toThrow(UnavailableError);
});

test('a write times out on a link that drops all traffic', async () => {
  const { teammate } = await createClientTrip(createBackend, Date.now());

  proxy.setLinkState('dropping');

  await expect(teammate.commitWrites(teammate.createSos())).rejects.toThrow(UnavailableError);
});

test.each([
  ['a write', ({ teammate }) => teammate.commitWrites(teammate.createSos())],
  ['a callable', ({ teammate, joinCode }) => teammate.joinTrip(joinCode)],
])(
  '%s corrects the server clock after the device clock is set 3 h ahead',
  async (_, sendRequest) => {
    const trip = await createClientTrip(createBackend, Date.now());
    const storage = createKeyValueStore();
    const clock = createServerClock({ backend: trip.teammate.backend, storage });
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 3 * HOUR_MS);

    await sendRequest(trip);

    await waitUntil(() => expect(Math.abs(clock.now() - getRealTime())).toBeLessThan(MINUTE_MS));
  },
);
