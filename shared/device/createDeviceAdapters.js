import { Platform } from 'react-native';

import { appState } from './appState.js';
import { battery } from './battery.js';
import { createDatabase } from './database.js';
import { healthConnect } from './healthConnect.js';
import { healthKit } from './healthKit.js';
import { createLocation } from './location.js';
import { createMapFiles } from './mapFiles.js';
import { network } from './network.js';
import { createNotifications } from './notifications.js';
import { random } from './random.js';
import { secureStore } from './secureStore.js';
import { exportedFiles } from './sharing.js';
import { wearLink } from './wearLink.js';

/** Returns every adapter of `createServices` that wraps a native module. */
export function createDeviceAdapters() {
  return {
    appState,
    battery,
    database: createDatabase(),
    exportedFiles,
    location: createLocation(),
    mapFiles: createMapFiles(),
    network,
    notifications: createNotifications(),
    random,
    secureStore,
    ...Platform.select({
      android: { health: healthConnect, watchLink: wearLink },
      ios: { health: healthKit },
    }),
  };
}
