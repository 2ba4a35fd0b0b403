// The form holds thresholds as text, and `deviationM` in the user's unit of length.
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import mapValues from 'lodash/mapValues.js';
import * as v from 'valibot';

import { THRESHOLDS } from '../../functions/contract/limits.js';
import { tripSettingsSchema } from '../../functions/contract/schemas.js';
import { UNIT_SYSTEMS } from '../../shared/domain/format.js';

const DEFAULT_START_HOUR = 9;

function convertFromMeters(distanceM, units) {
  return Math.round(distanceM / UNIT_SYSTEMS[units].short.sizeM);
}

/** Returns each threshold's `{ min, max }` in the unit of its field. */
export function getThresholdRanges(units) {
  const deviationM = mapValues(THRESHOLDS.deviationM, (value) => convertFromMeters(value, units));
  return { ...THRESHOLDS, deviationM };
}

function createIntegerTextSchema({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** Parses the form's values into `tripSettingsSchema`'s fields and `route`. */
export function createTripFormSchema(units) {
  const thresholdSchemas = mapValues(getThresholdRanges(units), createIntegerTextSchema);
  return v.object({
    ...tripSettingsSchema.entries,
    ...thresholdSchemas,
    deviationM: v.pipe(
      thresholdSchemas.deviationM,
      v.transform((distance) => Math.round(distance * UNIT_SYSTEMS[units].short.sizeM)),
    ),
    route: v.any(),
  });
}

export function getDefaultTripSettings(now) {
  return {
    name: '',
    plannedStart: setHours(startOfDay(addDays(now, 1)), DEFAULT_START_HOUR).getTime(),
    emergencyNote: '',
    ...mapValues(THRESHOLDS, 'defaultValue'),
  };
}

/** `route` is undefined while unchanged, null once removed, and a Route once replaced. */
export function getTripFormValues(settings, units) {
  return {
    name: settings.name,
    plannedStart: settings.plannedStart,
    emergencyNote: settings.emergencyNote,
    noMovementMin: String(settings.noMovementMin),
    deviationM: String(convertFromMeters(settings.deviationM, units)),
    lostContactMin: String(settings.lostContactMin),
    route: undefined,
  };
}
