import { SECOND_MS } from '../../functions/contract/time.js';

const MAX_DRIFT_MS = SECOND_MS;

/**
 * Returns a function that reads the monotonic `elapsedMs` since the start, and `jumpMs`: how much
 * further the device clock has moved. A negative jump means that the clock was set back. A positive
 * one is ambiguous, because the monotonic clock stops while the phone sleeps.
 */
export function startStopwatch() {
  const deviceStartMs = Date.now();
  const monotonicStartMs = performance.now();

  return function readStopwatch() {
    const elapsedMs = Math.round(performance.now() - monotonicStartMs);
    const driftMs = Date.now() - deviceStartMs - elapsedMs;
    return { elapsedMs, jumpMs: Math.abs(driftMs) > MAX_DRIFT_MS ? driftMs : 0 };
  };
}
