import pWaitFor from 'p-wait-for';

import { THRESHOLDS } from '../../functions/contract/limits.js';
import { MINUTE_MS } from '../../functions/contract/time.js';
import { getPendingAction } from '../../shared/domain/trip.js';
import { createSampleRoute } from './sampleRoute.js';

export function waitUntilConfirmed(services, tripId) {
  return pWaitFor(() => getPendingAction(services.trips.getTrip(tripId)) === null, {
    timeout: {
      milliseconds: MINUTE_MS,
      message: `The emulators did not confirm trip ${tripId} within ${MINUTE_MS} ms`,
    },
  });
}

/** Creates a draft with the shortest alert times, and resolves to its id once it can be joined. */
export async function createSampleTrip(services, trailhead) {
  const tripId = await services.organizer.createTrip({
    settings: {
      name: 'Sample ridge',
      plannedStart: services.clock.now(),
      noMovementMin: THRESHOLDS.noMovementMin.min,
      deviationM: THRESHOLDS.deviationM.defaultValue,
      lostContactMin: THRESHOLDS.lostContactMin.min,
      emergencyNote: 'Saddle hut has a landline. The cars are at the trailhead.',
    },
    route: createSampleRoute(trailhead),
  });
  await waitUntilConfirmed(services, tripId);
  return tripId;
}
