import { useServiceState } from '../../global/servicesContext.js';

/** Returns the newest position of `memberId` in the current trip, or null. */
export function useNewestPosition(memberId) {
  return useServiceState('positions', (state) => state.newestByMemberId[memberId] ?? null);
}
