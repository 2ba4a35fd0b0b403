import { registerRootComponent } from 'expo';
import keyValueStore from 'expo-sqlite/kv-store';

import { App } from './App.js';
import { nativeViews } from './components/native/nativeViews.js';
import { defineBackgroundTasks } from './shared/device/backgroundTasks.js';
import { createDeviceAdapters } from './shared/device/createDeviceAdapters.js';
import { deviceActions } from './shared/device/deviceActions.js';
import { readFirebaseConfig } from './shared/device/firebaseConfig.js';
import { guardFetch } from './shared/device/guardFetch.js';
import { unavailableBilling } from './shared/device/unavailableBilling.js';
import { createAuthPersistence } from './shared/firebase/createAuthPersistence.js';
import { createFirebaseBackend } from './shared/firebase/createFirebaseBackend.js';
import { createServerClock } from './shared/firebase/createServerClock.js';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './shared/firebase/requests.js';
import { createServices } from './shared/services/createServices.js';

guardFetch({ shortTimeoutMs: SHORT_TIMEOUT_MS, longTimeoutMs: LONG_TIMEOUT_MS });

const backend = createFirebaseBackend({
  config: readFirebaseConfig(),
  persistence: createAuthPersistence(keyValueStore),
});
const clock = createServerClock({ backend, storage: keyValueStore });
const deviceAdapters = createDeviceAdapters();
const services = createServices({ ...deviceAdapters, backend, billing: unavailableBilling, clock });
const platform = { ...deviceActions, ...nativeViews };

defineBackgroundTasks(deviceAdapters, services);
// A notification action can launch the app in the background, where App is not mounted.
services.start();
registerRootComponent(() => <App services={services} platform={platform} />);
