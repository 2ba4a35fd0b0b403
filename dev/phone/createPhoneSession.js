import { reloadAppAsync } from 'expo';
import storage from 'expo-sqlite/kv-store';
import omit from 'lodash/omit.js';

import { nativeViews } from '../../components/native/nativeViews.js';
import { defineBackgroundTasks } from '../../shared/device/backgroundTasks.js';
import { createDeviceAdapters } from '../../shared/device/createDeviceAdapters.js';
import { deviceActions } from '../../shared/device/deviceActions.js';
import { guardFetch } from '../../shared/device/guardFetch.js';
import { createAuthPersistence } from '../../shared/firebase/createAuthPersistence.js';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from '../../shared/firebase/requests.js';
import { createDevSession } from '../createDevSession.js';

const SENSOR_SETTING_KEY = 'trailkin.dev.hasRealSensors';
const SENSOR_ADAPTER_NAMES = ['battery', 'health', 'location', 'network', 'watchLink'];

/** The session of a development build: the real adapters, unless the panel replaced the sensors. */
export function createPhoneSession() {
  guardFetch({ shortTimeoutMs: SHORT_TIMEOUT_MS, longTimeoutMs: LONG_TIMEOUT_MS });
  const realAdapters = createDeviceAdapters();
  const hasRealSensors = storage.getItemSync(SENSOR_SETTING_KEY) !== 'false';
  const session = createDevSession({
    adapters: hasRealSensors ? realAdapters : omit(realAdapters, SENSOR_ADAPTER_NAMES),
    platform: { ...deviceActions, ...nativeViews },
    emulators: JSON.parse(process.env.EXPO_PUBLIC_EMULATORS),
    authPersistence: createAuthPersistence(storage),
    storage,
  });
  defineBackgroundTasks(realAdapters, session.services);

  async function setHasRealSensors(nextHasRealSensors) {
    storage.setItemSync(SENSOR_SETTING_KEY, String(nextHasRealSensors));
    await realAdapters.location.stopUpdates();
    await reloadAppAsync();
  }

  return { ...session, setHasRealSensors };
}
