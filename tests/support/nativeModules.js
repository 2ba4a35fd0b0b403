// Replaces the native half of the Expo modules that the device tests drive, so that each library's
// own JavaScript still runs. Import this file before any module that uses one of them.
import { randomFillSync, randomUUID } from 'node:crypto';

import mapValues from 'lodash/mapValues.js';
import { AppState, Platform } from 'react-native';

const expoModulesCore = jest.requireMock('expo-modules-core');

const TASK_EVENT_NAME = 'TaskManager.executeTask';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const PRECISE_LOCATION = Platform.select({
  android: { android: { accuracy: 'fine' } },
  ios: { ios: { accuracy: 'full' } },
});

/** The default result of each function, by module name. */
const DEFAULT_RESULTS = {
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: null },
  ExpoBattery: { getBatteryLevelAsync: 0.8, getBatteryStateAsync: 1 },
  ExpoLocation: {
    getBackgroundPermissionsAsync: GRANTED,
    getCurrentPositionAsync: null,
    getForegroundPermissionsAsync: { ...GRANTED, ...PRECISE_LOCATION },
    getLastKnownPositionAsync: null,
    hasServicesEnabledAsync: true,
    hasStartedLocationUpdatesAsync: false,
    removeWatchAsync: null,
    startLocationUpdatesAsync: null,
    stopLocationUpdatesAsync: null,
    watchDeviceHeading: null,
    watchPositionImplAsync: null,
  },
  ExpoNetwork: {},
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelsAsync: [],
    setNotificationChannelAsync: null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: { ...GRANTED, ios: { allowsSound: true } },
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: null, dismissNotificationAsync: null },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: null,
    cancelScheduledNotificationAsync: null,
    scheduleNotificationAsync: null,
  },
  ExpoNotificationsEmitter: {
    clearLastNotificationResponse: null,
    getLastNotificationResponse: null,
  },
  ExpoSecureStore: {
    deleteValueWithKeyAsync: null,
    getValueWithKeyAsync: null,
    setValueWithKeyAsync: null,
  },
  ExpoTaskManager: { notifyTaskFinishedAsync: null, unregisterTaskAsync: null },
};

export const nativeModules = mapValues(DEFAULT_RESULTS, (results, moduleName) =>
  Object.assign(
    new expoModulesCore.NativeModule(),
    { __expo_module_name__: moduleName },
    mapValues(results, (result) => jest.fn(() => result)),
  ),
);
nativeModules.ExpoTaskManager.EVENT_NAME = TASK_EVENT_NAME;
nativeModules.ExpoCrypto = { getRandomValues: randomFillSync, randomUUID };

const requirePresetMock = expoModulesCore.requireNativeModule;
expoModulesCore.requireNativeModule = (moduleName) => {
  // The preset imitates Expo Go, whose module a release build lacks.
  if (moduleName === 'ExpoGo') return null;
  return nativeModules[moduleName] ?? requirePresetMock(moduleName);
};

/** Restores the default results and puts the app in the foreground. */
export function resetNativeModules() {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
  for (const [moduleName, results] of Object.entries(DEFAULT_RESULTS)) {
    for (const [functionName, result] of Object.entries(results)) {
      nativeModules[moduleName][functionName].mockReset().mockReturnValue(result);
    }
  }
}

export function changeAppState(state) {
  AppState.currentState = state;
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener(state);
  }
}

/** Starts a background task as the system does, and resolves when the task reports its end. */
export function executeTask(taskName, { data = {}, error = null }) {
  return new Promise((resolve) => {
    nativeModules.ExpoTaskManager.notifyTaskFinishedAsync.mockImplementationOnce(resolve);
    nativeModules.ExpoTaskManager.emit(TASK_EVENT_NAME, {
      data,
      error,
      executionInfo: { eventId: 'event-1', taskName },
    });
  });
}

export function createNativeLocation({ timestamp = 1000, ...coords } = {}) {
  return { timestamp, coords: { latitude: 46.67, longitude: 8, accuracy: 5, ...coords } };
}
