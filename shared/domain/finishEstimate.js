import { getTimes } from 'suncalc';

import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';

const MIN_ELAPSED_MS = 10 * MINUTE_MS;
const MIN_PROGRESS_M = 300;
/** Progress overstates the pace of a member who joined the route midway or took a shortcut. */
const MAX_SPEED_M_PER_MS = 5000 / HOUR_MS;

/**
 * Extrapolates the average pace since `startedAt`, stops included. Returns null while the member
 * is off the route or has not walked enough to have a pace.
 */
export function estimateFinishAt({ progress, startedAt, now }) {
  const elapsedMs = now - startedAt;
  if (!progress?.isOnRoute || progress.progressM < MIN_PROGRESS_M || elapsedMs < MIN_ELAPSED_MS) {
    return null;
  }
  const speedMPerMs = Math.min(progress.progressM / elapsedMs, MAX_SPEED_M_PER_MS);
  return now + Math.round(progress.remainingM / speedMPerMs);
}

/** Returns the sunset of the solar day that contains `timeMs`, or null in polar day or night. */
export function getSunsetAt({ lat, lon }, timeMs) {
  return getTimes(new Date(timeMs), lat, lon).sunset?.getTime() ?? null;
}
