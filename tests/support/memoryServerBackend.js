import { randomUUID } from 'node:crypto';

import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';

import { RefusedError } from '../../shared/domain/errors.js';
import { canWrite, isCurrentMember } from './memoryServerRules.js';

const POSITION_PAGE_SIZE = 500;
const KINDS_KEYED_BY_UID = ['member', 'readiness'];

/** One client of the memory server, with the interface of createFirebaseBackend. */
export function createMemoryBackend({ clock, database, functions }) {
  const serverTimeListeners = new Set();
  let uid = null;

  function canRead(tripId) {
    return isCurrentMember(database.getRecord(tripId)?.members.get(uid));
  }

  function readPositions(tripId, cursor = null) {
    if (!canRead(tripId)) throw createDenial();
    return [...database.getRecord(tripId).positions.values()].filter(
      (position) => cursor === null || isAfterCursor(database.getCursor(position), cursor),
    );
  }

  function publishServerTime(sample = { serverTimeMs: clock.now(), maxAgeMs: 0 }) {
    serverTimeListeners.forEach((listener) => listener(sample));
  }

  function sampleDocuments(documents) {
    for (const { receivedAt } of documents) {
      if (receivedAt) publishServerTime({ serverTimeMs: receivedAt, maxAgeMs: Infinity });
    }
    return documents;
  }

  function createPage(positions, cursor) {
    sampleDocuments(positions);
    return { positions, cursor: positions.length ? database.getCursor(positions.at(-1)) : cursor };
  }

  /** Delivers the initial changes and all later ones. A denial ends the subscription. */
  function subscribeToChanges(tripId, { getInitialChanges, onChange, onDenied }) {
    const unsubscribe = database.subscribe((change) => {
      if (change.tripId === tripId) deliverChanges(() => [change]);
    });
    function deliverChanges(getChanges) {
      if (canRead(tripId)) {
        getChanges(database.getRecord(tripId)).forEach(onChange);
      } else {
        unsubscribe();
        onDenied(createDenial());
      }
    }
    deliverChanges(getInitialChanges);
    return unsubscribe;
  }

  function subscribeToTrip(tripId, handlers) {
    const getOwnMember = () => database.getRecord(tripId)?.members.get(uid) ?? null;
    return subscribeToChanges(tripId, {
      getInitialChanges: ({ trip, route, readiness, alertEvents }) => [
        { kind: 'trip', documents: [trip] },
        { kind: 'member', documents: [getOwnMember()] },
        { kind: 'route', documents: route ? [route] : [] },
        { kind: 'readiness', documents: [...readiness.values()] },
        { kind: 'alertEvent', documents: [...alertEvents.values()] },
      ],
      onChange({ kind, documents }) {
        if (kind === 'trip') handlers.onTrip(documents.at(-1));
        if (kind === 'route' && documents.length > 0) handlers.onRoute(documents.at(-1));
        if (kind === 'readiness') handlers.onReadiness(documents);
        if (kind === 'alertEvent') handlers.onAlertEvents(sampleDocuments(documents));
        if (kind === 'member') {
          if (documents.some(({ id }) => id === uid)) handlers.onOwnMember(getOwnMember());
          handlers.onMembers([...database.getRecord(tripId).members.values()]);
        }
      },
      onDenied(error) {
        handlers.onOwnMember(getOwnMember());
        handlers.onError(error);
      },
    });
  }

  function subscribeToPositions(tripId, cursor, { onPositions, onError }) {
    return subscribeToChanges(tripId, {
      getInitialChanges: () => [{ kind: 'position', documents: readPositions(tripId, cursor) }],
      onChange({ kind, documents }) {
        if (kind === 'position') onPositions(createPage(documents, cursor));
      },
      onDenied: onError,
    });
  }

  return {
    subscribeToTrip,
    subscribeToPositions,
    async signIn() {
      uid ??= randomUUID();
      return uid;
    },
    async signOut() {
      uid = null;
    },
    async ping() {},
    async reconnect() {},
    async close() {},
    async callFunction(name, data) {
      if (uid === null) throw new RefusedError('unauthenticated');
      const result = await functions[name](uid, data);
      publishServerTime();
      return { ...result, serverTime: clock.now() };
    },
    async commitWrites(writes) {
      const nowMs = clock.now();
      const isAllowed = (write) =>
        canWrite(write, { record: database.getRecord(write.tripId), uid, nowMs });
      if (!writes.every(isAllowed)) throw createDenial();
      database.applyWrites(
        writes.map((write) =>
          KINDS_KEYED_BY_UID.includes(write.kind) ? { ...write, id: uid } : write,
        ),
      );
      publishServerTime();
    },
    async fetchTripEdits(tripId, { routeRevision }) {
      if (!canRead(tripId)) throw createDenial();
      const { trip, members, route } = database.getRecord(tripId);
      return {
        trip,
        members: [...members.values()],
        route: route && route.revision > routeRevision ? route : null,
      };
    },
    async fetchNewestPositions(tripId, { memberIds, notAfter }) {
      const positions = readPositions(tripId).filter(({ recordedAt }) => recordedAt <= notAfter);
      const positionsByMemberId = groupBy(positions, 'memberId');
      return sampleDocuments(
        memberIds.flatMap((memberId) => maxBy(positionsByMemberId[memberId], 'recordedAt') ?? []),
      );
    },
    async fetchPositionPage(tripId, cursor) {
      const positions = readPositions(tripId, cursor).slice(0, POSITION_PAGE_SIZE);
      return { ...createPage(positions, cursor), hasMore: positions.length === POSITION_PAGE_SIZE };
    },
    fetchEntitlement: async () => database.entitlementsByUid.get(uid) ?? null,
    fetchShareLinks: async () => [],
    getShareUrl: (token) => `https://share.trailkin.test/${token}`,
    subscribeToServerTime(listener) {
      serverTimeListeners.add(listener);
      return () => serverTimeListeners.delete(listener);
    },
  };
}

function createDenial() {
  return new RefusedError('permission-denied');
}

function isAfterCursor({ receivedAtUs, documentId }, cursor) {
  return receivedAtUs === cursor.receivedAtUs
    ? cursor.documentId === null || documentId > cursor.documentId
    : receivedAtUs > cursor.receivedAtUs;
}
