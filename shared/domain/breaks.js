import { getDistanceM } from './geo.js';
import { isStale, STALE_AFTER_MS } from './trip.js';

const GROUP_BREAK_RADIUS_M = 100;

function isCoveredByGroupBreak({ trip, member, position, alerts, now }) {
  const { groupBreak } = trip;
  if (!groupBreak || !position || isStale(position, now)) return false;
  const hasUnrelatedAlert = alerts.some(
    (alert) =>
      alert.tripId === trip.id &&
      alert.memberId === member.memberId &&
      alert.state !== 'resolved' &&
      (alert.type !== 'no_movement' || alert.raisedAt <= groupBreak.startedAt),
  );
  return !hasUnrelatedAlert && getDistanceM(groupBreak, position) <= GROUP_BREAK_RADIUS_M;
}

/** The end of the own or group break that `member` is on at `now`, or null. */
export function getBreakEndsAt({ trip, member, position, alerts, now }) {
  const isCovered = isCoveredByGroupBreak({ trip, member, position, alerts, now });
  const endsAt = Math.max(member.breakEndsAt ?? 0, isCovered ? trip.groupBreak.endsAt : 0);
  return endsAt > now ? endsAt : null;
}

/** An extension keeps `startedAt`, so the alerts raised during the first part stay covered. */
export function createGroupBreak({ previousBreak, position, endsAt, now }) {
  const isExtension =
    previousBreak !== null &&
    now <= previousBreak.endsAt + STALE_AFTER_MS &&
    getDistanceM(previousBreak, position) <= GROUP_BREAK_RADIUS_M;
  return isExtension
    ? { ...previousBreak, endsAt }
    : { startedAt: now, endsAt, lat: position.lat, lon: position.lon };
}
