import * as v from 'valibot';

import { positionSchema } from '../../../functions/contract/schemas.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { isDue } from '../../domain/backoff.js';
import { UserError } from '../../domain/errors.js';
import { getTrackingStartedAt } from '../../domain/trip.js';

const READ_INTERVAL_MS = 30 * SECOND_MS;
const MAX_SAMPLE_AGE_MS = 3 * MINUTE_MS;

const PERMISSION_MESSAGES = {
  denied: 'Trailkin may not read your health data. You can allow it in your phone’s settings.',
  unavailable: 'Health data is not available on this phone.',
};

/** Reads heart rate and steps ahead of time, so that a slow health store never delays a position. */
export function createHealthService({ health, settings, trips, clock }) {
  let samplesByField = {};
  let lastReadAt = -Infinity;

  function isEnabled() {
    return settings.store.getState().isHealthEnabled;
  }

  function clearSamples() {
    samplesByField = {};
    lastReadAt = -Infinity;
  }

  function startReads() {
    const trip = trips.getCurrentTrip();
    const now = clock.now();
    if (!trip || !isEnabled() || !isDue({ lastAt: lastReadAt, intervalMs: READ_INTERVAL_MS, now }))
      return;
    lastReadAt = now;
    const offsetMs = clock.getOffsetMs();
    // A read that ends after `clearSamples` writes to the discarded object.
    const samples = samplesByField;
    // A read fails while an iPhone is locked or when one type is denied. Its sample then expires.
    Promise.allSettled([
      health.readHeartRate({ since: now - offsetMs - MAX_SAMPLE_AGE_MS }).then((sample) => {
        samples.heartRate = sample && {
          value: sample.beatsPerMinute,
          measuredAt: sample.measuredAt + offsetMs,
        };
      }),
      health.readSteps({ since: getTrackingStartedAt(trip) - offsetMs }).then((stepCount) => {
        samples.steps = stepCount === null ? null : { value: stepCount, measuredAt: now };
      }),
    ]);
  }

  function getCurrentValue(field) {
    const sample = samplesByField[field];
    if (!isEnabled() || !sample || clock.now() - sample.measuredAt > MAX_SAMPLE_AGE_MS) return null;
    const value = Math.round(sample.value);
    return v.is(positionSchema.entries[field], value) ? value : null;
  }

  async function setEnabled(isHealthEnabled) {
    if (isHealthEnabled) {
      const permission = await health.requestPermission();
      if (permission !== 'granted') throw new UserError(PERMISSION_MESSAGES[permission]);
    }
    await settings.update({ isHealthEnabled });
    clearSamples();
    startReads();
  }

  return {
    setEnabled,
    getSample: () => ({ heartRate: getCurrentValue('heartRate'), steps: getCurrentValue('steps') }),
    runTick: startReads,
    eraseData: clearSamples,
  };
}
