import { useNow } from '../../global/useNow.js';
import { estimateFinishAt, getSunsetAt } from '../../shared/domain/finishEstimate.js';
import { getTrackingStartedAt } from '../../shared/domain/trip.js';

/** Returns the finish and sunset times of the team entry `self`, each null if unknown. */
export function useFinishEstimate(trip, self) {
  const now = useNow();

  const finishAt = self.isFresh
    ? estimateFinishAt({ progress: self.progress, startedAt: getTrackingStartedAt(trip), now })
    : null;
  const sunsetAt = self.position && getSunsetAt(self.position, now);
  const isFinishAfterSunset = finishAt !== null && sunsetAt !== null && finishAt > sunsetAt;

  return { finishAt, sunsetAt, isFinishAfterSunset };
}
