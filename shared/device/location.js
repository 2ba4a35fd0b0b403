import * as Location from 'expo-location';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import { SECOND_MS } from '../../functions/contract/time.js';

export const LOCATION_TASK_NAME = 'trailkin-location';

// Android runs no timers between background tasks, so this interval also drives the SOS retry.
const FIX_INTERVAL_MS = 10 * SECOND_MS;

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: FIX_INTERVAL_MS,
  // With any other distanceInterval a motionless phone reports nothing.
  distanceInterval: 0,
  // Declining Android's network location dialog would reject the request, although GPS works.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS = {
  ...FIX_OPTIONS,
  ...Platform.select({
    android: {
      foregroundService: {
        notificationTitle: 'Trip under way',
        notificationBody: 'Trailkin is using your location until you leave or the trip ends.',
        killServiceOnDestroy: false,
      },
    },
    ios: {
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // iOS ignores timeInterval and would otherwise run the task every second.
      deferredUpdatesInterval: FIX_INTERVAL_MS,
    },
  }),
};

/** Returns null for a missing `location` and for an invalid one, whose accuracy is negative. */
function convertToFix(location) {
  if (!location || location.coords.accuracy < 0) return null;
  return {
    lat: location.coords.latitude,
    lon: location.coords.longitude,
    accuracyM: location.coords.accuracy,
    // iOS reports fractional milliseconds.
    timestamp: Math.round(location.timestamp),
  };
}

async function getStatus() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const hasFullAccuracy =
    foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  return {
    permission: foreground.status,
    backgroundPermission: background.status,
    isPrecise: foreground.granted && hasFullAccuracy,
    areServicesEnabled,
  };
}

async function startTask() {
  const isRunning = await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
  // Android throws when a task is registered in the background.
  if (isRunning && AppState.currentState !== 'active') return;
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
}

async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createLocation() {
  const listeners = new Set();
  const runExclusive = pLimit(1);
  let mode = 'off';
  let foregroundSubscription = null;

  async function deliverLocations(locations) {
    const fixes = locations.map(convertToFix).filter(Boolean);
    await Promise.all([...listeners].map((listener) => listener(fixes)));
  }

  async function setMode(nextMode) {
    // 'off' is always applied, because a task from an earlier process may still be running.
    if (nextMode === mode && mode !== 'off') return;

    await (nextMode === 'background' ? startTask() : stopTask());
    foregroundSubscription?.remove();
    foregroundSubscription = null;
    mode = 'off';
    if (nextMode === 'foreground') {
      foregroundSubscription = await Location.watchPositionAsync(FIX_OPTIONS, (location) =>
        deliverLocations([location]),
      );
    }
    mode = nextMode;
  }

  // Android restores a task without its foreground service and timeInterval, and with no updates at
  // all if location services were off. Only registering it again in the foreground repairs it.
  async function renewTask() {
    if (mode === 'background') await startTask();
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'active') runExclusive(renewTask).catch(console.error);
  });

  return {
    getStatus,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    requestBackgroundPermission: async () =>
      (await Location.requestBackgroundPermissionsAsync()).status,
    startUpdates: ({ isBackground }) =>
      runExclusive(() => setMode(isBackground ? 'background' : 'foreground')),
    stopUpdates: () => runExclusive(() => setMode('off')),
    getCurrentFix: async () => convertToFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),

    async getLastKnownFix() {
      const { granted } = await Location.getForegroundPermissionsAsync();
      return granted ? convertToFix(await Location.getLastKnownPositionAsync()) : null;
    },

    subscribeToFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** A failed task delivers no fixes, so that the listeners still run their time-driven work. */
    runTask: ({ data, error }) => deliverLocations(error ? [] : data.locations),
  };
}
