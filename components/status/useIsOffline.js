import { useServiceState } from '../../global/servicesContext.js';

export function useIsOffline() {
  return useServiceState('connection', (state) => state.status === 'offline');
}
