import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDateTime, formatTime } from './format.js';

/** Returns the first time after `now` that has the hour and minute of `timeMs`. */
export function getNextOccurrence(timeMs, now) {
  const time = new Date(timeMs);
  const todayMs = new Date(now).setHours(time.getHours(), time.getMinutes(), 0, 0);
  return todayMs > now ? todayMs : addDays(todayMs, 1).getTime();
}

/** Includes the date unless `timeMs` is on the day of `now`. */
export function formatTimeOrDateTime(timeMs, now) {
  return isSameDay(timeMs, now) ? formatTime(timeMs) : formatDateTime(timeMs);
}
