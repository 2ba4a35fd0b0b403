import { useOwnMemberId } from '../team/useOwnMemberId.js';

/** Returns this member's readiness document for `trip`, or undefined before its first check. */
export function useOwnReadiness(trip) {
  const memberId = useOwnMemberId();
  return trip.readinessByMemberId[memberId];
}
