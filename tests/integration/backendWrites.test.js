import { randomUUID } from 'node:crypto';

import { REFUSALS } from '../../functions/contract/refusals.js';
import { DAY_MS, HOUR_MS } from '../../functions/contract/time.js';
import { createBackendClient, createClientTrip } from '../support/createBackendClient.js';
import { describeBothServers } from './support/describeBothServers.js';

const startedAt = Date.now() - 2 * HOUR_MS;
const stoppedAt = startedAt + HOUR_MS;
const DENIAL = { name: 'RefusedError', reason: 'permission-denied' };

describeBothServers((createBackend) => {
  let tripId, joinCode, organizer, teammate;

  beforeEach(async () => {
    ({ tripId, joinCode, organizer, teammate } = await createClientTrip(createBackend, startedAt));
  });

  async function fetchPositionIds() {
    const { positions } = await organizer.backend.fetchPositionPage(tripId, null);
    return positions.map(({ id }) => id);
  }

  function endTrip(endedAt) {
    const fields = { state: 'ended', startedAt, endedAt, revision: 2 };
    return organizer.commitWrites(organizer.createTripEdit(fields));
  }

  test('stores a position once when it is sent twice', async () => {
    const position = teammate.createPosition({ recordedAt: startedAt });

    await teammate.commitWrites(position);
    await teammate.commitWrites(position);

    expect(await fetchPositionIds()).toEqual([position.id]);
  });

  test('stores nothing of a batch that has one invalid write', async () => {
    const validPosition = teammate.createPosition({ recordedAt: startedAt });
    const invalidPosition = teammate.createPosition({ recordedAt: startedAt, lat: 91 });

    await expect(teammate.commitWrites(validPosition, invalidPosition)).rejects.toMatchObject(
      DENIAL,
    );

    expect(await fetchPositionIds()).toEqual([]);
  });

  test("refuses a position under another member's id", async () => {
    const position = organizer.createPosition({ recordedAt: startedAt });

    await expect(teammate.commitWrites(position)).rejects.toMatchObject(DENIAL);
  });

  test("refuses a teammate's edit of the trip", async () => {
    const edit = teammate.createTripEdit({ state: 'active', startedAt, revision: 2 });

    await expect(teammate.commitWrites(edit)).rejects.toMatchObject(DENIAL);
  });

  test.each([
    ['has a lower revision', { state: 'active', startedAt, revision: 0 }],
    ['moves the state back', { state: 'draft', revision: 2 }],
    [
      'ends it in the future',
      { state: 'ended', startedAt, endedAt: startedAt + DAY_MS, revision: 2 },
    ],
  ])('refuses a trip edit that %s', async (_, fields) => {
    const edit = organizer.createTripEdit(fields);

    await expect(organizer.commitWrites(edit)).rejects.toMatchObject(DENIAL);
  });

  test('refuses a member edit that arrives after a newer one', async () => {
    await teammate.commitWrites(teammate.createMemberEdit({ revision: 2 }));

    const lateCommit = teammate.commitWrites(teammate.createMemberEdit({ revision: 1 }));

    await expect(lateCommit).rejects.toMatchObject(DENIAL);
  });

  test.each([
    ['endedAt', () => endTrip(stoppedAt)],
    ['leftAt', () => teammate.leaveTrip(stoppedAt)],
  ])('accepts a late position only up to %s', async (_, stopSharing) => {
    const lastPosition = teammate.createPosition({ recordedAt: stoppedAt });
    const laterPosition = teammate.createPosition({ recordedAt: stoppedAt + 1 });
    await stopSharing();

    await expect(teammate.commitWrites(lastPosition)).resolves.toBeUndefined();
    await expect(teammate.commitWrites(laterPosition)).rejects.toMatchObject(DENIAL);
  });

  test('accepts an SOS that is dated tomorrow after the trip has ended', async () => {
    await endTrip(stoppedAt);

    const commit = teammate.commitWrites(teammate.createSos({ createdAt: startedAt + DAY_MS }));

    await expect(commit).resolves.toBeUndefined();
  });

  test("refuses the cancellation of another member's SOS", async () => {
    const sos = teammate.createSos();
    await teammate.commitWrites(sos);

    const cancellation = organizer.createAlertEvent({ kind: 'cancellation', sosId: sos.id });

    await expect(organizer.commitWrites(cancellation)).rejects.toMatchObject(DENIAL);
  });

  test('assigns another join code when the proposed one is taken', async () => {
    const otherOrganizer = await createBackendClient(createBackend(), randomUUID());

    const result = await otherOrganizer.createTrip(joinCode);

    expect(result.joinCode).not.toBe(joinCode);
  });

  test('refuses the join code of an ended trip', async () => {
    const outsider = await createBackendClient(createBackend(), tripId);
    await endTrip(stoppedAt);

    await expect(outsider.joinTrip(joinCode)).rejects.toMatchObject({
      name: 'RefusedError',
      reason: REFUSALS.codeNotFound,
    });
  });

  test('ignores a duplicate leaveTrip that arrives after a rejoin', async () => {
    await teammate.leaveTrip(stoppedAt);
    await teammate.joinTrip(joinCode);

    await teammate.leaveTrip(stoppedAt);

    const position = teammate.createPosition({ recordedAt: Date.now() });
    await expect(teammate.commitWrites(position)).resolves.toBeUndefined();
  });

  test('refuses a removed member who knows the new join code', async () => {
    const { memberId } = teammate;
    const result = await organizer.backend.callFunction('removeMember', { tripId, memberId });

    await expect(teammate.joinTrip(result.joinCode)).rejects.toMatchObject({
      reason: REFUSALS.memberRemoved,
    });
  });

  test("deleteMyData deletes only the caller's positions", async () => {
    const organizerPosition = organizer.createPosition({ recordedAt: startedAt });
    await organizer.commitWrites(organizerPosition);
    await teammate.commitWrites(teammate.createPosition({ recordedAt: startedAt }));

    await teammate.backend.callFunction('deleteMyData');

    expect(await fetchPositionIds()).toEqual([organizerPosition.id]);
  });
});
