import { getYear } from 'date-fns/getYear';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDate, formatDateTime } from '../../shared/domain/format.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { isPastTrip } from '../../shared/domain/trip.js';

const BADGES_BY_STATE = {
  draft: { label: 'Draft', tone: 'info' },
  active: { label: 'Active', tone: 'info' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function getTripBadge(trip) {
  if (trip.isRemoved) return { label: 'Removed', tone: 'neutral' };
  if (trip.hasLostAccess) return BADGES_BY_STATE.ended;
  if (trip.leftAt !== null) return { label: 'Left', tone: 'neutral' };
  return BADGES_BY_STATE[trip.state];
}

function formatPastDate(timeMs, now) {
  return isSameYear(timeMs, now) ? formatDate(timeMs) : `${formatDate(timeMs)} ${getYear(timeMs)}`;
}

export function formatTripTime(trip, now) {
  const { startedAt, plannedStart } = trip;
  if (isPastTrip(trip)) return formatPastDate(startedAt ?? plannedStart, now);
  if (startedAt === null) return formatDateTime(plannedStart);
  return `Started ${formatTimeOrDateTime(startedAt, now)}`;
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
