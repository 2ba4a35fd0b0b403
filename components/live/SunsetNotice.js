import { HOUR_MS } from '../../functions/contract/time.js';
import { useNow } from '../../global/useNow.js';
import { formatAge, formatTime } from '../../shared/domain/format.js';
import { useFinishEstimate } from '../team/useFinishEstimate.js';
import { Notice } from '../ui/Notice.js';

// Without a limit, the notice would stand above the team all day on a trip of several days.
const WARNING_PERIOD_MS = 3 * HOUR_MS;

export function SunsetNotice({ trip, self }) {
  const now = useNow();
  const { finishAt, sunsetAt, isFinishAfterSunset } = useFinishEstimate(trip, self);

  if (!isFinishAfterSunset || now < sunsetAt - WARNING_PERIOD_MS || now > sunsetAt) return null;

  return (
    <Notice
      tone="warning"
      icon="weather-sunset-down"
      title={`The sun sets at ${formatTime(sunsetAt)}`}
      message={`At your pace so far, you finish ${formatAge(finishAt - sunsetAt)} later.`}
    />
  );
}
