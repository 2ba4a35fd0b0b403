import { MINUTE_MS } from '../../functions/contract/time.js';
import { startStopwatch } from './stopwatch.js';

const SAMPLE_INTERVAL_MS = 30 * MINUTE_MS;

/** Publishes `{ serverTimeMs, maxAgeMs }`: the server's clock read that, at most that long ago. */
export function createServerTimeSampler() {
  const listeners = new Set();
  let readTimeSinceSample = null;

  function publishSample(sample) {
    listeners.forEach((listener) => listener(sample));
  }

  return {
    /** Call before a request. Call the result with the server time that the request yields. */
    startSample() {
      const readRequestTime = startStopwatch();
      return function finishSample(serverTimeMs) {
        const { elapsedMs, jumpMs } = readRequestTime();
        if (jumpMs !== 0) return;
        readTimeSinceSample = startStopwatch();
        publishSample({ serverTimeMs, maxAgeMs: elapsedMs });
      };
    },
    /** A document's `receivedAt` has passed, which corrects a slow clock on a phone that only reads. */
    sampleDocument({ receivedAt }) {
      if (receivedAt) publishSample({ serverTimeMs: receivedAt, maxAgeMs: Infinity });
    },
    isSampleDue() {
      if (readTimeSinceSample === null) return true;
      const { elapsedMs, jumpMs } = readTimeSinceSample();
      return jumpMs !== 0 || elapsedMs >= SAMPLE_INTERVAL_MS;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
