// A replay is { startAt, endAt, route, alerts, tracks }. Each of its tracks is
// { memberId, positions, progressSamples, alerts } for one member.
import max from 'lodash/max.js';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { isGap } from '../fixes.js';
import { reduceRouteProgress } from '../routeProgress.js';
import { findPositionIndexAt } from '../track.js';
import { isStale } from '../trip.js';
import { getFinishedAt } from './history.js';

/** Matching to the route is most of the cost of opening a replay, so it skips positions. */
const MAX_SAMPLE_INTERVAL_MS = 2 * MINUTE_MS;
/** A trip that was ended days late would otherwise compress the walk into a few pixels. */
const MAX_TRAILING_IDLE_MS = HOUR_MS;

/** Yields one member's { recordedAt, progressM, isOnRoute }, so that the caller can pause. */
export function* generateProgressSamples(positions, progressOptions) {
  let state;
  let sampledAt = -Infinity;
  for (const [index, position] of positions.entries()) {
    const nextRecordedAt = positions[index + 1]?.recordedAt ?? Infinity;
    if (nextRecordedAt - sampledAt <= MAX_SAMPLE_INTERVAL_MS) continue;
    sampledAt = position.recordedAt;
    state = reduceRouteProgress(state, position, progressOptions);
    yield { recordedAt: sampledAt, progressM: state.progressM, isOnRoute: state.isOnRoute };
  }
}

/** Returns a range that is never empty, and includes an SOS raised after the trip ended. */
export function getTimeline({ trip, tracks, alerts }) {
  const startAt = trip.startedAt;
  const lastRecordedAt = max(tracks.map(({ positions }) => positions.at(-1)?.recordedAt));
  const idleLimitAt = (lastRecordedAt ?? startAt) + MAX_TRAILING_IDLE_MS;
  const endAt = max([
    Math.min(getFinishedAt(trip), idleLimitAt),
    startAt + SECOND_MS,
    ...alerts.map(({ raisedAt }) => raisedAt),
  ]);
  return { startAt, endAt };
}

function getProgressAt(samples, timeMs) {
  const index = findPositionIndexAt(samples, timeMs);
  if (index === -1) return null;
  const previous = samples[index];
  const next = samples[index + 1];
  if (!previous.isOnRoute || !next?.isOnRoute || isGap(previous, next)) return previous.progressM;
  const ratio = (timeMs - previous.recordedAt) / (next.recordedAt - previous.recordedAt);
  return previous.progressM + (next.progressM - previous.progressM) * ratio;
}

function getStatusAt({ member, position, alerts }, timeMs) {
  const openTypes = alerts
    .filter(({ raisedAt, resolvedAt }) => raisedAt <= timeMs && timeMs <= (resolvedAt ?? Infinity))
    .map(({ type }) => type);
  if (openTypes.includes('sos')) return 'sos';
  if (member.leftAt !== null && member.leftAt <= timeMs) return 'left';
  if (openTypes.length > 0) return openTypes[0];
  if (!position) return 'no_position';
  return isStale(position, timeMs) ? 'stale' : null;
}

/**
 * Returns one member's state at `timeMs`. `status` is an alert type, 'left', 'no_position', 'stale'
 * or null. `progressM` is null until the member has been near the route.
 */
export function getMemberFrame(member, { positions, progressSamples, alerts }, timeMs) {
  const position = positions[findPositionIndexAt(positions, timeMs)];
  return {
    status: getStatusAt({ member, position, alerts }, timeMs),
    isFresh: position !== undefined && !isStale(position, timeMs),
    progressM: getProgressAt(progressSamples, timeMs),
  };
}
