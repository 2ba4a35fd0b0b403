import { useServiceState } from '../../global/servicesContext.js';

/** Returns undefined before onboarding. */
export function useOwnMemberId() {
  return useServiceState('settings', (state) => state.profile?.memberId);
}
