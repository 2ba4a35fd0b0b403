import { createGroup } from './createGroup.js';
import { unlockPlus } from './unlockPlus.js';

/** A trip whose organizer has a subscription, on a memory server that stores share links. */
export async function createSharingGroup() {
  const { clock, server, phones, tripId } = await createGroup();
  const [organizer, teammate] = phones;
  const linksById = new Map();

  server.setFunction('createShareLink', (_uid, { linkId, durationMs }) => {
    const createdAt = clock.now();
    const expiresAt = durationMs && createdAt + durationMs;
    const link = {
      id: linkId,
      tripId,
      token: `token${linksById.size}`,
      createdAt,
      expiresAt,
      revokedAt: null,
    };
    linksById.set(linkId, link);
    return { link };
  });
  server.setFunction('revokeShareLink', (_uid, { linkId }) => {
    linksById.get(linkId).revokedAt = clock.now();
  });
  organizer.backend.fetchShareLinks = async () => {
    await organizer.backend.ping();
    return [...linksById.values()];
  };
  await unlockPlus({ server, services: organizer.services, productId: 'plus_annual' });

  return { clock, server, organizer, teammate, tripId, linksById };
}
