// Every alert is raised and listed. This decides only how it is notified:
// - 'withheld': not yet, because the member's backlog is still arriving and may resolve it.
// - 'grouped': under the one notification that says this phone has no connection.
// - 'muted': without sound, because the member is on a break.
// - 'announced': with its own notification. This is final.
import { MINUTE_MS } from '../../../functions/contract/time.js';
import { getBreakEndsAt } from '../breaks.js';
import { findMember, STALE_AFTER_MS } from '../trip.js';

// Longer than the stationary cadence, so a position from after the break decides whether to sound.
const BREAK_END_GRACE_MS = 3 * MINUTE_MS;

function isOnBreak(alert, { trip, track, openAlerts, now }) {
  const member = findMember(trip, alert.memberId);
  const judgedAt = Math.max(track.newest.recordedAt, now - BREAK_END_GRACE_MS);
  // One GPS outlier does not take a member out of a group break.
  return [track.newest, track.previous].some(
    (position) =>
      getBreakEndsAt({ trip, member, position, alerts: openAlerts, now: judgedAt }) !== null,
  );
}

function getLostContactMode({ isOwn, previousMode, onlineSince, now }) {
  if (isOwn) return 'announced';
  if (onlineSince === null) return 'grouped';
  // Teammates who shared the outage get time to reconnect before each is announced.
  const hasJustReconnected = now - onlineSince < STALE_AFTER_MS;
  return previousMode === 'grouped' && hasJustReconnected ? 'grouped' : 'announced';
}

/** `context` is { trip, track, openAlerts, isOwn, previousMode, onlineSince, now }. */
export function getNotificationMode(alert, context) {
  const { track, previousMode } = context;
  if (alert.type === 'sos' || previousMode === 'announced') return 'announced';
  if (alert.type === 'lost_contact') return getLostContactMode(context);
  if (!track?.newest) return previousMode;
  const isFromBeforeGap = track.previous === null && alert.raisedAt < track.newest.recordedAt;
  if (isFromBeforeGap) return previousMode;
  return alert.type === 'no_movement' && isOnBreak(alert, context) ? 'muted' : 'announced';
}
