import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { MOVEMENT_RADIUS_M } from './fixes.js';
import { getDistanceM } from './geo.js';

const MOVING_INTERVAL_MS = 30 * SECOND_MS;
const STATIONARY_INTERVAL_MS = 120 * SECOND_MS;
const STATIONARY_AFTER_MS = 2 * MINUTE_MS;
// Without it, a fix 29.9 s after the last one would wait for the next, 10 s later.
const JITTER_TOLERANCE_MS = 500;

/** The anchor is the first fix of the current stay. A fix beyond `radiusM` starts a new stay. */
export function reduceAnchor(anchor, fix, radiusM = MOVEMENT_RADIUS_M) {
  return anchor && getDistanceM(anchor, fix) <= radiusM ? anchor : fix;
}

export function isStationary(anchor, fix) {
  return fix.recordedAt - anchor.recordedAt >= STATIONARY_AFTER_MS;
}

export function shouldKeepFix(fix, { anchor, lastKeptAt }) {
  const intervalMs = isStationary(anchor, fix) ? STATIONARY_INTERVAL_MS : MOVING_INTERVAL_MS;
  return fix.recordedAt - lastKeptAt >= intervalMs - JITTER_TOLERANCE_MS;
}
