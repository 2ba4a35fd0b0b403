import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { getMemberStatuses } from './memberStatus.js';

export function useMemberStatuses(trip) {
  const now = useNow();
  const ownMemberId = useOwnMemberId();
  const isCurrent = useServiceState('trips', (state) => state.currentTripId === trip.id);
  const isBlocked = useServiceState('tracking', (state) => state.mode === 'blocked');
  const isOffline = useIsOffline();
  const newestByMemberId = useServiceState('positions', (state) =>
    isCurrent && trip.state === 'active' ? state.newestByMemberId : null,
  );

  return getMemberStatuses({ trip, newestByMemberId, ownMemberId, isBlocked, isOffline, now });
}
