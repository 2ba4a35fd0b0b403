// Runs the release entry with the real Firebase SDK and the real adapters, on a phone that is
// offline. Only native modules are replaced.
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
function launchProcess(database = openTestDatabase()) {
  jest.resetModules();
  const nativeLayer = require('./tests/support/nativeModules.js');
  nativeLayer.resetNativeModules();
  require('./tests/support/mockNativeLibraries.js').mockNativeLibraries({ database });
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  runWithoutNodeGlobals(() => require('./index.js'));

  const [, getRootComponent] = registerComponent.mock.lastCall;
  return { ...nativeLayer, RootComponent: getRootComponent() };
}

/** Returns the database of a phone whose process ended during an active trip. */
async function createActiveTripDatabase() {
  const { phones } = await createGroup({ names: ['Ana'] });
  phones[0].services.stop();
  return phones[0].database;
}

beforeEach(() => {
  Object.assign(process.env, FIREBASE_VARIABLES);
  jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'setImmediate'] });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
});

afterEach(() => jest.clearAllTimers());

test('a fresh install reaches Onboarding', async () => {
  const { RootComponent } = launchProcess();
  const { render } = require('@testing-library/react-native/pure');

  const view = render(<RootComponent />);

  expect(await view.findByLabelText('Your name')).toBeTruthy();
});

test('stores a fix delivered to the background task with no component mounted', async () => {
  const database = await createActiveTripDatabase();
  const { executeTask, createNativeLocation } = launchProcess(database);

  await executeTask('trailkin-location', {
    data: {
      locations: [createNativeLocation({ latitude: 46.5, longitude: 8.1, timestamp: START_MS })],
    },
  });

  expect(await database.getAllAsync('SELECT lat, lon FROM positions')).toEqual([
    { lat: 46.5, lon: 8.1 },
  ]);
});

test('resumes background location for an active trip', async () => {
  const { executeTask, nativeModules } = launchProcess(await createActiveTripDatabase());

  await executeTask('trailkin-location', { data: { locations: [] } });

  expect(nativeModules.ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('names a missing Firebase variable', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

  expect(launchProcess).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set');
});
