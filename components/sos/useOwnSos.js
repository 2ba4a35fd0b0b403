import { useServiceState } from '../../global/servicesContext.js';
import { isOpenSos } from '../../shared/domain/alertDetails.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';

/** Returns this member's open SOS. One from an earlier trip does not count during a later trip. */
export function useOwnSos() {
  const ownMemberId = useOwnMemberId();
  const currentTripId = useServiceState('trips', (state) => state.currentTripId);

  return useServiceState('alerts', (state) =>
    state.alerts.find(
      (alert) =>
        isOpenSos(alert) &&
        alert.memberId === ownMemberId &&
        (currentTripId === null || alert.tripId === currentTripId),
    ),
  );
}
