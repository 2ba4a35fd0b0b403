// Runs the release entry with the real Firebase SDK and the real adapters, on a phone that is
// offline. Only native modules are replaced.
import range from 'lodash/range.js';
import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from './functions/contract/time.js';
import { createGroup } from './tests/support/createGroup.js';
import { START_MS } from './tests/support/geoFixtures.js';
import { openTestDatabase } from './tests/support/openTestDatabase.js';

// With a cold cache, the first launch transforms the whole app and the Firebase SDK.
jest.setTimeout(180_000);

const FIREBASE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-trailkin',
};

const nativeRequest = globalThis.expo.modules.ExpoFetchModule.NativeRequest.prototype;

/** Hermes has neither global, and libraries choose their implementation by them as they load. */
function runWithoutNodeGlobals(callback) {
  const { Buffer, crypto } = globalThis;
  delete globalThis.Buffer;
  delete globalThis.crypto;
  try {
    callback();
  } finally {
    Object.assign(globalThis, { Buffer, crypto });
  }
}

/** Evaluates index.js in a new module registry, as a new process does. It mounts no component. */
function launchProcess({ database = openTestDatabase(), appState = 'active' } = {}) {
  jest.resetModules();
  const nativeLayer = require('./tests/support/nativeModules.js');
  nativeLayer.resetNativeModules();
  nativeLayer.changeAppState(appState);
  require('./tests/support/mockNativeLibraries.js').mockNativeLibraries({ database });
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  runWithoutNodeGlobals(() => require('./index.js'));

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const deliverFixes = (fixes) =>
    nativeLayer.executeTask('trailkin-location', {
      data: { locations: fixes.map(nativeLayer.createNativeLocation) },
    });
  return { ...nativeLayer, deliverFixes, RootComponent: getRootComponent() };
}

/** Returns the database of a phone whose process ended during an active trip. */
async function createActiveTripDatabase() {
  const { phones } = await createGroup({ names: ['Ana'] });
  phones[0].services.stop();
  return phones[0].database;
}

/** Returns the time of each stored position, in seconds since the start of the trip. */
async function listPositionTimesS(database) {
  const rows = await database.getAllAsync(
    'SELECT recorded_at AS recordedAt FROM positions ORDER BY 1',
  );
  return rows.map(({ recordedAt }) => (recordedAt - START_MS) / SECOND_MS);
}

beforeEach(() => {
  Object.assign(process.env, FIREBASE_VARIABLES);
  jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'setImmediate'] });
  nativeRequest.start = () => Promise.reject(new Error('Network request failed'));
  nativeRequest.cancel = jest.fn();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('a fresh install reaches Onboarding', async () => {
  const { RootComponent } = launchProcess();
  const { render } = require('@testing-library/react-native/pure');

  const view = render(<RootComponent />);

  expect(await view.findByLabelText('Your name')).toBeTruthy();
  view.unmount();
});

test('stores a fix delivered to the background task with no component mounted', async () => {
  const database = await createActiveTripDatabase();
  const { deliverFixes } = launchProcess({ database, appState: 'background' });

  deliverFixes([{ latitude: 46.5, longitude: 8.1, timestamp: START_MS }]);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await database.getAllAsync('SELECT lat, lon FROM positions')).toEqual([
    { lat: 46.5, lon: 8.1 },
  ]);
});

test('resumes background location for an active trip', async () => {
  const { deliverFixes, nativeModules } = launchProcess({
    database: await createActiveTripDatabase(),
  });

  await deliverFixes([]);

  expect(nativeModules.ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('stores ten fixes that arrive in one task, 5 minutes late, with their own times', async () => {
  const database = await createActiveTripDatabase();
  const { deliverFixes } = launchProcess({ database });
  const timesS = range(0, 300, 30);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  await deliverFixes(
    timesS.map((timeS) => ({
      latitude: 46.67 + timeS / 100_000,
      timestamp: START_MS + timeS * SECOND_MS,
    })),
  );

  expect(await listPositionTimesS(database)).toEqual(timesS);
});

describe('a locked phone that gets a fix every 10 s', () => {
  let database;
  let phone;

  async function deliverFixesEvery10S({ durationMin, getLatitude }) {
    for (const index of range(durationMin * 6)) {
      await phone.deliverFixes([{ latitude: getLatitude(index), timestamp: Date.now() }]);
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    }
  }

  beforeEach(async () => {
    database = await createActiveTripDatabase();
    phone = launchProcess({ database });
    phone.changeAppState('background');
  });

  test('reports every 120 s while stationary and every 30 s once it moves', async () => {
    await deliverFixesEvery10S({ durationMin: 7, getLatitude: () => 46.67 });
    await deliverFixesEvery10S({
      durationMin: 1.5,
      getLatitude: (index) => 46.671 + index * 0.0001,
    });

    expect((await listPositionTimesS(database)).slice(-6)).toEqual([90, 210, 330, 420, 450, 480]);
  });

  test('notifies no_movement and no lost_contact in 45 stationary minutes', async () => {
    await deliverFixesEvery10S({ durationMin: 45, getLatitude: () => 46.67 });

    const { calls } = phone.nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync.mock;
    const alertCalls = calls.filter(([, content]) => content.data.alertId);
    expect(alertCalls.map(([id]) => id)).toEqual([expect.stringContaining('no_movement')]);
  });
});

test('aborts a Firebase request that gets no response within 30 s', async () => {
  nativeRequest.start = () => new Promise(() => {});
  launchProcess();

  await jest.advanceTimersByTimeAsync(31 * SECOND_MS);

  expect(nativeRequest.cancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('raises an SOS from the watch with no component mounted', async () => {
    const database = await createActiveTripDatabase();
    await launchProcess({ database }).deliverFixes([]);
    const { DeviceEventEmitter, NativeModules } = require('react-native');
    const responsePromise = new Promise((resolve) => {
      NativeModules.WearConnectivity.sendMessage = resolve;
    });
    const sosId = crypto.randomUUID();

    DeviceEventEmitter.emit('message', { text: JSON.stringify({ requestedAt: START_MS, sosId }) });

    const { sosResult } = JSON.parse((await responsePromise).text);
    expect(sosResult).toEqual({ id: sosId, refusalMessage: null });
  });
}

test('names a missing Firebase variable', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

  expect(launchProcess).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set');
});
