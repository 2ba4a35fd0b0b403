// Every alert is raised and listed. This decides only how it is notified:
// - 'withheld': not yet, because the member's backlog is still arriving and may resolve it.
// - 'grouped': under the one notification that says this phone has no connection.
// - 'muted': without sound, because the member is on a break.
// - 'announced': with its own notification. Only the member's own break mutes it again.
// - 'escalated': with sound, even if acknowledged, because the group has left the member at a break.
//   It is muted again if the group returns during the break.
import { MINUTE_MS } from '../../../functions/contract/time.js';
import { getBreakEndsAt, isGroupAtBreak, isLeftBehind } from '../breaks.js';
import { isBeyondGpsError } from '../fixes.js';
import { findMember, STALE_AFTER_MS } from '../trip.js';

// Longer than the stationary cadence, so a position from after the break decides whether to sound.
const BREAK_END_GRACE_MS = 3 * MINUTE_MS;

/** Whether positions that have yet to arrive may resolve `alert`. */
function mayBeOutdated(alert, { track: { newest, previous, states }, isOwn, ownJoinedAt }) {
  // A phone that rejoins still holds its teammates' positions from before it left.
  if (!isOwn && newest.recordedAt < ownJoinedAt) return true;
  const isFromBeforeGap = previous === null && alert.raisedAt < newest.recordedAt;
  const center = alert.type === 'no_movement' ? states.no_movement.center : null;
  const isStillAtCenter = center !== null && !isBeyondGpsError(newest, center);
  return isFromBeforeGap && !isStillAtCenter;
}

function getNoMovementMode(alert, context) {
  const { trip, track, newestByMemberId, openAlerts, previousMode, now } = context;
  const member = findMember(trip, alert.memberId);
  const { recordedAt } = track.newest;
  const judgedAt = Math.max(recordedAt, now - BREAK_END_GRACE_MS);
  const isRunning = (breakEndsAt) => breakEndsAt !== null && breakEndsAt > judgedAt;
  if (isRunning(member.breakEndsAt)) return 'muted';

  // Fixes scatter indoors, so the center of the stop decides whether it is at the group break.
  const position = { ...track.newest, ...track.states.no_movement.center };
  const stop = { trip, member, position, newestByMemberId };
  // An outage does not end a break: lost contact has its own notification.
  const alerts = openAlerts.filter(({ type }) => type !== 'lost_contact');
  const isOnBreak = isRunning(getBreakEndsAt({ ...stop, alerts, now: recordedAt }));
  if (previousMode === 'escalated' && !(isOnBreak && isGroupAtBreak(stop))) return previousMode;
  if (isOnBreak) return previousMode === 'announced' ? 'announced' : 'muted';
  return isLeftBehind(stop) ? 'escalated' : 'announced';
}

function getLostContactMode({ isOwn, previousMode, isOnline, onlineMs, startReceivedAt, now }) {
  // A start that arrives late finds every member out of contact until their first upload.
  if (now - startReceivedAt < STALE_AFTER_MS) return previousMode;
  if (isOwn || previousMode === 'announced') return 'announced';
  if (!isOnline) return 'grouped';
  // Teammates who shared the outage get time to reconnect before each is announced.
  return previousMode === 'grouped' && onlineMs < STALE_AFTER_MS ? 'grouped' : 'announced';
}

/**
 * `context` is { trip, track, newestByMemberId, openAlerts, isOwn, ownJoinedAt, previousMode,
 * isOnline, onlineMs, startReceivedAt, now }. `onlineMs` is this phone's total time online since it
 * raised `alert`.
 */
export function getNotificationMode(alert, context) {
  const { track, previousMode } = context;
  if (alert.type === 'sos') return 'announced';
  if (alert.type === 'lost_contact') return getLostContactMode(context);
  if (!track?.newest || mayBeOutdated(alert, context)) return previousMode;
  return alert.type === 'no_movement' ? getNoMovementMode(alert, context) : 'announced';
}
