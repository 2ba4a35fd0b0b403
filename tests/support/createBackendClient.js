import { randomBytes, randomUUID } from 'node:crypto';

import { createJoinCode } from '../../functions/contract/joinCode.js';
import { createPositionDocument, createSosDocument, TRIP_SETTINGS } from './serverDocuments.js';

const PROFILE = { displayName: 'Ana', color: '#5B3DF5' };

/** A member of `tripId` who uses `backend` directly, with no services, and builds valid writes. */
export async function createBackendClient(backend, tripId) {
  const uid = await backend.signIn();
  const memberId = randomUUID();
  const member = { memberId, ...PROFILE };
  const createWrite = (kind, data) => ({ kind, tripId, id: randomUUID(), data });

  return {
    backend,
    uid,
    memberId,
    createTrip: (joinCode = createJoinCode(randomBytes)) =>
      backend.callFunction('createTrip', { tripId, joinCode, settings: TRIP_SETTINGS, member }),
    joinTrip: (joinCode) => backend.callFunction('joinTrip', { joinCode, member }),
    leaveTrip: (leftAt) => backend.callFunction('leaveTrip', { tripId, leftAt }),
    commitWrites: (...writes) => backend.commitWrites(writes),
    createTripEdit: (fields) =>
      createWrite('trip', {
        ...TRIP_SETTINGS,
        startedAt: null,
        endedAt: null,
        groupBreak: null,
        ...fields,
      }),
    createMemberEdit: (fields) =>
      createWrite('member', { ...PROFILE, breakEndsAt: null, ...fields }),
    createPosition: (fields) =>
      createWrite('position', createPositionDocument({ memberId, ...fields })),
    createAlertEvent: (fields) => createWrite('alertEvent', { memberId, createdAt: 0, ...fields }),
    createSos: (fields) => createWrite('alertEvent', createSosDocument({ memberId, ...fields })),
  };
}

/** Creates a trip of two clients that is active since `startedAt`, at revision 1. */
export async function createClientTrip(createBackend, startedAt) {
  const tripId = randomUUID();
  const organizer = await createBackendClient(createBackend(), tripId);
  const teammate = await createBackendClient(createBackend(), tripId);
  const { joinCode } = await organizer.createTrip();
  await teammate.joinTrip(joinCode);
  await organizer.commitWrites(
    organizer.createTripEdit({ state: 'active', startedAt, revision: 1 }),
  );
  return { tripId, joinCode, organizer, teammate };
}
