// An entry is { progress, isFresh } from getTeam. `progress` is null or { progressM, remainingM,
// isOnRoute, isReversed }.
import orderBy from 'lodash/orderBy.js';

/** Returns the distance along the route as counted by someone who walks in the given direction. */
function getProgressInDirectionM(progress, isReversed) {
  return progress.isReversed === isReversed ? progress.progressM : progress.remainingM;
}

function isCurrentlyOnRoute({ progress, isFresh }) {
  return isFresh && Boolean(progress?.isOnRoute);
}

/**
 * Returns `entries` from first to last in the direction that most of them walk, each with its
 * `groupProgressM` in that direction. That is null for the entries without progress, which come last.
 */
export function orderAlongRoute(entries) {
  const progresses = entries.map(({ progress }) => progress).filter(Boolean);
  const reversedCount = progresses.filter(({ isReversed }) => isReversed).length;
  const isGroupReversed = reversedCount > progresses.length / 2;
  const measuredEntries = entries.map((entry) => ({
    ...entry,
    groupProgressM: entry.progress && getProgressInDirectionM(entry.progress, isGroupReversed),
  }));
  return orderBy(measuredEntries, ({ groupProgressM }) => groupProgressM ?? -1, 'desc');
}

/**
 * Returns the distance along the route from first to last, or null if fewer than two entries have
 * progress. A stale or off-route member counts where last seen, since omitting them would shrink
 * the spread; `uncertainCount` counts them and those without progress.
 */
export function getGroupSpread(entries) {
  const locatedEntries = orderAlongRoute(entries).filter(({ progress }) => progress !== null);
  if (locatedEntries.length < 2) return null;
  return {
    spreadM: locatedEntries[0].groupProgressM - locatedEntries.at(-1).groupProgressM,
    uncertainCount: entries.filter((entry) => !isCurrentlyOnRoute(entry)).length,
  };
}

/** Returns how far `entry` is ahead of `self` (negative if behind), or null if that is not known now. */
export function getLeadM(entry, self) {
  if (!isCurrentlyOnRoute(entry) || !isCurrentlyOnRoute(self)) return null;
  return (
    getProgressInDirectionM(entry.progress, self.progress.isReversed) - self.progress.progressM
  );
}
