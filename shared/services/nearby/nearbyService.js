import minBy from 'lodash/minBy.js';

import { SECOND_MS } from '../../../functions/contract/time.js';
import { createAlertEventRow, createPositionRow, createTripRow } from '../../data/outboxRows.js';
import { isAcknowledgementOf } from '../../domain/alerts/acknowledgements.js';
import { isDue } from '../../domain/backoff.js';
import { shouldListenToTrip } from '../../domain/trip.js';
import { coalesceTask, logError } from '../tasks.js';
import { EVERY_TICK_MS } from '../tick.js';

const REPEAT_INTERVAL_MS = 30 * SECOND_MS;

function getMessageKey({ id, data }) {
  return `${id}/${data.revision}`;
}

/**
 * The nearby path loses messages and has no queue, so this repeats what is true now: the newest
 * position, an unseen SOS, cancellations, acknowledgements and the organizer's trip state.
 */
export function createNearbyService(dependencies) {
  const { nearby, nearbyIntake, trips, settings, positions, alerts, alertEvents, clock } =
    dependencies;
  let linkedTripId = null;
  let sentAtByKey = new Map();

  /** Without a current trip, the one closest to its start or end, whose messages may be coming. */
  function findTripToLink() {
    const now = clock.now();
    const candidates = trips.listTrips().filter((trip) => shouldListenToTrip(trip, now));
    const getTimeGapMs = (trip) => Math.abs(now - (trip.endedAt ?? trip.plannedStart));
    return trips.getCurrentTrip() ?? minBy(candidates, getTimeGapMs);
  }

  async function linkTrip(tripId) {
    if (tripId === linkedTripId) return;
    if (linkedTripId !== null) await nearby.stop();
    linkedTripId = null;
    if (tripId !== null) await nearby.start({ tripId, memberId: settings.getMemberId() });
    linkedTripId = tripId;
  }

  function shouldRepeatEvent(event) {
    if (event.kind === 'sos')
      return alerts.findOpenAlert({ id: event.id, state: 'active' }) !== undefined;
    if (event.kind === 'cancellation') return true;
    // The end of the trip resolves an SOS only on a phone that has the acknowledgement too.
    if (alerts.findAlert(event.sosId)?.resolution === 'trip_ended') return true;
    return alerts
      .listOpenAlerts({ tripId: event.tripId })
      .some((alert) => isAcknowledgementOf(event, alert));
  }

  function listMessages(trip) {
    const memberId = settings.getMemberId();
    const position = positions.getNewestPosition(memberId);
    const events = alertEvents.listEvents(trip.id).filter((event) => event.memberId === memberId);
    const messages = events.filter(shouldRepeatEvent).map(createAlertEventRow);
    if (trip.isOrganizer && trip.state !== 'draft') messages.push(createTripRow(trip));
    if (trip.state === 'active' && position?.tripId === trip.id)
      messages.push(createPositionRow(position));
    return messages;
  }

  async function sendMessage({ kind, tripId, id, data }) {
    const peerCount = await nearby.send({ kind, tripId, id, data });
    if (peerCount > 0 && kind === 'alertEvent')
      await alertEvents.markSent({ tripId, id }, 'nearby');
  }

  const sendDueMessages = coalesceTask(async () => {
    const trip = findTripToLink();
    await linkTrip(trip?.id ?? null);
    const now = clock.now();
    const previousSentAtByKey = sentAtByKey;
    sentAtByKey = new Map();
    for (const message of trip ? listMessages(trip) : []) {
      const lastAt = previousSentAtByKey.get(getMessageKey(message)) ?? -Infinity;
      const intervalMs = message.kind === 'alertEvent' ? EVERY_TICK_MS : REPEAT_INTERVAL_MS;
      const shouldSend = isDue({ lastAt, intervalMs, now });
      sentAtByKey.set(getMessageKey(message), shouldSend ? now : lastAt);
      // Not awaited, so that a slow peer delays no later SOS.
      if (shouldSend) sendMessage(message).catch(logError);
    }
  });

  function subscribe() {
    return [
      nearby.subscribe((delivery) =>
        nearbyIntake.receiveMessage(delivery, linkedTripId).catch(logError),
      ),
      ...[trips, positions, alerts].map(({ store }) => store.subscribe(sendDueMessages)),
      () => linkTrip(null).catch(logError),
    ];
  }

  return { subscribe, runTick: sendDueMessages };
}
