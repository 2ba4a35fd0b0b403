import partition from 'lodash/partition.js';

import { getDistanceM } from './geo.js';
import { getCurrentMembers, isStale, STALE_AFTER_MS } from './trip.js';

const GROUP_BREAK_RADIUS_M = 100;
// About five minutes of walking, so that the last members to pack up do not count as left behind.
const DEPARTED_DISTANCE_M = 300;

export function isAtGroupBreak({ groupBreak }, position) {
  return groupBreak !== null && getDistanceM(groupBreak, position) <= GROUP_BREAK_RADIUS_M;
}

function listOtherPositions({ trip, member, newestByMemberId }) {
  return getCurrentMembers(trip)
    .filter(({ memberId }) => memberId !== member.memberId)
    .flatMap(({ memberId }) => newestByMemberId[memberId] ?? []);
}

/** Whether most members other than `member` are at the group break. */
export function isGroupAtBreak({ trip, member, newestByMemberId }) {
  const positions = listOtherPositions({ trip, member, newestByMemberId });
  return positions.filter((other) => isAtGroupBreak(trip, other)).length > positions.length / 2;
}

/** Whether `member` is still at the group break after most of the others have walked on. */
export function isLeftBehind({ trip, member, position, newestByMemberId }) {
  if (!isAtGroupBreak(trip, position)) return false;
  const [departedPositions, remainingPositions] = partition(
    listOtherPositions({ trip, member, newestByMemberId }),
    (other) =>
      other.recordedAt > trip.groupBreak.startedAt &&
      getDistanceM(trip.groupBreak, other) > DEPARTED_DISTANCE_M + other.accuracyM,
  );
  // A phone that had stopped reporting by then is no evidence that its member has stayed.
  const judgedAt = Math.min(
    position.recordedAt,
    Math.max(...departedPositions.map(({ recordedAt }) => recordedAt)),
  );
  const stayingPositions = remainingPositions.filter((other) => !isStale(other, judgedAt));
  return departedPositions.length > stayingPositions.length;
}

function isCoveredByGroupBreak({ trip, member, position, newestByMemberId, alerts, now }) {
  const { groupBreak } = trip;
  if (!groupBreak || !position || isStale(position, now)) return false;
  const hasUnrelatedAlert = alerts.some(
    (alert) =>
      alert.tripId === trip.id &&
      alert.memberId === member.memberId &&
      alert.state !== 'resolved' &&
      (alert.type !== 'no_movement' || alert.raisedAt <= groupBreak.startedAt),
  );
  return (
    !hasUnrelatedAlert &&
    isAtGroupBreak(trip, position) &&
    !isLeftBehind({ trip, member, position, newestByMemberId })
  );
}

/** The end of the own or group break that `member` is on at `now`, or null. */
export function getBreakEndsAt({ trip, member, position, newestByMemberId, alerts, now }) {
  const isCovered = isCoveredByGroupBreak({
    trip,
    member,
    position,
    newestByMemberId,
    alerts,
    now,
  });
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
