import { createStore } from 'zustand/vanilla';

import { readSettings, saveSettings } from '../data/settingsRepository.js';

const DEFAULT_SETTINGS = {
  profile: null,
  isOnboarded: false,
  units: 'metric',
  isHealthEnabled: false,
  savedJoinCode: null,
  isDeletionPending: false,
};

export function createSettingsService({ storage }) {
  const store = createStore(() => DEFAULT_SETTINGS);

  async function load() {
    store.setState({ ...DEFAULT_SETTINGS, ...(await storage.read(readSettings)) });
  }

  async function update(changes) {
    await storage.write((database) => saveSettings(database, changes));
    store.setState(changes);
  }

  function getMemberId() {
    return store.getState().profile?.memberId;
  }

  return { store, load, update, getMemberId };
}
