import clamp from 'lodash/clamp.js';

import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { startStopwatch } from './stopwatch.js';

const STATE_KEY = 'serverClock';
const INITIAL_STATE = { offsetMs: 0, savedAt: 0 };
const SAVE_INTERVAL_MS = MINUTE_MS;
const MIN_CORRECTION_MS = SECOND_MS;

/**
 * The device clock plus an offset learned from the server, so that phones agree on ages whatever
 * their own clocks say. `storage` has getItemSync and setItemSync, as expo-sqlite/kv-store does.
 */
export function createServerClock({ backend, storage }) {
  let { offsetMs, savedAt } = loadState(storage);
  // A phone whose battery has died can start with its clock far in the past.
  offsetMs = Math.max(offsetMs, savedAt - Date.now());
  let readStopwatch = startStopwatch();

  function setOffsetMs(newOffsetMs) {
    offsetMs = newOffsetMs;
    saveCurrentState();
  }

  function saveCurrentState() {
    savedAt = Date.now() + offsetMs;
    saveState(storage, { offsetMs, savedAt });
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
    now() {
      const timeMs = getOffsetMs() + Date.now();
      if (timeMs - savedAt >= SAVE_INTERVAL_MS) saveCurrentState();
      return timeMs;
    },
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}

// A storage failure must not stop the clock: the next sample restores the offset.

function loadState(storage) {
  try {
    return { ...INITIAL_STATE, ...JSON.parse(storage.getItemSync(STATE_KEY)) };
  } catch (error) {
    console.warn('Cannot load the clock offset', error);
    return INITIAL_STATE;
  }
}

function saveState(storage, state) {
  try {
    storage.setItemSync(STATE_KEY, JSON.stringify(state));
  } catch (error) {
    console.warn('Cannot save the clock offset', error);
  }
}
