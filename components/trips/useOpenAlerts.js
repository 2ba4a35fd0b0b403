import { useServiceState } from '../../global/servicesContext.js';

export function useOpenAlerts(tripId) {
  const openAlerts = useServiceState('alerts', (state) => state.openAlerts);
  return openAlerts.filter((alert) => alert.tripId === tripId);
}
