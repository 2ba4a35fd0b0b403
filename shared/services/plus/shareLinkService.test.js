import { createSharingGroup } from '../../../tests/support/createSharingGroup.js';
import { RefusedError } from '../../domain/errors.js';

test('a retry after a lost response creates no second link', async () => {
  const { organizer, tripId, linksById } = await createSharingGroup();
  organizer.backend.setTimeoutMode('loseResponse');
  await Promise.allSettled([organizer.services.shareLinks.createLink(tripId, null)]);
  organizer.backend.setTimeoutMode(null);

  await organizer.services.shareLinks.createLink(tripId, null);

  expect(linksById.size).toBe(1);
});

test('a request is no longer a retry once its link has been listed', async () => {
  const { organizer, tripId, linksById } = await createSharingGroup();
  organizer.backend.setTimeoutMode('loseResponse');
  await Promise.allSettled([organizer.services.shareLinks.createLink(tripId, null)]);
  organizer.backend.setTimeoutMode(null);
  await organizer.services.shareLinks.loadLinks(tripId);

  await organizer.services.shareLinks.createLink(tripId, null);

  expect(linksById.size).toBe(2);
});

test('each confirmed request creates its own link', async () => {
  const { organizer, tripId, linksById } = await createSharingGroup();

  await organizer.services.shareLinks.createLink(tripId, null);
  await organizer.services.shareLinks.createLink(tripId, null);

  expect(linksById.size).toBe(2);
});

test('an outdated list does not drop a new link', async () => {
  const { organizer, tripId } = await createSharingGroup();
  const { shareLinks } = organizer.services;
  await shareLinks.createLink(tripId, null);
  organizer.backend.fetchShareLinks = async () => [];

  await shareLinks.loadLinks(tripId);

  expect(shareLinks.store.getState().linksByTripId[tripId]).toHaveLength(1);
});

test.each([
  ['too_many_share_links', 'A trip can have 20 active links'],
  ['not_paid', 'needs Trailkin Plus'],
  ['not_organizer', 'Only the organizer'],
  ['trip_not_found', 'not online yet'],
  ['share_window_closed', 'ended more than 24 hours ago'],
])('explains the refusal %s', async (reason, expectedMessage) => {
  const { organizer, server, tripId } = await createSharingGroup();
  server.setFunction('createShareLink', () => Promise.reject(new RefusedError(reason)));

  await expect(organizer.services.shareLinks.createLink(tripId, null)).rejects.toThrow(
    expectedMessage,
  );
});
