import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../functions/contract/time.js';
import { createCaller, getRefusal, readDocument, setUpTrip } from './support/callers.js';

function readMember(tripId, caller) {
  return readDocument(`trips/${tripId}/members/${caller.uid}`);
}

describe('leaveTrip', () => {
  test('stores the time of the tap', async () => {
    const { tripId, teammate } = await setUpTrip();

    await teammate.leaveTrip({ tripId, leftAt: 5000 });

    expect(await readMember(tripId, teammate)).toMatchObject({ leftAt: 5000, isRemoved: false });
  });

  test('replaces a time in the future with the server’s time', async () => {
    const { tripId, teammate } = await setUpTrip();

    const { serverTime } = await teammate.leaveTrip({ tripId, leftAt: Date.now() + DAY_MS });

    expect((await readMember(tripId, teammate)).leftAt).toBeLessThanOrEqual(serverTime);
  });

  test('a late duplicate does not undo a rejoin', async () => {
    const { tripId, joinCode, teammate } = await setUpTrip();
    await teammate.leaveTrip({ tripId, leftAt: 5000 });
    await teammate.joinTrip(joinCode);

    await teammate.leaveTrip({ tripId, leftAt: 5000 });

    expect((await readMember(tripId, teammate)).leftAt).toBeNull();
  });

  test('a member who rejoined can leave again', async () => {
    const { tripId, joinCode, teammate } = await setUpTrip();
    await teammate.leaveTrip({ tripId, leftAt: 5000 });
    await teammate.joinTrip(joinCode);

    await teammate.leaveTrip({ tripId, leftAt: 6000 });

    expect((await readMember(tripId, teammate)).leftAt).toBe(6000);
  });

  test('refuses the organizer', async () => {
    const { tripId, organizer } = await setUpTrip();

    expect(await getRefusal(organizer.leaveTrip({ tripId }))).toBe('organizer_cannot_leave');
  });

  test('succeeds for a trip that has been deleted', async () => {
    expect(await getRefusal(createCaller().leaveTrip({ tripId: randomUUID() }))).toBeNull();
  });
});

describe('removeMember', () => {
  test('marks the member as removed', async () => {
    const { tripId, organizer, teammate } = await setUpTrip();

    await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(await readMember(tripId, teammate)).toMatchObject({
      isRemoved: true,
      leftAt: expect.any(Number),
    });
  });

  test('invalidates the previous code', async () => {
    const { tripId, joinCode, organizer, teammate } = await setUpTrip();

    await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBe('code_not_found');
  });

  test('returns a code that admits new members', async () => {
    const { tripId, organizer, teammate } = await setUpTrip();

    const { joinCode } = await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(await createCaller().joinTrip(joinCode)).toMatchObject({ tripId, trip: { joinCode } });
  });

  test('the removed uid cannot join with the new code', async () => {
    const { tripId, organizer, teammate } = await setUpTrip();

    const { joinCode } = await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(await getRefusal(teammate.joinTrip(joinCode))).toBe('member_removed');
  });

  test('a retry does not replace the code again', async () => {
    const { tripId, organizer, teammate } = await setUpTrip();
    const firstResult = await organizer.removeMember({ tripId, memberId: teammate.memberId });

    const secondResult = await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(secondResult.joinCode).toBe(firstResult.joinCode);
  });

  test('does not invalidate an ended trip’s code that another trip now holds', async () => {
    const { tripId, joinCode, organizer, teammate } = await setUpTrip({ state: 'ended' });
    await createCaller().createTrip({ joinCode });

    await organizer.removeMember({ tripId, memberId: teammate.memberId });

    expect(await getRefusal(createCaller().joinTrip(joinCode))).toBeNull();
  });

  test('refuses a teammate', async () => {
    const { tripId, organizer, teammate } = await setUpTrip();

    expect(await getRefusal(teammate.removeMember({ tripId, memberId: organizer.memberId }))).toBe(
      'not_organizer',
    );
  });

  test('refuses to remove the organizer', async () => {
    const { tripId, organizer } = await setUpTrip();

    expect(await getRefusal(organizer.removeMember({ tripId, memberId: organizer.memberId }))).toBe(
      'organizer_cannot_leave',
    );
  });
});
