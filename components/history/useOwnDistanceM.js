import { useEffect, useState } from 'react';

import { useServices } from '../../global/servicesContext.js';

/** Returns the length of this member's track in a past trip, or null until it is known. */
export function useOwnDistanceM(tripId) {
  const { history } = useServices();
  const [distanceM, setDistanceM] = useState(null);

  useEffect(() => {
    history.readOwnDistanceM(tripId).then(setDistanceM, console.warn);
  }, [history, tripId]);

  return distanceM;
}
