import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { MAX_MEMBER_COUNT } from '../../functions/contract/limits.js';
import { memberSchema, tripSchema } from '../../functions/contract/schemas.js';
import { createTrip } from '../../functions/trips/createTrip.js';
import { ROUTE_DOCUMENT, TRIP_SETTINGS } from '../support/serverDocuments.js';
import { createCaller, getRefusal, readDocument, setUpTrip } from './support/callers.js';

describe('createTrip', () => {
  test('creates a draft in the shape of the contract', async () => {
    const caller = createCaller();
    const tripId = randomUUID();

    const { joinCode } = await caller.createTrip({ tripId });

    const trip = v.parse(tripSchema, await readDocument(`trips/${tripId}`));
    expect(trip).toMatchObject({ state: 'draft', joinCode, organizerId: caller.memberId });
  });

  test('makes the caller the organizer', async () => {
    const caller = createCaller();
    const tripId = randomUUID();

    await caller.createTrip({ tripId });

    const member = v.parse(
      memberSchema,
      await readDocument(`trips/${tripId}/members/${caller.uid}`),
    );
    expect(member.role).toBe('organizer');
  });

  test('a retry does not reset the trip', async () => {
    const { organizer, tripId, joinCode } = await setUpTrip({ state: 'active' });

    await organizer.createTrip({ tripId, joinCode });

    expect(await readDocument(`trips/${tripId}`)).toMatchObject({ state: 'active', joinCode });
  });

  test('refuses another caller’s tripId', async () => {
    const { teammate, tripId } = await setUpTrip();

    expect(await getRefusal(teammate.createTrip({ tripId }))).toBe('trip_id_taken');
  });

  test('assigns another code when the proposed one is taken', async () => {
    const { joinCode } = await setUpTrip();

    const result = await createCaller().createTrip({ joinCode });

    expect(result.joinCode).not.toBe(joinCode);
  });

  test('reuses the code of an ended trip', async () => {
    const { joinCode } = await setUpTrip({ state: 'ended' });

    const result = await createCaller().createTrip({ joinCode });

    expect(result.joinCode).toBe(joinCode);
  });

  test('names the invalid field of a request', async () => {
    const call = createCaller().createTrip({ settings: { ...TRIP_SETTINGS, deviationM: 49 } });

    await expect(call).rejects.toThrow('The value of "settings.deviationM" is invalid');
  });

  test('refuses a tripId that is a document path', async () => {
    const call = createCaller().createTrip({ tripId: `${randomUUID()}/members/${randomUUID()}` });

    expect(await getRefusal(call)).toBe('invalid_request');
  });

  test('refuses a signed-out caller', async () => {
    await expect(createTrip.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('joinTrip', () => {
  async function addMembers(tripRef, memberCount) {
    const uids = Array.from({ length: memberCount }, () => randomUUID());
    await Promise.all(
      uids.map((uid) => tripRef.collection('members').doc(uid).set({ uid, leftAt: null })),
    );
  }

  test('adds the caller as a teammate', async () => {
    const { joinCode } = await setUpTrip();
    const caller = createCaller({ displayName: 'Chloe' });

    const { members } = await caller.joinTrip(joinCode);

    expect(members.find(({ id }) => id === caller.uid)).toMatchObject({
      displayName: 'Chloe',
      role: 'teammate',
    });
  });

  test('returns the trip with its route', async () => {
    const { joinCode, tripId, tripRef } = await setUpTrip();
    await tripRef.collection('routes').doc(tripId).set(ROUTE_DOCUMENT);

    const result = await createCaller().joinTrip(joinCode);

    expect(result).toMatchObject({ tripId, trip: TRIP_SETTINGS, route: ROUTE_DOCUMENT });
  });

  test('ignores case, spaces and dashes in the code', async () => {
    const { joinCode, tripId } = await setUpTrip();

    const result = await createCaller().joinTrip(` ${[...joinCode.toLowerCase()].join('-')} `);

    expect(result.tripId).toBe(tripId);
  });

  test('keeps the role of an organizer who enters the code', async () => {
    const { joinCode, organizer } = await setUpTrip();

    const { members } = await organizer.joinTrip(joinCode);

    expect(members.map(({ role }) => role).sort()).toEqual(['organizer', 'teammate']);
  });

  test.each(['ZZZZZZ', '', 'a/b'])('does not find the code %j', async (joinCode) => {
    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBe('code_not_found');
  });

  test('does not find the code of an ended trip', async () => {
    const { joinCode } = await setUpTrip({ state: 'ended' });

    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBe('code_not_found');
  });

  test('refuses a member id that another uid holds', async () => {
    const { joinCode, organizer } = await setUpTrip();

    const call = createCaller({ memberId: organizer.memberId }).joinTrip(joinCode);

    expect(await getRefusal(call)).toBe('member_id_taken');
  });

  test('admits 6 callers who join at the same time', async () => {
    const { joinCode } = await setUpTrip();

    const refusals = await Promise.all(
      Array.from({ length: 6 }, () => getRefusal(createCaller().joinTrip(joinCode))),
    );

    expect(refusals).toEqual(Array(6).fill(null));
  });

  test('admits only one of two concurrent callers at the member limit', async () => {
    const { joinCode, tripRef } = await setUpTrip();
    await addMembers(tripRef, MAX_MEMBER_COUNT - 3);

    const refusals = await Promise.all([
      getRefusal(createCaller().joinTrip(joinCode)),
      getRefusal(createCaller().joinTrip(joinCode)),
    ]);

    expect(refusals.sort()).toEqual([null, 'trip_full']);
  });

  test('does not count a former member toward the limit', async () => {
    const { joinCode, tripId, tripRef, teammate } = await setUpTrip();
    await addMembers(tripRef, MAX_MEMBER_COUNT - 2);
    await teammate.leaveTrip({ tripId });

    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBeNull();
  });
});
