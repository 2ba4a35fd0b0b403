import sortBy from 'lodash/sortBy.js';

import { DAY_MS, MINUTE_MS } from '../../functions/contract/time.js';

export const STALE_AFTER_MS = 5 * MINUTE_MS;

/** How long a phone keeps listening to an ended trip for late backlogs and a late SOS. */
export const LISTEN_AFTER_CLOSE_MS = DAY_MS;

export function isStale(position, now) {
  return now - position.recordedAt > STALE_AFTER_MS;
}

export function getCurrentMembers(trip) {
  return trip.members.filter((member) => member.leftAt === null);
}

export function findMember(trip, memberId) {
  return trip.members.find((member) => member.memberId === memberId);
}

export function isPastTrip(trip) {
  return trip.state === 'ended' || trip.leftAt !== null;
}

/** Whether this phone may record positions for `trip`. */
export function isTrackable(trip) {
  return !isPastTrip(trip) && getTrackingStartedAt(trip) !== null;
}

export function getTrackingStartedAt(trip) {
  return trip.startedAt ?? trip.localStartedAt;
}

/** Whether the trip's alerts are still of interest outside its history. */
export function isRecentTrip(trip, now) {
  return trip.closedAt === null || trip.hasOpenSos || now - trip.closedAt < LISTEN_AFTER_CLOSE_MS;
}

export function shouldListenToTrip(trip, now) {
  return trip.leftAt === null && isRecentTrip(trip, now);
}

/** The action of this phone that the server has not confirmed yet. */
export function getPendingAction(trip) {
  if (trip.leftAt !== null) return trip.isLeaveConfirmed ? null : 'leave';
  if (!trip.isOrganizer || trip.state === trip.serverState) return null;
  if (trip.state === 'ended') return 'end';
  return trip.serverState === null ? 'create' : 'start';
}

/** Gives each member a unique `label`. Of two equal names, the later to join gets a number. */
export function labelMembers(members) {
  const usedLabels = new Set();
  return sortBy(members, ['joinedAt', 'role', 'memberId']).map((member) => {
    const name = member.displayName.normalize();
    let label = name;
    for (let number = 2; usedLabels.has(label.toLowerCase()); number++) {
      label = `${name} (${number})`;
    }
    usedLabels.add(label.toLowerCase());
    return { ...member, label };
  });
}

export function updateMember(members, memberId, changes) {
  return members.map((member) =>
    member.memberId === memberId ? { ...member, ...changes } : member,
  );
}
