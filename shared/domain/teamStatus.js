import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { ALERT_TYPES } from '../../functions/contract/schemas.js';
import { getBreakEndsAt } from './breaks.js';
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
    const breakEndsAt = getBreakEndsAt({ trip, member, position, alerts, now });
    const isOnBreak = breakEndsAt !== null;
    const isFresh = position !== null && !isStale(position, now);
    const status = getMemberStatus({ position, isFresh, isMoving, alerts, isOnBreak });
    return { memberId, label, color, position, isFresh, progress, breakEndsAt, status };
  });

  return sortBy(entries, [getUrgencyRank, ({ label }) => label.toLowerCase()]);
}

/** Returns where `position` lies from `ownPosition`, or null unless both are known. */
export function getRelativePosition({ position, ownPosition, now }) {
  if (!position || !ownPosition) return null;
  const worstAccuracyM = Math.max(position.accuracyM, ownPosition.accuracyM);
  return {
    distanceM: getDistanceM(ownPosition, position),
    bearingDeg: getBearingDeg(ownPosition, position),
    isApproximate: isStale(ownPosition, now) || worstAccuracyM > MAX_EXACT_ACCURACY_M,
  };
}
