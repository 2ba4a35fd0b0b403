import { getYear } from 'date-fns/getYear';

import { formatAge, formatDate } from '../../shared/domain/format.js';
import { getFinishedAt } from '../../shared/domain/plus/history.js';

/** Returns 'Sat 13 Jun 2026 · 5 h 12 min'. */
export function formatTripPeriod(trip) {
  const { startedAt } = trip;
  const duration = formatAge(getFinishedAt(trip) - startedAt);
  return `${formatDate(startedAt)} ${getYear(startedAt)} · ${duration}`;
}
