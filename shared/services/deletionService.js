import { createStore } from 'zustand/vanilla';

import { saveSettings } from '../data/settingsRepository.js';
import { coalesceTask, runIsolated } from './tasks.js';

/** "Delete all my data". `dataHolders` are the services and adapters with `eraseData` or `load`. */
export function createDeletionService({ storage, settings, backend, connection, dataHolders }) {
  const store = createStore(() => ({ isPending: false }));

  // Calls the backend directly, because the connection refuses every request until this succeeds.
  const deleteServerData = coalesceTask(async () => {
    const isPending = settings.store.getState().isDeletionPending;
    store.setState({ isPending });
    if (!isPending) return;
    await backend.signIn();
    await backend.callFunction('deleteMyData', {});
    await backend.signOut();
    await settings.update({ isDeletionPending: false });
    store.setState({ isPending: false });
    await connection.retryNow();
  });

  async function deleteAllData() {
    try {
      await runIsolated(dataHolders.map((holder) => () => holder.eraseData?.()));
      await storage.eraseAllRows((database) => saveSettings(database, { isDeletionPending: true }));
    } finally {
      await runIsolated(dataHolders.map((holder) => () => holder.load?.()));
    }
    deleteServerData();
  }

  return { store, deleteAllData, runTick: deleteServerData };
}
