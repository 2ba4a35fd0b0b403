// Every alert is raised and listed. This decides only how it is notified:
// - 'withheld': not yet, because the member's backlog is still arriving and may resolve it.
// - 'grouped': under the one notification that says this phone has no connection.
// - 'muted': without sound, because the member is on a break.
// - 'announced': with its own notification. It never returns to one of the above.
// - 'escalated': with sound, even if acknowledged, because the group has left the member at a break.
import { MINUTE_MS } from '../../../functions/contract/time.js';
import { getBreakEndsAt, isLeftBehind } from '../breaks.js';
import { findMember, STALE_AFTER_MS } from '../trip.js';

// Longer than the stationary cadence, so a position from after the break decides whether to sound.
const BREAK_END_GRACE_MS = 3 * MINUTE_MS;

function isOnBreak(member, { trip, track, newestByMemberId, openAlerts, now }) {
  const judgedAt = Math.max(track.newest.recordedAt, now - BREAK_END_GRACE_MS);
  // An outage does not end a break: lost contact has its own notification.
  const alerts = openAlerts.filter(({ type }) => type !== 'lost_contact');
  // One GPS outlier does not take a member out of a group break.
  return [track.newest, track.previous ?? track.newest].some(
    (position) =>
      getBreakEndsAt({
        trip,
        member,
        position,
        newestByMemberId,
        alerts,
        now: position.recordedAt,
      }) > judgedAt,
  );
}

function getNoMovementMode(alert, context) {
  const { trip, track, newestByMemberId, previousMode } = context;
  const member = findMember(trip, alert.memberId);
  if (isOnBreak(member, context)) return previousMode === 'announced' ? 'announced' : 'muted';
  const position = track.newest;
  return isLeftBehind({ trip, member, position, newestByMemberId }) ? 'escalated' : 'announced';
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
 * `context` is { trip, track, newestByMemberId, openAlerts, isOwn, previousMode, isOnline, onlineMs,
 * startReceivedAt, now }. `onlineMs` is this phone's total time online since it raised `alert`.
 */
export function getNotificationMode(alert, context) {
  const { track, previousMode } = context;
  if (alert.type === 'sos') return 'announced';
  if (alert.type === 'lost_contact') return getLostContactMode(context);
  if (!track?.newest || previousMode === 'escalated') return previousMode;
  const isFromBeforeGap = track.previous === null && alert.raisedAt < track.newest.recordedAt;
  if (isFromBeforeGap) return previousMode;
  return alert.type === 'no_movement' ? getNoMovementMode(alert, context) : 'announced';
}
