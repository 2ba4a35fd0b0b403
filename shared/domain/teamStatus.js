import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { ALERT_TYPES } from '../../functions/contract/schemas.js';
import { getBreakEndsAt } from './breaks.js';
import { formatBearing, formatDistance } from './format.js';
import { getBearingDeg, getDistanceM } from './geo.js';
import { isLowBattery } from './readiness.js';
import { getCurrentMembers, isStale } from './trip.js';

/** Most urgent first. */
const PROBLEM_STATUSES = [...ALERT_TYPES, 'stale', 'no_position'];
const MAX_EXACT_ACCURACY_M = 100;

function getMemberStatus({ position, isFresh, isMoving, alerts, isOnBreak }) {
  // Standing still is expected during a break, so the status names the break instead.
  const alertTypes = alerts
    .map((alert) => alert.type)
    .filter((type) => !(isOnBreak && type === 'no_movement'));
  const urgentAlertType = ALERT_TYPES.find((type) => alertTypes.includes(type));

  if (urgentAlertType) return urgentAlertType;
  if (!position) return 'no_position';
  if (!isFresh) return 'stale';
  if (isOnBreak) return 'on_break';
  if (isMoving === null) return 'located';
  return isMoving ? 'moving' : 'stopped';
}

function getUrgencyRank({ status, position }) {
  if (PROBLEM_STATUSES.includes(status)) return PROBLEM_STATUSES.indexOf(status);
  return PROBLEM_STATUSES.length + (isLowBattery(position.battery) ? 0 : 1);
}

/**
 * Returns an entry for each current member of `trip`: problems first, then low batteries, then the
 * rest. Equal ranks sort by label, so that rows keep their order while people walk.
 */
export function getTeam({ trip, openAlerts, newestByMemberId, tracksByMemberId, now }) {
  const alertsByMemberId = groupBy(openAlerts, 'memberId');

  const entries = getCurrentMembers(trip).map((member) => {
    const { memberId, label, color } = member;
    const position = newestByMemberId[memberId] ?? null;
    const { isMoving = null, progress = null } = tracksByMemberId[memberId] ?? {};
    const alerts = alertsByMemberId[memberId] ?? [];
    const breakEndsAt = getBreakEndsAt({ trip, member, position, newestByMemberId, alerts, now });
    const isOnBreak = breakEndsAt !== null;
    const isFresh = position !== null && !isStale(position, now);
    const status = getMemberStatus({ position, isFresh, isMoving, alerts, isOnBreak });
    return { memberId, label, color, position, isFresh, progress, breakEndsAt, status };
  });

  return sortBy(entries, [getUrgencyRank, ({ label }) => label.toLowerCase()]);
}

/** Returns an entry of `getTeam`, or null. A stale one counts only when no teammate is fresh. */
export function findNearestTeammate(entries, ownMemberId) {
  const locatedEntries = entries.filter(({ position }) => position !== null);
  const self = locatedEntries.find(({ memberId }) => memberId === ownMemberId);
  if (!self) return null;
  const teammates = locatedEntries.filter((entry) => entry !== self);
  const [nearestTeammate = null] = sortBy(teammates, [
    ({ isFresh }) => !isFresh,
    ({ position }) => getDistanceM(self.position, position),
  ]);
  return nearestTeammate;
}

export function isImprecise(position) {
  return position.accuracyM > MAX_EXACT_ACCURACY_M;
}

/** Returns where `position` lies from `ownPosition`, or null unless both are known. */
export function getRelativePosition({ position, ownPosition, now }) {
  if (!position || !ownPosition) return null;
  const distanceM = getDistanceM(ownPosition, position);
  return {
    distanceM,
    bearingDeg: getBearingDeg(ownPosition, position),
    // Within the error of a fix, the bearing can point anywhere.
    hasReliableBearing: distanceM > Math.max(position.accuracyM, ownPosition.accuracyM),
    isApproximate: isStale(ownPosition, now) || isImprecise(ownPosition) || isImprecise(position),
  };
}

export function formatRelativeDistance({ distanceM, isApproximate }, units) {
  return `${isApproximate ? '~' : ''}${formatDistance(distanceM, units)}`;
}

/** Returns null for an unreliable bearing. */
export function formatRelativeBearing({ bearingDeg, hasReliableBearing }) {
  return hasReliableBearing ? formatBearing(bearingDeg) : null;
}
