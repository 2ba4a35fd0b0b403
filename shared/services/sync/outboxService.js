import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../../functions/contract/time.js';
import {
  countOutboxRows,
  deleteOutboxRows,
  postponeOutboxRow,
  saveOutboxRows,
} from '../../data/outboxRepository.js';
import { getRowKey } from '../../data/outboxRows.js';
import { getBackoffDelayMs } from '../../domain/backoff.js';

const MAX_ROW_DELAY_MS = 5 * MINUTE_MS;

/** The queue of unsent writes. The senders watch `enqueueCount` for new rows. */
export function createOutboxService({ storage, clock }) {
  const store = createStore(() => ({ pendingCount: 0, enqueueCount: 0 }));
  // Rows to send that are not in SQLite: repeats of an SOS, and rows that a full disk refused.
  const memoryRowsByKey = new Map();

  async function refreshPendingCount() {
    store.setState({ pendingCount: (await storage.read(countOutboxRows)) + memoryRowsByKey.size });
  }

  function announceRows() {
    store.setState(({ enqueueCount }) => ({ enqueueCount: enqueueCount + 1 }));
    return refreshPendingCount();
  }

  function enqueueInMemory(rows) {
    for (const row of rows) memoryRowsByKey.set(getRowKey(row), row);
    return announceRows();
  }

  /**
   * Runs `saveRecords` and queues `rows` in one transaction. If that fails, the rows are still
   * sent and the transaction is retried later, unless `mustPersist` asks for a StorageError.
   */
  async function enqueue({ rows, saveRecords, mustPersist = false }) {
    async function writeRows(database) {
      await saveOutboxRows(database, rows);
      await saveRecords(database);
      return true;
    }
    const isSaved = await (mustPersist ? storage.write : storage.writeOrDefer)(writeRows);
    if (rows.length > 0) await (isSaved ? announceRows() : enqueueInMemory(rows));
  }

  function removeMemoryRows(rows) {
    for (const row of rows) {
      const key = getRowKey(row);
      if (memoryRowsByKey.get(key) === row) memoryRowsByKey.delete(key);
    }
  }

  async function removeRows(rows) {
    removeMemoryRows(rows);
    const storedRows = rows.filter((row) => row.sequence !== undefined);
    if (storedRows.length > 0)
      await storage.write((database) => deleteOutboxRows(database, storedRows));
    await refreshPendingCount();
  }

  function postponeRow({ sequence, failureCount }) {
    const failedAt = clock.now();
    const retryAt = failedAt + getBackoffDelayMs(failureCount + 1, MAX_ROW_DELAY_MS);
    return storage.write((database) =>
      postponeOutboxRow(database, { sequence, failedAt, retryAt }),
    );
  }

  return {
    store,
    enqueue,
    enqueueInMemory,
    listMemoryRows: () => [...memoryRowsByKey.values()],
    removeRows,
    postponeRow,
    refreshPendingCount,
    load: refreshPendingCount,
    eraseData: () => memoryRowsByKey.clear(),
  };
}
