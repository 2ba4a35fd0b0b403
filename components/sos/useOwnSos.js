import { useServiceState } from '../../global/servicesContext.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { useOpenSosAlerts } from './useOpenSosAlerts.js';

/** Returns this member's open SOS. One from an earlier trip does not count during a later trip. */
export function useOwnSos() {
  const ownMemberId = useOwnMemberId();
  const currentTripId = useServiceState('trips', (state) => state.currentTripId);

  return useOpenSosAlerts().find(
    ({ memberId, tripId }) =>
      memberId === ownMemberId && (currentTripId === null || tripId === currentTripId),
  );
}
