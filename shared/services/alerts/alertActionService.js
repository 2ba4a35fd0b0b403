import maxBy from 'lodash/maxBy.js';
import pLimit from 'p-limit';

import { createAlertEventRow } from '../../data/outboxRows.js';
import { getAlertLocation } from '../../domain/alerts/alertRecord.js';
import { isDue } from '../../domain/backoff.js';
import { UserError } from '../../domain/errors.js';
import { shouldListenToTrip } from '../../domain/trip.js';
import { coalesceTask } from '../tasks.js';
import { EVERY_TICK_MS } from '../tick.js';

/** What a member does about alerts: raise and cancel an SOS, and acknowledge. */
export function createAlertActionService({
  trips,
  settings,
  alerts,
  alertEvents,
  outbox,
  fixRecorder,
  clock,
}) {
  const runExclusive = pLimit(1);
  let lastSosQueuedAt = -Infinity;

  /** An SOS held just as the trip ends still goes to that trip. */
  function getSosTrip() {
    const endedTrips = trips
      .listTrips()
      .filter((trip) => trip.startedAt !== null && shouldListenToTrip(trip, clock.now()));
    const trip = trips.getCurrentTrip() ?? maxBy(endedTrips, 'endedAt');
    if (!trip) throw new UserError('You are not on a trip, so there is no team to alert.');
    return trip;
  }

  async function raiseSos({ id } = {}) {
    const tripId = getSosTrip().id;
    if (alertEvents.findEvent({ tripId, id })) return id;
    const openSos = alerts.findOpenAlert({ tripId, memberId: settings.getMemberId(), type: 'sos' });
    if (openSos) return openSos.id;
    const { battery, ...location } = getAlertLocation(await fixRecorder.getLatestFix());
    lastSosQueuedAt = clock.now();
    return alertEvents.addOwnEvent(tripId, { id, kind: 'sos', ...location });
  }

  async function cancelSos(sosId) {
    const sos = alerts.findOpenAlert({ id: sosId, memberId: settings.getMemberId(), type: 'sos' });
    if (sos) await alertEvents.addOwnEvent(sos.tripId, { kind: 'cancellation', sosId });
  }

  async function acknowledgeAlert(alertId) {
    const alert = alerts.findOpenAlert({ id: alertId });
    if (alert?.type === 'sos' && alert.memberId === settings.getMemberId()) {
      throw new UserError('Only a teammate can acknowledge your SOS.');
    }
    if (alert) await alertEvents.addAcknowledgement(alert);
  }

  /** An SOS goes out again at every tick, even once the server has it, until someone has seen it. */
  async function repeatUnseenSos() {
    const now = clock.now();
    const unseen = alerts.listOpenAlerts({
      memberId: settings.getMemberId(),
      type: 'sos',
      state: 'active',
    });
    if (unseen.length === 0 || !isDue({ lastAt: lastSosQueuedAt, intervalMs: EVERY_TICK_MS, now }))
      return;
    lastSosQueuedAt = now;
    const delivered = unseen.filter((sos) => sos.sentAtByPath.online !== undefined);
    await outbox.enqueueInMemory(delivered.map(alertEvents.findEvent).map(createAlertEventRow));
  }

  /** Keeps an ended trip loaded and followed for as long as it has an open SOS. */
  const flagTripsWithOpenSos = coalesceTask(async () => {
    for (const trip of trips.listTrips()) {
      const hasOpenSos = alerts.findOpenAlert({ tripId: trip.id, type: 'sos' }) !== undefined;
      if (hasOpenSos !== trip.hasOpenSos) await trips.updateTrip(trip.id, () => ({ hasOpenSos }));
    }
  });

  return {
    raiseSos: (options) => runExclusive(raiseSos, options),
    cancelSos: (sosId) => runExclusive(cancelSos, sosId),
    acknowledgeAlert: (alertId) => runExclusive(acknowledgeAlert, alertId),
    subscribe: () => [alerts.store.subscribe(flagTripsWithOpenSos)],
    runTick: repeatUnseenSos,
  };
}
