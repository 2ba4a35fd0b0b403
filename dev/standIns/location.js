import { createStore } from 'zustand/vanilla';

import { createListenerSet } from './listenerSet.js';

/** A permission request grants an 'undetermined' permission and leaves a 'denied' one denied. */
export function createFakeLocation() {
  const fixListeners = createListenerSet();
  const store = createStore(() => ({
    status: {
      permission: 'granted',
      backgroundPermission: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    },
    mode: 'off',
    lastFix: null,
  }));

  function setStatus(changes) {
    store.setState(({ status }) => ({ status: { ...status, ...changes } }));
  }

  function requestPermission(key) {
    if (store.getState().status[key] === 'undetermined') {
      setStatus({ [key]: 'granted' });
    }
    return store.getState().status[key];
  }

  function isAvailable() {
    const { permission, areServicesEnabled } = store.getState().status;
    return permission === 'granted' && areServicesEnabled;
  }

  async function getLastFix() {
    return isAvailable() ? store.getState().lastFix : null;
  }

  return {
    getStatus: async () => store.getState().status,
    requestPermission: async () => requestPermission('permission'),
    requestBackgroundPermission: async () => requestPermission('backgroundPermission'),
    async startUpdates({ isBackground }) {
      if (!isAvailable()) {
        throw new Error(`startUpdates failed with ${JSON.stringify(store.getState().status)}`);
      }
      store.setState({ mode: isBackground ? 'background' : 'foreground' });
    },
    stopUpdates: async () => store.setState({ mode: 'off' }),
    subscribeToFixes: fixListeners.subscribe,
    getCurrentFix: getLastFix,
    getLastKnownFix: getLastFix,

    store,
    setStatus,
    getMode: () => store.getState().mode,

    /** The last of `fixes` becomes the current fix. Listeners get them only while updates run. */
    async emitFixes(fixes) {
      if (fixes.length > 0) {
        store.setState({ lastFix: fixes.at(-1) });
      }
      const isTaskError = fixes.length === 0;
      if (store.getState().mode !== 'off' && (isAvailable() || isTaskError)) {
        await fixListeners.notify(fixes);
      }
    },
  };
}
