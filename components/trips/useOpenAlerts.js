import { useServiceState } from '../../global/servicesContext.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';

/** Returns the unresolved alerts of `tripId`, or those of every trip when it is omitted. */
export function useOpenAlerts(tripId) {
  const alerts = useServiceState('alerts', (state) => state.alerts);
  return alerts.filter((alert) => isOpenAlert(alert) && (!tripId || alert.tripId === tripId));
}
