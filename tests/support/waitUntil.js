import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/**
 * Polls `check` until it neither throws nor returns false, so it takes an assertion or a predicate.
 * After `timeoutMs` it throws the last failure.
 */
export async function waitUntil(check, { timeoutMs = 40_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      if ((await check()) !== false) return;
      throw new Error(`The condition is still false after ${timeoutMs} ms: ${check}`);
    } catch (error) {
      if (performance.now() >= deadlineMs) throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
