import { MINUTE_MS } from '../../../functions/contract/time.js';
import { getNotificationId } from '../../domain/alerts/alertNotification.js';
import { isAtGroupBreak } from '../../domain/breaks.js';
import { findMember } from '../../domain/trip.js';

const REPEAT_WINDOW_MS = 5 * MINUTE_MS;
// Longer than the stationary cadence, which spreads the alerts of one cause over that time.
const BURST_WINDOW_MS = 3 * MINUTE_MS;

/** Names a cause that can affect many members at once, or returns null. */
function getBurstKey(alert, { trip, isOwn, mode, previousMode }) {
  if (mode === 'escalated') return 'leftBehind';
  if (alert.type === 'no_movement' && isAtGroupBreak(trip, alert)) return 'groupBreakEnd';
  if (previousMode === 'muted') return 'ownBreakEnd';
  return alert.type === 'lost_contact' && !isOwn ? 'lostContact' : null;
}

/** An acknowledgement from during an outage or a break says nothing about the time after it. */
function hasCurrentAcknowledgement({ type, memberId, acknowledgements }, { trip, previousMode }) {
  if (previousMode === 'grouped') return false;
  const breakEndsAt = type === 'no_movement' ? findMember(trip, memberId).breakEndsAt : null;
  return acknowledgements.some(({ createdAt }) => createdAt > (breakEndsAt ?? 0));
}

/** Silences the notification of an alert that returns at once, and all but the first of a burst. */
export function createSoundLimiter({ alerts }) {
  const earlierAlertIdByNotificationId = new Map();
  const soundedAtByBurstKey = new Map();

  /** The alerts' own times decide, because one backlog can hold incidents that are hours apart. */
  function isRepeat(alert) {
    const earlierId = earlierAlertIdByNotificationId.get(getNotificationId(alert));
    const resolvedAt = alerts.findAlert(earlierId)?.resolvedAt ?? null;
    if (resolvedAt === null) return false;
    const gapMs = alert.raisedAt - resolvedAt;
    return gapMs >= 0 && gapMs <= REPEAT_WINDOW_MS;
  }

  function shouldSound(alert, context) {
    const { isOwn, mode, previousMode, now } = context;
    if (alert.type === 'sos') return !isOwn;
    const burstSoundedAt = soundedAtByBurstKey.get(getBurstKey(alert, context)) ?? -Infinity;
    if (mode === 'muted' || Math.abs(now - burstSoundedAt) <= BURST_WINDOW_MS) return false;
    if (mode === 'escalated' || previousMode === 'muted') return true;
    return !hasCurrentAcknowledgement(alert, context) && !isRepeat(alert);
  }

  function recordSound(alert, context) {
    const burstKey = getBurstKey(alert, context);
    if (burstKey) soundedAtByBurstKey.set(burstKey, context.now);
  }

  function recordWithdrawal({ notificationId, alertId }) {
    earlierAlertIdByNotificationId.set(notificationId, alertId);
  }

  return { shouldSound, recordSound, recordWithdrawal };
}
