import { profileSchema } from '../../functions/contract/schemas.js';
import { parseUserInput } from '../domain/documents.js';

export function createProfileService({ settings, trips, membership, clock, random }) {
  function createIdentity() {
    return { memberId: random.createUuid(), deviceId: random.createUuid(), createdAt: clock.now() };
  }

  async function saveProfile(input) {
    const changes = parseUserInput(profileSchema, input);
    const identity = settings.store.getState().profile ?? createIdentity();
    await settings.update({ profile: { ...identity, ...changes } });
    for (const trip of trips.listOpenTrips()) {
      await membership.editOwnMember(trip.id, changes);
    }
  }

  return { saveProfile };
}
