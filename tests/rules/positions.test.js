import { randomUUID } from 'node:crypto';

import { MAX_BATCH_SIZE } from '../../functions/contract/limits.js';
import { DAY_MS } from '../../functions/contract/time.js';
import { createPositionDocument } from '../support/serverDocuments.js';
import {
  actors,
  getAuthorFields,
  isAllowed,
  LEFT_AT,
  listAllowedActors,
  seedTrip,
} from './support/rulesFixture.js';

const { teammate, formerMember } = actors;

function createPositionPath(tripPath) {
  return `${tripPath}/positions/${randomUUID()}`;
}

function writePosition(actor, path, overrides) {
  return actor.client
    .doc(path)
    .set(createPositionDocument({ ...getAuthorFields(actor), ...overrides }));
}

test('only current members read a position', async () => {
  const path = createPositionPath(await seedTrip());
  await writePosition(teammate, path);

  const allowedActors = await listAllowedActors(({ client }) => client.doc(path).get());

  expect(allowedActors).toEqual(['organizer', 'teammate']);
});

test('members write positions recorded up to their leftAt, unless they were removed', async () => {
  const tripPath = await seedTrip();

  const allowedActors = await listAllowedActors((actor) =>
    writePosition(actor, createPositionPath(tripPath), { recordedAt: LEFT_AT }),
  );

  expect(allowedActors).toEqual(['organizer', 'teammate', 'formerMember']);
});

test('a position recorded after leftAt is denied', async () => {
  const path = createPositionPath(await seedTrip());

  expect(await isAllowed(writePosition(formerMember, path, { recordedAt: LEFT_AT + 1 }))).toBe(
    false,
  );
});

test('only a member writes positions with that member’s id', async () => {
  const tripPath = await seedTrip();

  const allowedActors = await listAllowedActors((actor) =>
    writePosition(actor, createPositionPath(tripPath), { memberId: teammate.memberId }),
  );

  expect(allowedActors).toEqual(['teammate']);
});

test('only its owner sends a stored position again', async () => {
  const path = createPositionPath(await seedTrip());
  await writePosition(teammate, path);

  const allowedActors = await listAllowedActors((actor) =>
    writePosition(actor, path, { memberId: teammate.memberId }),
  );

  expect(allowedActors).toEqual(['teammate']);
});

test('no client changes a stored position', async () => {
  const path = createPositionPath(await seedTrip());
  await writePosition(teammate, path, { lat: 46 });

  expect(await listAllowedActors((actor) => writePosition(actor, path, { lat: 47 }))).toEqual([]);
});

test('no client deletes a position', async () => {
  const path = createPositionPath(await seedTrip());
  await writePosition(teammate, path);

  expect(await listAllowedActors(({ client }) => client.doc(path).delete())).toEqual([]);
});

test('a draft accepts no position', async () => {
  const path = createPositionPath(await seedTrip({ state: 'draft', startedAt: null }));

  expect(await isAllowed(writePosition(teammate, path))).toBe(false);
});

test.each([
  [9000, true],
  [9001, false],
])('a trip that ended at 9000 accepts recordedAt %i: %s', async (recordedAt, expected) => {
  const path = createPositionPath(await seedTrip({ state: 'ended', endedAt: 9000 }));

  expect(await isAllowed(writePosition(teammate, path, { recordedAt }))).toBe(expected);
});

test('a full batch stays within the rules’ limit on document reads', async () => {
  const tripPath = await seedTrip();
  const batch = teammate.client.batch();
  for (let index = 0; index < MAX_BATCH_SIZE; index++) {
    batch.set(
      teammate.client.doc(createPositionPath(tripPath)),
      createPositionDocument(getAuthorFields(teammate)),
    );
  }

  expect(await isAllowed(batch.commit())).toBe(true);
});

test.each([
  ['no battery or health data', { battery: null, heartRate: null, steps: null }],
  ['coordinates at the ends of their ranges', { lat: -90, lon: 180 }],
  ['a time from a clock that is a day ahead', { recordedAt: Date.now() + DAY_MS }],
])('a position with %s is accepted', async (_description, overrides) => {
  const path = createPositionPath(await seedTrip());

  expect(await isAllowed(writePosition(teammate, path, overrides))).toBe(true);
});

test.each([
  ['lat', 90.1],
  ['lat', NaN],
  ['lon', '8'],
  ['accuracyM', -1],
  ['battery', 80],
  ['recordedAt', 1.5],
  ['heartRate', 0],
  ['steps', -1],
  ['receivedAt', new Date(0)],
  ['path', 'nearby'],
])('a position with %s %p is denied', async (field, value) => {
  const path = createPositionPath(await seedTrip());

  expect(await isAllowed(writePosition(teammate, path, { [field]: value }))).toBe(false);
});

test('a position whose id is not a uuid is denied', async () => {
  expect(await isAllowed(writePosition(teammate, `${await seedTrip()}/positions/1`))).toBe(false);
});
