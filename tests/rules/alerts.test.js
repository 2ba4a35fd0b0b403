import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../functions/contract/time.js';
import { createSosDocument } from '../support/serverDocuments.js';
import {
  actors,
  getAuthorFields,
  isAllowed,
  LEFT_AT,
  listAllowedActors,
  seedTrip,
} from './support/rulesFixture.js';

const { organizer, teammate, formerMember } = actors;

/** Resolves to the event's id. */
async function writeEvent(actor, tripPath, event, eventId = randomUUID()) {
  await actor.client
    .doc(`${tripPath}/alerts/${eventId}`)
    .set({ ...getAuthorFields(actor), ...event });
  return eventId;
}

function createCancellation(sosId) {
  return { kind: 'cancellation', createdAt: LEFT_AT + 1, sosId };
}

function createAcknowledgement(overrides) {
  return {
    kind: 'acknowledgement',
    createdAt: LEFT_AT + 1,
    alertType: 'sos',
    alertMemberId: teammate.memberId,
    alertRaisedAt: 2000,
    sosId: null,
    ...overrides,
  };
}

describe('SOS', () => {
  test('only current members read it', async () => {
    const tripPath = await seedTrip();
    const sosId = await writeEvent(teammate, tripPath, createSosDocument());

    const allowedActors = await listAllowedActors(({ client }) =>
      client.doc(`${tripPath}/alerts/${sosId}`).get(),
    );

    expect(allowedActors).toEqual(['organizer', 'teammate']);
  });

  test('only current members raise one', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors((actor) =>
      writeEvent(actor, tripPath, createSosDocument({ createdAt: LEFT_AT + 1 })),
    );

    expect(allowedActors).toEqual(['organizer', 'teammate']);
  });

  test('a former member delivers one that was raised before leaving', async () => {
    const sos = createSosDocument({ createdAt: LEFT_AT });

    expect(await isAllowed(writeEvent(formerMember, await seedTrip(), sos))).toBe(true);
  });

  test('only a member raises one with that member’s id', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors((actor) =>
      writeEvent(actor, tripPath, createSosDocument({ memberId: teammate.memberId })),
    );

    expect(allowedActors).toEqual(['teammate']);
  });

  test('only its sender sends it again', async () => {
    const tripPath = await seedTrip();
    const sos = createSosDocument({ memberId: teammate.memberId });
    const sosId = await writeEvent(teammate, tripPath, sos);

    const allowedActors = await listAllowedActors((actor) =>
      writeEvent(actor, tripPath, sos, sosId),
    );

    expect(allowedActors).toEqual(['teammate']);
  });

  test('no client changes it', async () => {
    const tripPath = await seedTrip();
    const sosId = await writeEvent(teammate, tripPath, createSosDocument({ lat: 46 }));

    const allowedActors = await listAllowedActors((actor) =>
      writeEvent(actor, tripPath, createSosDocument({ lat: 47 }), sosId),
    );

    expect(allowedActors).toEqual([]);
  });

  test('no client deletes it', async () => {
    const tripPath = await seedTrip();
    const sosId = await writeEvent(teammate, tripPath, createSosDocument());

    const allowedActors = await listAllowedActors(({ client }) =>
      client.doc(`${tripPath}/alerts/${sosId}`).delete(),
    );

    expect(allowedActors).toEqual([]);
  });

  test.each([
    { state: 'draft', startedAt: null },
    { state: 'ended', endedAt: 1500 },
  ])('it is accepted in state $state', async (tripFields) => {
    const tripPath = await seedTrip(tripFields);

    expect(
      await isAllowed(writeEvent(teammate, tripPath, createSosDocument({ createdAt: 2000 }))),
    ).toBe(true);
  });

  test.each([
    ['no fix', { lat: null, lon: null, accuracyM: null, fixRecordedAt: null }],
    ['a clock that is a day ahead', { createdAt: Date.now() + DAY_MS }],
    ['a clock that was reset to 1970', { createdAt: 0 }],
  ])('it is accepted with %s', async (_description, overrides) => {
    expect(
      await isAllowed(writeEvent(teammate, await seedTrip(), createSosDocument(overrides))),
    ).toBe(true);
  });

  test.each([
    ['kind', 'no_movement'],
    ['lat', null],
    ['lon', 181],
    ['message', 'Help'],
    ['receivedAt', new Date(0)],
  ])('it is denied with %s %p', async (field, value) => {
    const sos = createSosDocument({ [field]: value });

    expect(await isAllowed(writeEvent(teammate, await seedTrip(), sos))).toBe(false);
  });
});

describe('cancellation', () => {
  test.each(['teammate', 'formerMember'])(
    'only the %s who raised an SOS cancels it',
    async (senderName) => {
      const tripPath = await seedTrip();
      const sosId = await writeEvent(actors[senderName], tripPath, createSosDocument());

      const allowedActors = await listAllowedActors((actor) =>
        writeEvent(actor, tripPath, createCancellation(sosId)),
      );

      expect(allowedActors).toEqual([senderName]);
    },
  );

  test('it may arrive before its SOS', async () => {
    expect(
      await isAllowed(writeEvent(teammate, await seedTrip(), createCancellation(randomUUID()))),
    ).toBe(true);
  });
});

describe('acknowledgement', () => {
  test('only current members other than the sender acknowledge an SOS', async () => {
    const tripPath = await seedTrip();
    const sosId = await writeEvent(teammate, tripPath, createSosDocument());

    const allowedActors = await listAllowedActors((actor) =>
      writeEvent(actor, tripPath, createAcknowledgement({ sosId })),
    );

    expect(allowedActors).toEqual(['organizer']);
  });

  test('the sender cannot acknowledge an SOS by attributing it to another member', async () => {
    const tripPath = await seedTrip();
    const sosId = await writeEvent(teammate, tripPath, createSosDocument());
    const acknowledgement = createAcknowledgement({ sosId, alertMemberId: organizer.memberId });

    expect(await isAllowed(writeEvent(teammate, tripPath, acknowledgement))).toBe(false);
  });

  test('it may arrive before its SOS', async () => {
    const acknowledgement = createAcknowledgement({ sosId: randomUUID() });

    expect(await isAllowed(writeEvent(organizer, await seedTrip(), acknowledgement))).toBe(true);
  });

  test.each([
    ['no_movement', true],
    ['route_deviation', true],
    ['lost_contact', true],
    ['low_battery', false],
  ])('alertType %s without an SOS is accepted: %s', async (alertType, expected) => {
    const acknowledgement = createAcknowledgement({ alertType });

    expect(await isAllowed(writeEvent(teammate, await seedTrip(), acknowledgement))).toBe(expected);
  });
});
