import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { UserError } from '../domain/errors.js';
import { applyMigrations } from './migrations.js';

/** A failed write. `store.hasWriteFailure` already shows it to the user. */
export class StorageError extends UserError {
  name = 'StorageError';

  constructor(cause) {
    super('Could not save on this phone. Free up some storage and try again.', { cause });
  }
}

/** Serializes access to the database, because expo-sqlite's transactions are not exclusive. */
export function createStorage(database) {
  const store = createStore(() => ({ hasWriteFailure: false }));
  const runExclusive = pLimit(1);
  const deferredWrites = [];

  async function runTransaction(writeRows) {
    try {
      await database.execAsync('BEGIN IMMEDIATE');
      const result = await writeRows(database);
      await database.execAsync('COMMIT');
      return result;
    } catch (error) {
      store.setState({ hasWriteFailure: true });
      // After SQLITE_FULL, SQLite may have rolled back already, which makes ROLLBACK fail.
      await database.execAsync('ROLLBACK').catch(() => {});
      throw new StorageError(error);
    }
  }

  async function runDeferredWrites() {
    while (deferredWrites.length > 0) {
      await runTransaction(deferredWrites[0]);
      deferredWrites.shift();
    }
  }

  function clearWriteFailure() {
    if (store.getState().hasWriteFailure) store.setState({ hasWriteFailure: false });
  }

  function read(readRows) {
    return runExclusive(() => readRows(database));
  }

  /** Runs `writeRows` in one transaction, and throws StorageError if that fails. */
  function write(writeRows) {
    return runExclusive(async () => {
      await runDeferredWrites();
      const result = await runTransaction(writeRows);
      clearWriteFailure();
      return result;
    });
  }

  /** Resolves to whether every deferred write is now on disk. */
  function retryDeferredWrites() {
    return runExclusive(async () => {
      if (deferredWrites.length === 0) return true;
      try {
        await runDeferredWrites();
        clearWriteFailure();
        return true;
      } catch {
        return false;
      }
    });
  }

  /**
   * For work that must continue with a full disk: a failed write stays in memory and is retried in
   * order. Resolves to whether it is on disk.
   */
  function writeOrDefer(writeRows) {
    deferredWrites.push(writeRows);
    return retryDeferredWrites();
  }

  async function open() {
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;');
    await write(applyMigrations);
  }

  /** Empties every table and runs `writeRemainingRows` in the same transaction. */
  async function eraseAllRows(writeRemainingRows) {
    await runExclusive(() => deferredWrites.splice(0));
    await write(async () => {
      const tables = await database.getAllAsync(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
        [],
      );
      await database.execAsync(tables.map(({ name }) => `DELETE FROM ${name};`).join(''));
      await writeRemainingRows(database);
    });
    // The write-ahead log still holds copies of the deleted pages.
    await read(() => database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  return { store, open, read, write, writeOrDefer, eraseAllRows, runTick: retryDeferredWrites };
}
