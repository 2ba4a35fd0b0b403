import { createStore } from 'zustand/vanilla';

import { MAX_DATE_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import {
  countOutboxRows,
  deleteObsoleteRows,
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
  // Outcomes of stored rows that a full disk could not record. A confirmed row is never retried.
  const unsavedRetryAtBySequence = new Map();

  /** The stored rows that are not due at `dueAt`, although SQLite lists them as due. */
  function listSkippedSequences(dueAt) {
    return [...unsavedRetryAtBySequence].flatMap(([sequence, retryAt]) =>
      retryAt > dueAt ? [sequence] : [],
    );
  }

  function listConfirmedSequences() {
    return listSkippedSequences(MAX_DATE_MS);
  }

  async function refreshPendingCount() {
    const storedCount = await storage.read(countOutboxRows);
    const confirmedCount = listConfirmedSequences().length;
    const pendingCount = storedCount - confirmedCount + memoryRowsByKey.size;
    if (pendingCount !== store.getState().pendingCount) store.setState({ pendingCount });
  }

  function announceRows() {
    store.setState(({ enqueueCount }) => ({ enqueueCount: enqueueCount + 1 }));
    return refreshPendingCount();
  }

  async function enqueueInMemory(rows) {
    for (const row of rows) memoryRowsByKey.set(getRowKey(row), row);
    if (rows.length > 0) await announceRows();
  }

  /**
   * Runs `saveRecords` and queues `rows` in one transaction. If that fails, the rows are still
   * sent and the transaction is retried later, unless `mustPersist` asks for a StorageError.
   * Resolves to whether the transaction is on disk.
   */
  async function enqueue({ rows, saveRecords, mustPersist = false }) {
    async function writeRows(database) {
      await saveOutboxRows(database, rows);
      await saveRecords(database);
      return true;
    }
    const isSaved = await (mustPersist ? storage.write : storage.writeOrDefer)(writeRows);
    if (rows.length > 0) await (isSaved ? announceRows() : enqueueInMemory(rows));
    return isSaved;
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
    const deleteRows = (database) => deleteOutboxRows(database, storedRows);
    if (storedRows.length > 0 && !(await storage.writeOrDefer(deleteRows))) {
      for (const { sequence } of storedRows) unsavedRetryAtBySequence.set(sequence, Infinity);
    }
    await refreshPendingCount();
  }

  /** A row that was queued just as `trip` ended is deleted instead, since no retry can succeed. */
  async function postponeRow({ sequence, failureCount }, trip) {
    const failedAt = clock.now();
    const retryAt = failedAt + getBackoffDelayMs(failureCount + 1, MAX_ROW_DELAY_MS);
    await storage
      .write(async (database) => {
        await postponeOutboxRow(database, { sequence, failedAt, retryAt });
        if (trip) await deleteObsoleteRows(database, trip);
      })
      .catch(() => unsavedRetryAtBySequence.set(sequence, retryAt));
    await refreshPendingCount();
  }

  function clearMemory() {
    memoryRowsByKey.clear();
    unsavedRetryAtBySequence.clear();
  }

  // The failure ends when every deferred write is on disk, and SQLite is then complete again.
  function handleStorageChange({ hasWriteFailure }) {
    if (!hasWriteFailure) clearMemory();
  }

  return {
    store,
    enqueue,
    enqueueInMemory,
    listMemoryRows: (priority) =>
      [...memoryRowsByKey.values()].filter((row) => row.priority === priority),
    listSkippedSequences,
    listConfirmedSequences,
    removeRows,
    postponeRow,
    refreshPendingCount,
    load: refreshPendingCount,
    subscribe: () => [storage.store.subscribe(handleStorageChange)],
    eraseData: clearMemory,
  };
}
