import * as v from 'valibot';

import { MAX_DISPLAY_NAME_LENGTH } from '../../functions/contract/limits.js';
import { profileSchema } from '../../functions/contract/schemas.js';
import { createMemberDocument } from '../../functions/trips/members.js';
import { createReadinessDocument } from '../support/serverDocuments.js';
import {
  actors,
  isAllowed,
  listAllowedActors,
  seedDocument,
  seedTrip,
} from './support/rulesFixture.js';

const { teammate, formerMember, outsider } = actors;

describe('members', () => {
  test('only current members read a teammate’s document', async () => {
    const path = `${await seedTrip()}/members/${teammate.uid}`;

    const allowedActors = await listAllowedActors(({ client }) => client.doc(path).get());

    expect(allowedActors).toEqual(['organizer', 'teammate']);
  });

  test('every signed-in client reads its own document', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors(({ client, uid }) =>
      client.doc(`${tripPath}/members/${uid}`).get(),
    );

    expect(allowedActors).toEqual([
      'organizer',
      'teammate',
      'formerMember',
      'removedMember',
      'outsider',
    ]);
  });

  test('only its owner edits a member document', async () => {
    const path = `${await seedTrip()}/members/${teammate.uid}`;

    const allowedActors = await listAllowedActors(({ client }) =>
      client
        .doc(path)
        .update({ displayName: 'Ben', color: '#0E7490', breakEndsAt: 9000, revision: 2 }),
    );

    expect(allowedActors).toEqual(['teammate']);
  });

  test('a queued edit is accepted after leaving but not after removal', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors(({ client, uid }) =>
      client.doc(`${tripPath}/members/${uid}`).update({ displayName: 'Ben' }),
    );

    expect(allowedActors).toEqual(['organizer', 'teammate', 'formerMember']);
  });

  test('no client gives a teammate the organizer role', async () => {
    const path = `${await seedTrip()}/members/${teammate.uid}`;

    const allowedActors = await listAllowedActors(({ client }) =>
      client.doc(path).update({ role: 'organizer' }),
    );

    expect(allowedActors).toEqual([]);
  });

  test.each(['organizer', 'teammate'])(
    'an outsider cannot create a membership as %s',
    async (role) => {
      const { client, uid, memberId } = outsider;
      const member = createMemberDocument(
        { memberId, displayName: 'Eve', color: '#0E7490' },
        { uid, role, now: 1000 },
      );

      expect(await isAllowed(client.doc(`${await seedTrip()}/members/${uid}`).set(member))).toBe(
        false,
      );
    },
  );

  test('a former member cannot clear leftAt', async () => {
    const path = `${await seedTrip()}/members/${formerMember.uid}`;

    expect(await isAllowed(formerMember.client.doc(path).update({ leftAt: null }))).toBe(false);
  });

  test('no client deletes a member document', async () => {
    const path = `${await seedTrip()}/members/${teammate.uid}`;

    expect(await listAllowedActors(({ client }) => client.doc(path).delete())).toEqual([]);
  });

  test.each([
    ['memberId', actors.organizer.memberId],
    ['uid', outsider.uid],
    ['joinedAt', 1],
    ['leftAt', 1],
    ['isRemoved', true],
    ['revision', 0],
    ['displayName', ''],
    ['color', '#0E7490;'],
    ['breakEndsAt', 'soon'],
  ])('a member cannot write a forbidden %s', async (field, value) => {
    const path = `${await seedTrip()}/members/${teammate.uid}`;

    expect(await isAllowed(teammate.client.doc(path).update({ [field]: value }))).toBe(false);
  });

  test.each(['a', 'ж', '山', 'कि', '🥾'])(
    'the rules and the schema agree on the length of a name made of %s',
    async (text) => {
      const memberRef = teammate.client.doc(`${await seedTrip()}/members/${teammate.uid}`);
      const longestName = text.repeat(MAX_DISPLAY_NAME_LENGTH / text.length);
      const names = [longestName, longestName + text];

      const ruleResults = await Promise.all(
        names.map((displayName) => isAllowed(memberRef.update({ displayName }))),
      );

      expect(ruleResults).toEqual([true, false]);
      expect(names.map((name) => v.is(profileSchema.entries.displayName, name))).toEqual([
        true,
        false,
      ]);
    },
  );

  test.each([
    ['ASCII whitespace', ' \t\n\v\f\r', false],
    ['Unicode spaces', '\u00a0\u2003\u2028\u3000\ufeff', false],
    ['a control character', '\u0001', true],
  ])(
    'the rules and the schema agree on a name made of %s',
    async (_description, displayName, expected) => {
      const memberRef = teammate.client.doc(`${await seedTrip()}/members/${teammate.uid}`);

      expect(await isAllowed(memberRef.update({ displayName }))).toBe(expected);
      expect(v.is(profileSchema.entries.displayName, displayName)).toBe(expected);
    },
  );
});

describe('readiness', () => {
  test('only its owner writes a readiness document', async () => {
    const path = `${await seedTrip()}/readiness/${teammate.uid}`;

    const allowedActors = await listAllowedActors(({ client, memberId }) =>
      client.doc(path).set(createReadinessDocument({ memberId })),
    );

    expect(allowedActors).toEqual(['teammate']);
  });

  test('a removed member or an outsider has no readiness document', async () => {
    const tripPath = await seedTrip();

    const allowedActors = await listAllowedActors(({ client, uid, memberId }) =>
      client.doc(`${tripPath}/readiness/${uid}`).set(createReadinessDocument({ memberId })),
    );

    expect(allowedActors).toEqual(['organizer', 'teammate', 'formerMember']);
  });

  test('no client deletes a readiness document', async () => {
    const readiness = createReadinessDocument({ memberId: teammate.memberId });
    const path = await seedDocument(`${await seedTrip()}/readiness/${teammate.uid}`, readiness);

    expect(await listAllowedActors(({ client }) => client.doc(path).delete())).toEqual([]);
  });

  test.each([
    ['another member’s id', { memberId: actors.organizer.memberId }],
    ['a lower revision', { revision: 0 }],
    ['an unknown item', { 'items.boots': true }],
    ['an item that is not a boolean', { 'items.battery_ok': 1 }],
  ])('readiness with %s is denied', async (_description, changes) => {
    const readiness = createReadinessDocument({ memberId: teammate.memberId });
    const path = await seedDocument(`${await seedTrip()}/readiness/${teammate.uid}`, readiness);

    expect(await isAllowed(teammate.client.doc(path).update(changes))).toBe(false);
  });
});
