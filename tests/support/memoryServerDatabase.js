import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

/**
 * The memory server's documents, with no access checks. A record holds one trip and its
 * subcollections. Listeners get `{ tripId, kind, documents }` synchronously after each change.
 */
export function createMemoryDatabase({ clock }) {
  const recordsByTripId = new Map();
  const receivedAtUsByPosition = new WeakMap();
  const listeners = new Set();
  let lastCommitUs = 0;

  function notifyListeners(tripId, kind, documents) {
    for (const listener of [...listeners]) {
      if (listeners.has(listener)) listener({ tripId, kind, documents });
    }
  }

  function createRecord(tripId, trip) {
    recordsByTripId.set(tripId, {
      trip: { ...trip, id: tripId },
      route: null,
      members: new Map(),
      readiness: new Map(),
      positions: new Map(),
      alertEvents: new Map(),
    });
  }

  function storeDocument({ kind, tripId, id, data }) {
    const record = recordsByTripId.get(tripId);
    const receivedAt = Math.floor(lastCommitUs / 1000);
    switch (kind) {
      case 'trip':
        record.trip = { ...record.trip, ...data };
        return record.trip;
      case 'route':
        record.route = { ...data, id: tripId };
        return record.route;
      case 'member':
        return setDocument(record.members, { ...record.members.get(id), ...data, id });
      case 'readiness':
        return setDocument(record.readiness, { ...data, id });
      case 'alertEvent':
        return setDocument(record.alertEvents, { ...data, id, receivedAt });
      case 'position': {
        // Reinserting keeps the map in cursor order when a retry moves receivedAt.
        record.positions.delete(id);
        const position = setDocument(record.positions, { ...data, id, receivedAt });
        receivedAtUsByPosition.set(position, lastCommitUs);
        return position;
      }
      default:
        throw new Error(`Unknown write kind "${kind}"`);
    }
  }

  /** For the kinds `member` and `readiness`, `id` is the uid. */
  function applyWrites(writes) {
    lastCommitUs = Math.max(lastCommitUs + 1, clock.now() * 1000);
    const groups = groupBy(sortBy(writes, 'id'), ({ tripId, kind }) => `${tripId}/${kind}`);
    const changes = Object.values(groups).map((group) => [group[0], group.map(storeDocument)]);
    for (const [{ tripId, kind }, documents] of changes) notifyListeners(tripId, kind, documents);
  }

  function deleteMember(tripId, uid) {
    const { members, readiness, positions, alertEvents } = recordsByTripId.get(tripId);
    const member = members.get(uid);
    for (const collection of [members, readiness, positions, alertEvents]) {
      for (const { id, memberId } of collection.values()) {
        if (memberId === member.memberId) collection.delete(id);
      }
    }
    notifyListeners(tripId, 'member', [member]);
  }

  return {
    entitlementsByUid: new Map(),
    createRecord,
    applyWrites,
    deleteMember,
    getRecord: (tripId) => recordsByTripId.get(tripId),
    listRecords: () => [...recordsByTripId.values()],
    updateTrip: (tripId, data) => applyWrites([{ kind: 'trip', tripId, data }]),
    updateMember: (tripId, uid, data) => applyWrites([{ kind: 'member', tripId, id: uid, data }]),
    getCursor: (position) => ({
      receivedAtUs: receivedAtUsByPosition.get(position),
      documentId: position.id,
    }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function setDocument(collection, document) {
  collection.set(document.id, document);
  return document;
}
