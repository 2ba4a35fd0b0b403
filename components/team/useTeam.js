import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { getTeam } from '../../shared/domain/teamStatus.js';
import { useOwnMemberId } from './useOwnMemberId.js';

/** Returns the entries of `getTeam` for the current `trip`, also split into `self` and the rest. */
export function useTeam(trip) {
  const ownMemberId = useOwnMemberId();
  const newestByMemberId = useServiceState('positions', (state) => state.newestByMemberId);
  const tracksByMemberId = useServiceState('tracks', (state) => state.tracksByMemberId);
  const alerts = useServiceState('alerts', (state) => state.alerts);
  const now = useNow();

  const openAlerts = alerts.filter((alert) => alert.tripId === trip.id && isOpenAlert(alert));
  const entries = getTeam({ trip, openAlerts, newestByMemberId, tracksByMemberId, now });

  return {
    entries,
    self: entries.find((entry) => entry.memberId === ownMemberId),
    teammates: entries.filter((entry) => entry.memberId !== ownMemberId),
    openAlerts,
  };
}
