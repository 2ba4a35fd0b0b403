import { deleteField } from 'firebase/firestore';

import {
  MAX_EMERGENCY_NOTE_LENGTH,
  MAX_POLYLINE_LENGTH,
  MAX_ROUTE_LABEL_LENGTH,
  MAX_ROUTE_SEGMENT_COUNT,
  MAX_ROUTE_WAYPOINT_COUNT,
  MAX_TRIP_NAME_LENGTH,
  THRESHOLDS,
} from '../../functions/contract/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { ROUTE_DOCUMENT, TRIP_SETTINGS } from '../support/serverDocuments.js';
import {
  actors,
  isAllowed,
  listAllowedActors,
  seedDocument,
  seedTrip,
} from './support/rulesFixture.js';

const { organizer } = actors;
const DRAFT = { state: 'draft', startedAt: null, endedAt: null };
const ACTIVE = { state: 'active', startedAt: 1000, endedAt: null };
const ENDED = { state: 'ended', startedAt: 1000, endedAt: 9000 };

describe('trips', () => {
  test('only current members read a trip', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors(({ client }) => client.doc(tripPath).get());

    expect(allowedActors).toEqual(['organizer', 'teammate']);
  });

  test.each(['routes', 'members', 'readiness', 'positions', 'alerts'])(
    'only current members list its %s',
    async (collectionId) => {
      const path = `${await seedTrip()}/${collectionId}`;

      const allowedActors = await listAllowedActors(({ client }) => client.collection(path).get());

      expect(allowedActors).toEqual(['organizer', 'teammate']);
    },
  );

  test.each(['trips', 'routes', 'members', 'readiness', 'positions', 'alerts'])(
    'no client queries %s across trips',
    async (collectionId) => {
      const allowedActors = await listAllowedActors(({ client }) =>
        client.collectionGroup(collectionId).get(),
      );

      expect(allowedActors).toEqual([]);
    },
  );

  test('only the organizer edits a trip', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors(({ client }) =>
      client.doc(tripPath).update({ name: 'Ridge', revision: 2 }),
    );

    expect(allowedActors).toEqual(['organizer']);
  });

  test('no client creates a trip', async () => {
    const allowedActors = await listAllowedActors(({ client, memberId }) =>
      client.collection('trips').add({ ...TRIP_SETTINGS, ...DRAFT, organizerId: memberId }),
    );

    expect(allowedActors).toEqual([]);
  });

  test('no client deletes a trip', async () => {
    const tripPath = await seedTrip();

    expect(await listAllowedActors(({ client }) => client.doc(tripPath).delete())).toEqual([]);
  });

  test.each([
    ['the same revision again', { revision: 1 }],
    ['a group break', { groupBreak: { startedAt: 1, endsAt: 2, lat: 46.5, lon: 8 } }],
    ['the longest name in Japanese', { name: '山'.repeat(MAX_TRIP_NAME_LENGTH) }],
    ['the longest note in Cyrillic', { emergencyNote: 'ж'.repeat(MAX_EMERGENCY_NOTE_LENGTH) }],
    [
      'an end from a clock that is 1 minute ahead',
      { state: 'ended', endedAt: Date.now() + MINUTE_MS },
    ],
  ])('the organizer may write %s', async (_description, changes) => {
    const tripPath = await seedTrip();

    expect(await isAllowed(organizer.client.doc(tripPath).update(changes))).toBe(true);
  });

  test.each([
    ['joinCode', { joinCode: 'AAAAAA' }],
    ['organizerId', { organizerId: actors.teammate.memberId }],
    ['sharedUntil', { sharedUntil: 1 }],
    ['an unknown field', { isPaid: true }],
    ['the removal of a field', { groupBreak: deleteField() }],
    ['a lower revision', { revision: 0 }],
    ['a blank name', { name: '  ' }],
    ['a name over the limit', { name: 'a'.repeat(MAX_TRIP_NAME_LENGTH + 1) }],
    ['a note over the limit', { emergencyNote: 'a'.repeat(MAX_EMERGENCY_NOTE_LENGTH + 1) }],
    ['a fractional threshold', { deviationM: 150.5 }],
    ['a group break without coordinates', { groupBreak: { startedAt: 1, endsAt: 2 } }],
    ['a second startedAt', { startedAt: 1001 }],
    ['an end in the future', { state: 'ended', endedAt: Date.now() + HOUR_MS }],
    ['state ended without endedAt', { state: 'ended' }],
  ])('the organizer may not write %s', async (_description, changes) => {
    const tripPath = await seedTrip();

    expect(await isAllowed(organizer.client.doc(tripPath).update(changes))).toBe(false);
  });

  test.each(Object.entries(THRESHOLDS))(
    '%s has the range of the contract',
    async (field, { min, max }) => {
      const tripRef = organizer.client.doc(await seedTrip());

      const results = await Promise.all(
        [min - 1, min, max, max + 1].map((value) => isAllowed(tripRef.update({ [field]: value }))),
      );

      expect(results).toEqual([false, true, true, false]);
    },
  );

  test.each([
    { from: DRAFT, to: ACTIVE, expected: true },
    { from: DRAFT, to: ENDED, expected: true },
    { from: ACTIVE, to: ENDED, expected: true },
    { from: ENDED, to: ENDED, expected: true },
    { from: ACTIVE, to: DRAFT, expected: false },
    { from: ENDED, to: ACTIVE, expected: false },
  ])(
    'a change from $from.state to $to.state is allowed: $expected',
    async ({ from, to, expected }) => {
      const tripPath = await seedTrip(from);

      expect(await isAllowed(organizer.client.doc(tripPath).update(to))).toBe(expected);
    },
  );
});

describe('routes', () => {
  async function createRoutePath() {
    const tripPath = await seedTrip();
    return `${tripPath}/routes/${tripPath.split('/')[1]}`;
  }

  test('only the organizer writes the route', async () => {
    const path = await createRoutePath();

    const allowedActors = await listAllowedActors(({ client }) =>
      client.doc(path).set(ROUTE_DOCUMENT),
    );

    expect(allowedActors).toEqual(['organizer']);
  });

  test('no client deletes the route', async () => {
    const path = await seedDocument(await createRoutePath(), ROUTE_DOCUMENT);

    expect(await listAllowedActors(({ client }) => client.doc(path).delete())).toEqual([]);
  });

  test('a trip has no second route document', async () => {
    const path = `${await seedTrip()}/routes/second`;

    expect(await isAllowed(organizer.client.doc(path).set(ROUTE_DOCUMENT))).toBe(false);
  });

  test('a route at every limit fits in one document', async () => {
    const name = '山'.repeat(MAX_ROUTE_LABEL_LENGTH);
    const route = {
      ...ROUTE_DOCUMENT,
      name,
      polyline: 'A'.repeat(MAX_POLYLINE_LENGTH),
      segmentStartIndexes: Array(MAX_ROUTE_SEGMENT_COUNT).fill(0),
      waypoints: Array(MAX_ROUTE_WAYPOINT_COUNT).fill({ name, lat: 46.5, lon: 8.5 }),
    };

    expect(await isAllowed(organizer.client.doc(await createRoutePath()).set(route))).toBe(true);
  });

  test.each([
    ['a lower revision', { revision: 0 }],
    ['an unknown field', { points: [] }],
    ['a negative length', { lengthM: -1 }],
    ['a polyline over the limit', { polyline: 'A'.repeat(MAX_POLYLINE_LENGTH + 1) }],
    ['too many waypoints', { waypoints: Array(MAX_ROUTE_WAYPOINT_COUNT + 1).fill({}) }],
  ])('a route with %s is denied', async (_description, changes) => {
    const path = await seedDocument(await createRoutePath(), ROUTE_DOCUMENT);

    expect(await isAllowed(organizer.client.doc(path).update(changes))).toBe(false);
  });
});
