import { useShallow } from 'zustand/react/shallow';

import { useServiceState } from '../../global/servicesContext.js';
import { isTrackable } from '../../shared/domain/trip.js';

/** Returns the trips that this phone could share its position with. */
export function useTrackableTrips() {
  return useServiceState(
    'trips',
    useShallow((state) => Object.values(state.tripsById).filter(isTrackable)),
  );
}
