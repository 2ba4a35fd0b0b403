import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { getTeam } from '../../shared/domain/teamStatus.js';
import { useOpenAlerts } from '../trips/useOpenAlerts.js';
import { useOwnMemberId } from './useOwnMemberId.js';

/** Returns the entries of `getTeam` for the current `trip`, also split into `self` and the rest. */
export function useTeam(trip) {
  const ownMemberId = useOwnMemberId();
  const newestByMemberId = useServiceState('positions', (state) => state.newestByMemberId);
  const tracksByMemberId = useServiceState('tracks', (state) => state.tracksByMemberId);
  const openAlerts = useOpenAlerts(trip.id);
  const now = useNow();

  const entries = getTeam({ trip, openAlerts, newestByMemberId, tracksByMemberId, now });

  return {
    entries,
    self: entries.find((entry) => entry.memberId === ownMemberId),
    teammates: entries.filter((entry) => entry.memberId !== ownMemberId),
    openAlerts,
  };
}
