import { useShallow } from 'zustand/react/shallow';

import { useServiceState } from '../../global/servicesContext.js';
import { isOpenSos } from '../../shared/domain/alertDetails.js';

/** Returns the open SOS alerts of every trip, newest first. */
export function useOpenSosAlerts() {
  return useServiceState(
    'alerts',
    useShallow((state) => state.openAlerts.filter(isOpenSos)),
  );
}
