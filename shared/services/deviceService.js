import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';

import { coalesceTask, runIsolated } from './tasks.js';

/** Mirrors the phone's permissions, battery and foreground state. */
export function createDeviceService({ location, notifications, battery, appState }) {
  const store = createStore(() => ({
    location: {
      permission: 'undetermined',
      backgroundPermission: 'undetermined',
      isPrecise: false,
      areServicesEnabled: false,
    },
    notificationPermission: 'undetermined',
    battery: { level: null, isCharging: false },
    isForeground: appState.getIsForeground(),
  }));

  function setIfChanged(key, value) {
    if (!isEqual(store.getState()[key], value)) store.setState({ [key]: value });
  }

  const refreshStatus = coalesceTask(() =>
    runIsolated([
      async () => setIfChanged('location', await location.getStatus()),
      async () => setIfChanged('notificationPermission', await notifications.getPermission()),
      async () => setIfChanged('battery', await battery.getStatus()),
      () => setIfChanged('isForeground', appState.getIsForeground()),
    ]),
  );

  return {
    store,
    refreshStatus,
    requestLocationPermission: () => location.requestPermission().finally(refreshStatus),
    requestBackgroundPermission: () =>
      location.requestBackgroundPermission().finally(refreshStatus),
    requestNotificationPermission: () => notifications.requestPermission().finally(refreshStatus),
    getCurrentFix: () => location.getCurrentFix(),
    load: refreshStatus,
    subscribe: () => [battery.subscribe(refreshStatus), appState.subscribe(refreshStatus)],
    // Location services and Android's battery level change without an event.
    runTick: refreshStatus,
  };
}
