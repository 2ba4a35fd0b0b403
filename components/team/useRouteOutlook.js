import { useNow } from '../../global/useNow.js';
import { estimateFinishAt, getSunsetAt } from '../../shared/domain/finishEstimate.js';
import { getGroupSpread } from '../../shared/domain/groupSpread.js';
import { getTrackingStartedAt } from '../../shared/domain/trip.js';

/** Returns the group's spread and this member's finish and sunset times, each null if unknown. */
export function useRouteOutlook(trip, { entries, self }) {
  const now = useNow();

  const spread = getGroupSpread(entries.map((entry) => ({ ...entry, isStale: !entry.isFresh })));
  const finishAt = self.isFresh
    ? estimateFinishAt({ progress: self.progress, startedAt: getTrackingStartedAt(trip), now })
    : null;
  const sunsetAt = self.position && getSunsetAt(self.position, now);
  const isFinishAfterSunset = finishAt !== null && sunsetAt !== null && finishAt > sunsetAt;

  return { spread, finishAt, sunsetAt, isFinishAfterSunset };
}
