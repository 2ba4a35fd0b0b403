import { randomUUID } from 'node:crypto';

import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import {
  createPositionDocument,
  createReadinessDocument,
  createSosDocument,
} from '../../../tests/support/serverDocuments.js';
import { findMember } from '../../domain/trip.js';

let ana, ben, clock, server, tripId;

beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    server,
    tripId,
  } = await createGroup());
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

/** Stores `documents` as Ben's in one commit, as if the rules had let them through. */
async function injectDocuments(kind, documents) {
  const { uid } = ben.services.connection.store.getState();
  server.injectWrites(
    documents.map((document) => ({
      kind,
      tripId,
      id: ['member', 'readiness'].includes(kind) ? uid : randomUUID(),
      data: { memberId: ben.memberId, ...document },
    })),
  );
  await flushPromises();
}

test.each([
  { lat: NaN },
  { lat: 91 },
  { lon: '8' },
  { accuracyM: -1 },
  { accuracyM: Infinity },
  { battery: 50 },
  { recordedAt: null },
  { memberId: '__proto__' },
])('a position with %p is skipped and the rest of its batch is stored', async (fields) => {
  const validPosition = createPositionDocument({ recordedAt: clock.now() });

  await injectDocuments('position', [validPosition, { ...validPosition, ...fields }]);

  expect(await ana.listStoredPositions()).toHaveLength(1);
});

test.each([{ kind: 'unknown' }, { createdAt: 'now' }, { lat: 200 }, { kind: 'cancellation' }])(
  'an alert event with %p is skipped and an SOS in its batch is raised',
  async (fields) => {
    const validSos = createSosDocument({ createdAt: clock.now() });

    await injectDocuments('alertEvent', [validSos, { ...validSos, ...fields }]);

    expect(ana.getAlerts()).toMatchObject([{ type: 'sos', state: 'active', lat: validSos.lat }]);
  },
);

test.each([{ displayName: '' }, { displayName: 7 }, { color: 'url(x)' }, { breakEndsAt: 'soon' }])(
  'a member whose document has %p stays in the trip as last known',
  async (fields) => {
    const expected = findMember(ana.services.trips.getTrip(tripId), ben.memberId);

    await injectDocuments('member', [{ ...fields, revision: 9 }]);

    expect(findMember(ana.services.trips.getTrip(tripId), ben.memberId)).toEqual(expected);
  },
);

test('malformed readiness leaves the last valid one in place', async () => {
  const expected = ana.services.trips.getTrip(tripId).readinessByMemberId;

  await injectDocuments('readiness', [createReadinessDocument({ items: null, revision: 9 })]);

  expect(ana.services.trips.getTrip(tripId).readinessByMemberId).toEqual(expected);
});

test.each([{ state: 'paused' }, { lostContactMin: 0 }, { name: null }, { state: 'ended' }])(
  'a trip document with %p is skipped',
  async (fields) => {
    const expected = ben.services.trips.getTrip(tripId);

    await injectDocuments('trip', [{ ...fields, revision: 9 }]);

    expect(ben.services.trips.getTrip(tripId)).toEqual(expected);
  },
);

test.each([
  { polyline: '???' },
  { polyline: 'BF' },
  { segmentStartIndexes: [0, 99_999] },
  { waypoints: [null] },
])('a route with %p leaves the last valid route in place', async (fields) => {
  const expected = await ben.services.routes.loadRoute(tripId);

  await injectDocuments('route', [{ ...server.getRoute(tripId), ...fields, revision: 9 }]);

  expect(await ben.services.routes.loadRoute(tripId)).toEqual(expected);
});

test('a malformed route does not stop positions after a reconnect', async () => {
  await injectDocuments('route', [{ ...server.getRoute(tripId), polyline: '???', revision: 9 }]);
  await ben.setIsOnline(false);
  await ana.reportFix();

  await ben.setIsOnline(true);

  expect(ben.getNewestPosition(ana)).toMatchObject({ recordedAt: clock.now() });
});
