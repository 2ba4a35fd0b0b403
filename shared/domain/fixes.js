// What a series of GPS fixes can and cannot show about movement.
import { MINUTE_MS } from '../../functions/contract/time.js';
import { getDistanceM } from './geo.js';

export const MOVEMENT_RADIUS_M = 25;
const MAX_FIX_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_USABLE_ACCURACY_M = 200;

/** Returns the fields of a position that a reducer keeps in its state. */
export function pickFix({ lat, lon, accuracyM, recordedAt }) {
  return { lat, lon, accuracyM, recordedAt };
}

/** The limit is high, because without inaccurate fixes a walker under trees looks motionless. */
export function isUsableFix(fix) {
  return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Returns whether too much time separates two fixes to infer what happened between them. */
export function isGap(earlierFix, laterFix) {
  return laterFix.recordedAt - earlierFix.recordedAt > MAX_FIX_INTERVAL_MS;
}

export function isBeyondGpsError(fix, center) {
  return getDistanceM(center, fix) > MOVEMENT_RADIUS_M + fix.accuracyM;
}

/** Returns whether the last two of `fixes` both lie well beyond GPS error of `center`. */
export function hasLeftCenter(fixes, center) {
  return (
    fixes.length >= 2 &&
    fixes
      .slice(-2)
      .every((fix) => getDistanceM(center, fix) > MOVEMENT_RADIUS_M + 2 * fix.accuracyM)
  );
}
