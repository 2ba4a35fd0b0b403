// `progress` is null or { progressM, isOnRoute }, as reduceRouteProgress returns it.
import sortBy from 'lodash/sortBy.js';

/**
 * Takes [{ memberId, progress, isStale }] and returns the distance along the route from first to
 * last, or null if fewer than two members have progress. A stale or off-route member counts where
 * last seen, since omitting a straggler would shrink the spread; `uncertainCount` counts them and
 * those without progress.
 */
export function getGroupSpread(members) {
  const locatedMembers = sortBy(
    members.filter(({ progress }) => Number.isFinite(progress?.progressM)),
    ({ progress }) => progress.progressM,
  );
  if (locatedMembers.length < 2) return null;
  const first = locatedMembers.at(-1);
  const last = locatedMembers[0];
  return {
    firstMemberId: first.memberId,
    lastMemberId: last.memberId,
    spreadM: first.progress.progressM - last.progress.progressM,
    uncertainCount: members.filter(({ progress, isStale }) => isStale || !progress?.isOnRoute)
      .length,
  };
}

/** Returns how far a teammate is ahead (positive) or behind; null unless both are on the route. */
export function getLeadM(progress, ownProgress) {
  if (!progress?.isOnRoute || !ownProgress?.isOnRoute) return null;
  return progress.progressM - ownProgress.progressM;
}
