import { StorageError } from '../data/storage.js';
import { UnavailableError } from '../domain/errors.js';

/** Logs an error of background work. Lost connections and failed writes are shown by their stores. */
export function logError(error) {
  if (error instanceof UnavailableError || error instanceof StorageError) return;
  console.warn(error);
}

/** Runs each step in order. A step that fails does not stop the next. */
export async function runIsolated(steps) {
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      logError(error);
    }
  }
}

/**
 * Wraps `runTask` so that runs never overlap and calls made during a run share one more run. The
 * returned promise resolves after a run that began after the call, and never rejects.
 */
export function coalesceTask(runTask) {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return runIsolated([runTask]);
      });
    }
    return lastRun;
  };
}
