import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { createStore } from 'zustand/vanilla';

import { listAlertEvents } from '../../data/alertEventRepository.js';
import { listAlertRecords, saveAlertRecords } from '../../data/alertRepository.js';
import { applyAcknowledgements } from '../../domain/alerts/acknowledgements.js';
import { isOpenAlert } from '../../domain/alerts/alertRecord.js';
import { getSosAlerts } from '../../domain/alerts/sos.js';
import { isRecentTrip } from '../../domain/trip.js';

function deriveAlerts({ trip, records, events }) {
  return [...records, ...getSosAlerts(events, trip)].map((alert) =>
    applyAcknowledgements(alert, events),
  );
}

function sortNewestFirst(alerts) {
  return orderBy(alerts, ['raisedAt', 'id'], ['desc', 'asc']);
}

/** Holds the alerts of recent trips: the automatic ones' records, combined with the alert events. */
export function createAlertService({ storage, trips, alertEvents, clock }) {
  const store = createStore(() => ({ alerts: [], openAlerts: [] }));
  const recordsByTripId = new Map();

  function publishAlerts() {
    const previousAlerts = store.getState().alerts;
    const derivedAlerts = [...recordsByTripId].flatMap(([tripId, records]) => {
      const trip = trips.getTrip(tripId);
      return trip ? deriveAlerts({ trip, records, events: alertEvents.listEvents(tripId) }) : [];
    });
    // An unchanged alert keeps its identity, so that its row does not render again.
    const previousById = keyBy(previousAlerts, 'id');
    const alerts = sortNewestFirst(derivedAlerts).map((alert) =>
      isEqual(alert, previousById[alert.id]) ? previousById[alert.id] : alert,
    );
    if (!isEqual(alerts, previousAlerts))
      store.setState({ alerts, openAlerts: alerts.filter(isOpenAlert) });
  }

  async function loadRecentTrips() {
    for (const trip of trips.listTrips()) {
      if (recordsByTripId.has(trip.id) || !isRecentTrip(trip, clock.now())) continue;
      await alertEvents.loadEvents(trip.id);
      recordsByTripId.set(
        trip.id,
        await storage.read((database) => listAlertRecords(database, trip.id)),
      );
      publishAlerts();
    }
  }

  function listRecords(tripId) {
    return recordsByTripId.get(tripId) ?? [];
  }

  async function saveRecords(changedAlerts) {
    if (changedAlerts.length === 0) return;
    const records = changedAlerts.map(({ state, acknowledgements, ...record }) => record);
    for (const record of records) {
      recordsByTripId.set(record.tripId, unionBy([record], listRecords(record.tripId), 'id'));
    }
    publishAlerts();
    await storage.writeOrDefer((database) => saveAlertRecords(database, records));
  }

  /** The alerts of any stored trip, newest first. */
  function listAlerts(tripId) {
    return storage.read(async (database) => {
      const records = await listAlertRecords(database, tripId);
      const events = await listAlertEvents(database, tripId);
      return sortNewestFirst(deriveAlerts({ trip: trips.getTrip(tripId), records, events }));
    });
  }

  function eraseData() {
    recordsByTripId.clear();
    publishAlerts();
  }

  return {
    store,
    listOpenAlerts: (fields = {}) =>
      store.getState().openAlerts.filter((alert) => isMatch(alert, fields)),
    findAlert: (alertId) => store.getState().alerts.find(({ id }) => id === alertId),
    findOpenAlert: (fields) => store.getState().openAlerts.find((alert) => isMatch(alert, fields)),
    listAlerts,
    listRecords,
    saveRecords,
    loadRecentTrips,
    load: loadRecentTrips,
    subscribe: () => [
      alertEvents.store.subscribe(publishAlerts),
      trips.store.subscribe(publishAlerts),
    ],
    eraseData,
  };
}
