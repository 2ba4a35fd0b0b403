import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MAX_DATE_MS } from '../functions/contract/time.js';
import { createTripSettings } from '../tests/support/createGroup.js';
import { createSharingGroup } from '../tests/support/createSharingGroup.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, pressByRole } from '../tests/support/screenActions.js';

jest.useFakeTimers();

const FIRST_LINK_URL = 'https://share.trailkin.test/token0';

let clock, server, organizer, teammate, tripId, linksById;

beforeEach(async () => {
  ({ clock, server, organizer, teammate, tripId, linksById } = await createSharingGroup());
});

test('lists a link once it is created', async () => {
  await renderApp(organizer, { routeName: 'FamilyShare' });

  await pressButton('Create link');

  expect(screen.getByText(FIRST_LINK_URL)).toBeOnTheScreen();
});

test('creates a link with the chosen expiry', async () => {
  await renderApp(organizer, { routeName: 'FamilyShare' });

  await pressByRole('radio', '12 h');
  await pressButton('Create link');

  expect([...linksById.values()]).toMatchObject([{ expiresAt: clock.now() + 12 * HOUR_MS }]);
});

test('warns about an expiry that precedes the planned start', async () => {
  const draftId = await organizer.services.organizer.createTrip({
    settings: createTripSettings({ plannedStart: clock.now() + DAY_MS }),
    route: null,
  });
  await renderApp(organizer, { routeName: 'FamilyShare', params: { tripId: draftId } });

  await pressByRole('radio', '12 h');

  expect(screen.getByText(/would stop before the trip starts/)).toBeOnTheScreen();
});

test('does not list an expired link', async () => {
  await organizer.services.shareLinks.createLink(tripId, HOUR_MS);
  clock.setTime(clock.now() + HOUR_MS);

  await renderApp(organizer, { routeName: 'FamilyShare' });

  expect(screen.getByText('No active links')).toBeOnTheScreen();
});

test('does not claim offline that there are no links', async () => {
  await organizer.setIsOnline(false);

  await renderApp(organizer, { routeName: 'FamilyShare' });

  expect(screen.getByText('Showing your links needs a connection.')).toBeOnTheScreen();
  expect(screen.queryByText('No active links')).toBeNull();
});

test('asks which of several trips to share', async () => {
  await organizer.services.organizer.createTrip({
    settings: createTripSettings({ name: 'Ridge' }),
    route: null,
  });
  await renderApp(organizer, { routeName: 'FamilyShare' });

  await pressButton(/Ridge/);

  expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});

test('offers a paid teammate no trip to share', async () => {
  await teammate.services.entitlement.purchaseProduct('plus_lifetime');

  await renderApp(teammate, { routeName: 'FamilyShare', params: { tripId } });

  expect(screen.getByRole('heading', { name: 'No trip to share' })).toBeOnTheScreen();
});

describe('with a link', () => {
  beforeEach(() => organizer.services.shareLinks.createLink(tripId, null));

  test('copies its URL', async () => {
    const { platform } = await renderApp(organizer, { routeName: 'FamilyShare' });

    await pressButton('Copy');

    expect(platform.getCalls('copyText')).toEqual([FIRST_LINK_URL]);
  });

  test('hands its URL to the share sheet', async () => {
    const { platform } = await renderApp(organizer, { routeName: 'FamilyShare' });

    await pressButton('Share');

    expect(platform.getCalls('shareText')).toEqual([
      `Follow “Lake loop” live on Trailkin: ${FIRST_LINK_URL}`,
    ]);
  });

  test('revokes it after the subscription has lapsed', async () => {
    server.injectWrites([{ kind: 'trip', tripId, data: { sharedUntil: MAX_DATE_MS } }]);
    organizer.billing.lapsePurchase();
    await organizer.services.entitlement.refreshEntitlement();
    await renderApp(organizer, { routeName: 'FamilyShare' });

    await pressButton('Revoke');
    await pressButton('Revoke link');

    expect([...linksById.values()]).toMatchObject([{ revokedAt: clock.now() }]);
  });

  test('warns that it may still be active when revoking fails', async () => {
    await renderApp(organizer, { routeName: 'FamilyShare' });
    await act(() => organizer.setIsOnline(false));

    await pressButton('Revoke');
    await pressButton('Revoke link');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Revoking needs a connection. The link may still be active.',
    );
  });
});
