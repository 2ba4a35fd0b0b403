import pLimit from 'p-limit';

import { SECOND_MS } from '../../../functions/contract/time.js';
import { createAlertRecord, isOpenAlert, resolveAlert } from '../../domain/alerts/alertRecord.js';
import { reconcileEpisodes } from '../../domain/alerts/episodes.js';
import { getLostContactAt } from '../../domain/alerts/lostContact.js';
import { TRACK_ALERT_TYPES } from '../../domain/alerts/track.js';
import { isDue } from '../../domain/backoff.js';
import { findMember, getCurrentMembers } from '../../domain/trip.js';
import { coalesceTask, runIsolated } from '../tasks.js';

const CATCH_UP_TIMEOUT_MS = 30 * SECOND_MS;

/** Raises and resolves the automatic alerts of the current trip, one evaluation at a time. */
export function createAlertMonitor(dependencies) {
  const { trips, tracks, positions, alerts, alertNotifier, isAwaitingPositions, clock, random } =
    dependencies;
  const runExclusive = pLimit(1);
  let awaitingSince = null;

  function createAlert(trip, memberId, { type, raisedAt, position }) {
    return createAlertRecord({
      id: random.createUuid(),
      tripId: trip.id,
      memberId,
      type,
      raisedAt,
      position,
    });
  }

  function getTrackChanges(trip, { memberId, episodes }) {
    if (findMember(trip, memberId).leftAt !== null) return [];
    const hasClosedEpisode = !episodes.every(isOpenAlert);
    const candidates = hasClosedEpisode
      ? alerts.listRecords(trip.id)
      : alerts.listOpenAlerts({ tripId: trip.id });
    return reconcileEpisodes({
      alerts: candidates.filter(
        (alert) => alert.memberId === memberId && TRACK_ALERT_TYPES.includes(alert.type),
      ),
      episodes,
      createAlert: (episode) => createAlert(trip, memberId, episode),
      now: clock.now(),
    });
  }

  async function evaluateTracks(trip, newPositions) {
    if (!trip) return tracks.clearTracks();
    const tripPositions = newPositions.filter((position) => position.tripId === trip.id);
    const updates = await tracks.updateTracks(trip, tripPositions);
    return alerts.saveRecords(updates.flatMap((update) => getTrackChanges(trip, update)));
  }

  /** After a reconnect the newest positions are fetched first, but a slow fetch hides nothing. */
  function canRaiseLostContact(trip, now) {
    awaitingSince = isAwaitingPositions(trip) ? (awaitingSince ?? now) : null;
    return (
      awaitingSince === null ||
      isDue({ lastAt: awaitingSince, intervalMs: CATCH_UP_TIMEOUT_MS, now })
    );
  }

  function getLostContactChanges({ trip, member, canRaise, now }) {
    const { memberId } = member;
    const type = 'lost_contact';
    const position = positions.getNewestPosition(memberId);
    const raisedAt = getLostContactAt({ trip, member, position });
    const openAlert = alerts.findOpenAlert({ tripId: trip.id, memberId, type });
    const isLost = now > raisedAt;
    if (!openAlert) {
      return isLost && canRaise ? [createAlert(trip, memberId, { type, raisedAt, position })] : [];
    }
    if (!isLost) return [resolveAlert(openAlert, now)];
    if (openAlert.raisedAt === raisedAt) return [];
    // A late position that is itself too old moves the alert. If that was announced and the member
    // has reported since, this is a second incident and needs its own notification.
    const alert = createAlert(trip, memberId, { type, raisedAt, position });
    const isNewIncident =
      position !== undefined &&
      position.recordedAt > openAlert.raisedAt &&
      alertNotifier.isAnnounced(openAlert.id);
    return isNewIncident
      ? [resolveAlert(openAlert, position.recordedAt), alert]
      : [{ ...alert, id: openAlert.id }];
  }

  /** New positions concern only their own members. Without any, every member is evaluated. */
  async function evaluateLostContact(trip, newPositions) {
    if (trip?.state !== 'active') {
      awaitingSince = null;
      return;
    }
    const now = clock.now();
    const canRaise = canRaiseLostContact(trip, now);
    const senderIds = new Set(newPositions.map((position) => position.memberId));
    await alerts.saveRecords(
      getCurrentMembers(trip)
        .filter(({ memberId }) => senderIds.size === 0 || senderIds.has(memberId))
        .flatMap((member) => getLostContactChanges({ trip, member, canRaise, now })),
    );
  }

  /** An automatic alert ends when this phone can no longer tell whether it holds. */
  function getUnmonitoredChanges(alert, currentTrip) {
    const trip = trips.getTrip(alert.tripId);
    if (alert.type === 'sos') return [];
    if (trip.state === 'ended') return [resolveAlert(alert, trip.endedAt, 'trip_ended')];
    const { leftAt } = findMember(trip, alert.memberId);
    if (leftAt !== null) return [resolveAlert(alert, leftAt, 'member_left')];
    return trip.id === currentTrip?.id ? [] : [resolveAlert(alert, clock.now(), 'unmonitored')];
  }

  function evaluatePositions(newPositions) {
    return runExclusive(async () => {
      const trip = trips.getCurrentTrip();
      await alerts.loadRecentTrips();
      await runIsolated([
        () => evaluateTracks(trip, newPositions),
        () => evaluateLostContact(trip, newPositions),
        () =>
          alerts.saveRecords(
            alerts.listOpenAlerts().flatMap((alert) => getUnmonitoredChanges(alert, trip)),
          ),
        alertNotifier.updateNotifications,
      ]);
    });
  }

  const evaluateAlerts = coalesceTask(() => evaluatePositions([]));

  return {
    evaluatePositions,
    subscribe: () => [trips.store.subscribe(evaluateAlerts)],
    runTick: evaluateAlerts,
    eraseData: evaluateAlerts,
  };
}
