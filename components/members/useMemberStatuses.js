import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useIsTrackingBlocked } from '../status/useIsTrackingBlocked.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { useOpenAlerts } from '../trips/useOpenAlerts.js';
import { getMemberStatuses } from './memberStatus.js';

export function useMemberStatuses(trip) {
  const now = useNow();
  const ownMemberId = useOwnMemberId();
  const isCurrent = useIsCurrentTrip(trip.id);
  const isBlocked = useIsTrackingBlocked();
  const isOffline = useIsOffline();
  const openAlerts = useOpenAlerts(trip.id);
  const newestByMemberId = useServiceState('positions', (state) =>
    isCurrent && trip.state === 'active' ? state.newestByMemberId : null,
  );

  return getMemberStatuses({
    trip,
    newestByMemberId,
    openAlerts,
    ownMemberId,
    isBlocked,
    isOffline,
    now,
  });
}
