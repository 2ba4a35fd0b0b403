// `progress` is null or { progressM, remainingM, isOnRoute, isReversed }, from reduceRouteProgress.
import sortBy from 'lodash/sortBy.js';

/** Returns the distance along the route as counted by someone who walks in the given direction. */
function getProgressInDirectionM(progress, isReversed) {
  return Boolean(progress.isReversed) === Boolean(isReversed)
    ? progress.progressM
    : progress.remainingM;
}

/**
 * Takes [{ memberId, progress, isStale }] and returns the distance along the route from first to
 * last, or null if fewer than two members have progress. A stale or off-route member counts where
 * last seen, since omitting a straggler would shrink the spread; `uncertainCount` counts them and
 * those without progress.
 */
export function getGroupSpread(members) {
  const locatedMembers = members.filter(({ progress }) => Number.isFinite(progress?.progressM));
  if (locatedMembers.length < 2) return null;

  const reversedCount = locatedMembers.filter(({ progress }) => progress.isReversed).length;
  const isGroupReversed = reversedCount > locatedMembers.length / 2;
  const getProgressM = ({ progress }) => getProgressInDirectionM(progress, isGroupReversed);
  const sortedMembers = sortBy(locatedMembers, getProgressM);
  const first = sortedMembers.at(-1);
  const last = sortedMembers[0];
  const uncertainMembers = members.filter(
    ({ progress, isStale }) => isStale || !progress?.isOnRoute,
  );
  return {
    firstMemberId: first.memberId,
    lastMemberId: last.memberId,
    spreadM: getProgressM(first) - getProgressM(last),
    uncertainCount: uncertainMembers.length,
  };
}

/** Returns how far a teammate is ahead (positive) or behind; null unless both are on the route. */
export function getLeadM(progress, ownProgress) {
  if (!progress?.isOnRoute || !ownProgress?.isOnRoute) return null;
  return getProgressInDirectionM(progress, ownProgress.isReversed) - ownProgress.progressM;
}
