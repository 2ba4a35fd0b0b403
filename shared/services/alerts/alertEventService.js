import isEqual from 'lodash/isEqual.js';
import unionBy from 'lodash/unionBy.js';
import { createStore } from 'zustand/vanilla';

import { alertEventSchema } from '../../../functions/contract/schemas.js';
import { listAlertEvents, saveAlertEvents } from '../../data/alertEventRepository.js';
import { createAlertEventRow } from '../../data/outboxRows.js';
import { addEnvelope, parseDocuments } from '../../domain/documents.js';

const eventDocumentSchema = addEnvelope(alertEventSchema);

/** Holds the SOS, cancellation and acknowledgement documents, own and received. */
export function createAlertEventService({ storage, outbox, trips, settings, clock, random }) {
  const store = createStore(() => ({ eventsByTripId: {} }));

  function listEvents(tripId) {
    return store.getState().eventsByTripId[tripId] ?? [];
  }

  function findEvent({ tripId, id }) {
    return listEvents(tripId).find((event) => event.id === id);
  }

  function setEvents(tripId, events) {
    store.setState(({ eventsByTripId }) => ({
      eventsByTripId: { ...eventsByTripId, [tripId]: events },
    }));
  }

  async function loadEvents(tripId) {
    const storedEvents = await storage.read((database) => listAlertEvents(database, tripId));
    setEvents(tripId, unionBy(listEvents(tripId), storedEvents, 'id'));
  }

  async function saveEvents(tripId, events, rows = []) {
    const changedEvents = events.filter((event) => !isEqual(event, findEvent(event)));
    if (changedEvents.length === 0 || !trips.getTrip(tripId)) return;
    setEvents(tripId, unionBy(changedEvents, listEvents(tripId), 'id'));
    await outbox.enqueue({
      rows,
      saveRecords: (database) => saveAlertEvents(database, changedEvents),
    });
  }

  async function addOwnEvent(tripId, { id = random.createUuid(), ...fields }) {
    const event = {
      ...fields,
      id,
      tripId,
      memberId: settings.getMemberId(),
      createdAt: clock.now(),
      receivedAt: null,
      arrivedAt: null,
      sentAtByPath: {},
    };
    await saveEvents(tripId, [event], [createAlertEventRow(event)]);
    return id;
  }

  /** Does nothing if this member has already acknowledged `alert`. */
  async function addAcknowledgement(alert) {
    const ownMemberId = settings.getMemberId();
    if (alert.acknowledgements.some(({ memberId }) => memberId === ownMemberId)) return;
    await addOwnEvent(alert.tripId, {
      kind: 'acknowledgement',
      alertType: alert.type,
      alertMemberId: alert.memberId,
      alertRaisedAt: alert.raisedAt,
      sosId: alert.type === 'sos' ? alert.id : null,
    });
  }

  /** The first copy of an event stands. A later one only tells of another delivery. */
  function mergeReceivedEvent(tripId, { receivedAt = null, ...document }) {
    const arrivedAt = Math.min(receivedAt ?? Infinity, clock.now());
    const knownEvent = findEvent({ tripId, id: document.id });
    if (!knownEvent) {
      const createdAt = Math.min(document.createdAt, arrivedAt);
      return { ...document, tripId, createdAt, receivedAt, arrivedAt, sentAtByPath: {} };
    }
    const isKnownDelivery = receivedAt !== null && receivedAt <= (knownEvent.receivedAt ?? 0);
    if (isKnownDelivery || knownEvent.kind !== 'sos') return knownEvent;
    return { ...knownEvent, receivedAt: receivedAt ?? knownEvent.receivedAt, arrivedAt };
  }

  async function receiveEvents(tripId, rawDocuments) {
    const documents = parseDocuments(eventDocumentSchema, rawDocuments);
    await saveEvents(
      tripId,
      documents.map((document) => mergeReceivedEvent(tripId, document)),
    );
  }

  async function markSent({ tripId, id }, path) {
    const event = findEvent({ tripId, id });
    if (event?.kind !== 'sos') return;
    const now = clock.now();
    const sentAtByPath = { [path]: now, ...event.sentAtByPath };
    // Online, the server's snapshot of the event gives the exact time of each delivery.
    const arrivedAt = path === 'nearby' ? now : (event.arrivedAt ?? now);
    await saveEvents(tripId, [{ ...event, sentAtByPath, arrivedAt }]);
  }

  return {
    store,
    listEvents,
    findEvent,
    loadEvents,
    addOwnEvent,
    addAcknowledgement,
    receiveEvents,
    markSent,
    eraseData: () => store.setState({ eventsByTripId: {} }),
  };
}
