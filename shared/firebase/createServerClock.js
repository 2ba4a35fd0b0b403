import clamp from 'lodash/clamp.js';

import { SECOND_MS } from '../../functions/contract/time.js';
import { startStopwatch } from './stopwatch.js';

const OFFSET_KEY = 'serverClockOffsetMs';
const MIN_CORRECTION_MS = SECOND_MS;

/**
 * The device clock plus an offset learned from the server, so that phones agree on ages whatever
 * their own clocks say. `storage` has getItemSync and setItemSync, as expo-sqlite/kv-store does.
 */
export function createServerClock({ backend, storage }) {
  let offsetMs = loadOffsetMs(storage);
  let readStopwatch = startStopwatch();

  function setOffsetMs(newOffsetMs) {
    offsetMs = newOffsetMs;
    saveOffsetMs(storage, offsetMs);
  }

  // Compensates a device clock that was set back, which would otherwise hide lost contact until
  // the next server contact.
  function getOffsetMs() {
    const { jumpMs } = readStopwatch();
    if (jumpMs !== 0) readStopwatch = startStopwatch();
    if (jumpMs < 0) setOffsetMs(offsetMs - jumpMs);
    return offsetMs;
  }

  // A sample only bounds the offset. Moving to the nearest bound never increases the error, so a
  // slow round trip cannot spoil what a quick one has established.
  backend.subscribeToServerTime(({ serverTimeMs, maxAgeMs }) => {
    const minOffsetMs = serverTimeMs - Date.now();
    const correctedOffsetMs = clamp(getOffsetMs(), minOffsetMs, minOffsetMs + maxAgeMs);
    if (Math.abs(correctedOffsetMs - offsetMs) >= MIN_CORRECTION_MS) setOffsetMs(correctedOffsetMs);
  });

  return {
    getOffsetMs,
    now: () => getOffsetMs() + Date.now(),
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}

// A storage failure must not stop the clock: the next sample restores the offset.

function loadOffsetMs(storage) {
  try {
    return Number(storage.getItemSync(OFFSET_KEY)) || 0;
  } catch (error) {
    console.warn('Cannot load the clock offset', error);
    return 0;
  }
}

function saveOffsetMs(storage, offsetMs) {
  try {
    storage.setItemSync(OFFSET_KEY, String(offsetMs));
  } catch (error) {
    console.warn('Cannot save the clock offset', error);
  }
}
