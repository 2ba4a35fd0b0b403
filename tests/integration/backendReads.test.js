import { randomUUID } from 'node:crypto';

import times from 'lodash/times.js';

import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { rewindCursor } from '../../shared/domain/positionCursor.js';
import { createClientTrip } from '../support/createBackendClient.js';
import { ROUTE_DOCUMENT } from '../support/serverDocuments.js';
import { waitUntil } from '../support/waitUntil.js';
import { describeBothServers } from './support/describeBothServers.js';

const startedAt = Date.now() - HOUR_MS;

function createTripHandlers() {
  return {
    onTrip: jest.fn(),
    onRoute: jest.fn(),
    onMembers: jest.fn(),
    onOwnMember: jest.fn(),
    onReadiness: jest.fn(),
    onAlertEvents: jest.fn(),
    onError: jest.fn(),
  };
}

function getSortedIds(documents) {
  return documents.map(({ id }) => id).sort();
}

describeBothServers((createBackend) => {
  let tripId, organizer, teammate;

  beforeEach(async () => {
    ({ tripId, organizer, teammate } = await createClientTrip(createBackend, startedAt));
  });

  async function commitPositionBatch(positionCount) {
    const writes = times(positionCount, () => teammate.createPosition({ recordedAt: startedAt }));
    await teammate.commitWrites(...writes);
    return writes;
  }

  test.each([
    [0, expect.objectContaining({ revision: 1 })],
    [1, null],
  ])(
    'fetches the trip, its members and only a route above revision %d',
    async (routeRevision, route) => {
      await organizer.commitWrites({ kind: 'route', tripId, data: ROUTE_DOCUMENT });

      const edits = await teammate.backend.fetchTripEdits(tripId, { routeRevision });

      expect(edits).toMatchObject({ trip: { state: 'active' }, members: { length: 2 }, route });
    },
  );

  test('pages through a batch that shares one receivedAt without a gap or a repeat', async () => {
    const batches = await Promise.all(times(6, () => commitPositionBatch(90)));

    const firstPage = await organizer.backend.fetchPositionPage(tripId, null);
    const lastPage = await organizer.backend.fetchPositionPage(tripId, firstPage.cursor);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(getSortedIds([...firstPage.positions, ...lastPage.positions])).toEqual(
      getSortedIds(batches.flat()),
    );
  });

  test('reads the last minute again from a rewound cursor', async () => {
    const writes = await commitPositionBatch(2);
    const { cursor } = await organizer.backend.fetchPositionPage(tripId, null);

    const { positions } = await organizer.backend.fetchPositionPage(tripId, rewindCursor(cursor));

    expect(getSortedIds(positions)).toEqual(getSortedIds(writes));
  });

  test('fetches the newest position that is not dated in the future', async () => {
    const recordedTimes = [startedAt, startedAt + 1000, startedAt + DAY_MS];
    await teammate.commitWrites(
      ...recordedTimes.map((recordedAt) => teammate.createPosition({ recordedAt })),
    );

    const positions = await organizer.backend.fetchNewestPositions(tripId, {
      memberIds: [organizer.memberId, teammate.memberId],
      notAfter: Date.now(),
    });

    expect(positions).toMatchObject([{ recordedAt: startedAt + 1000 }]);
  });

  test('a position listener delivers only what follows its cursor', async () => {
    await commitPositionBatch(2);
    const { cursor } = await organizer.backend.fetchPositionPage(tripId, null);
    const missedWrites = await commitPositionBatch(2);
    const received = [];

    organizer.backend.subscribeToPositions(tripId, cursor, {
      onPositions: ({ positions }) => received.push(...positions),
      onError: jest.fn(),
    });
    const liveWrites = await commitPositionBatch(2);

    const expectedIds = getSortedIds([...missedWrites, ...liveWrites]);
    await waitUntil(() => expect(getSortedIds(received)).toEqual(expectedIds));
  });

  test('a trip listener delivers an SOS with its id and receivedAt', async () => {
    const handlers = createTripHandlers();
    organizer.backend.subscribeToTrip(tripId, handlers);
    const sos = teammate.createSos();

    await teammate.commitWrites(sos);

    const expected = { ...sos.data, id: sos.id, receivedAt: expect.any(Number) };
    await waitUntil(() => expect(handlers.onAlertEvents).toHaveBeenCalledWith([expected]));
  });

  test('a removed member receives their own document before the denial', async () => {
    const handlers = createTripHandlers();
    await organizer.backend.callFunction('removeMember', { tripId, memberId: teammate.memberId });

    teammate.backend.subscribeToTrip(tripId, handlers);

    await waitUntil(() => expect(handlers.onError).toHaveBeenCalledTimes(1));
    expect(handlers.onOwnMember).toHaveBeenCalledWith(expect.objectContaining({ isRemoved: true }));
  });

  test('a listener to an unknown trip ends with a refusal', async () => {
    const handlers = createTripHandlers();

    teammate.backend.subscribeToTrip(randomUUID(), handlers);

    await waitUntil(() =>
      expect(handlers.onError.mock.calls).toMatchObject([[{ reason: 'permission-denied' }]]),
    );
  });
});
