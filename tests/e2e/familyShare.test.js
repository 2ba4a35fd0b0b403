import { DAY_MS, MINUTE_MS } from '../../functions/contract/time.js';
import {
  addPosition,
  createCaller,
  getShareViewUrl,
  setUpSharedTrip,
} from '../functions/support/callers.js';
import { createPage } from './support/browser.js';
import { createPhone } from './support/phone.js';
import { createActiveTrip } from './support/trip.js';

function getRow(page, name) {
  return page.getByRole('listitem').filter({ has: page.getByText(name, { exact: true }) });
}

test('a link shows positions until the organizer revokes it', async () => {
  const phone = await createPhone({ displayName: 'Ana' });
  await createActiveTrip([phone]);
  await phone.unlockPlus();
  await phone.openTab('Settings');
  await phone.getButton('Family Share').click();
  await phone.getButton('Create link').click();
  await phone.getButton('Copy').click();
  await phone.getButton('Copied').waitFor();
  const familyPage = await createPage();
  await familyPage.goto(await phone.page.evaluate(() => navigator.clipboard.readText()));
  await expect(getRow(familyPage, 'Ana').getByText(/^\d+\.\d{5}, \d+\.\d{5}$/)).toBeVisible();

  await phone.getButton('Revoke').click();
  await phone.getButton('Revoke link').click();
  await phone.getText('No active links').waitFor();
  await familyPage.reload();

  await expect(familyPage.getByText('This link is no longer active')).toBeVisible();
});

describe('an open page on which Ana reported 1 minute ago and Ben 40 minutes ago', () => {
  let trip, page;

  beforeEach(async () => {
    trip = await setUpSharedTrip();
    const { tripRef, organizer, teammate, link } = trip;
    page = await createPage();
    // The ages must not depend on the visitor's clock, so this one is a day behind.
    await page.clock.install({ time: Date.now() - DAY_MS });
    await tripRef.update({ state: 'active', startedAt: Date.now() - DAY_MS });
    await addPosition(tripRef, {
      memberId: organizer.memberId,
      recordedAt: Date.now() - MINUTE_MS,
    });
    await addPosition(tripRef, {
      memberId: teammate.memberId,
      recordedAt: Date.now() - 40 * MINUTE_MS,
    });
    await page.goto(getShareViewUrl(link.token));
    await getRow(page, 'Ana').waitFor();
  });

  test('marks only Ben as having no recent update', async () => {
    await expect(getRow(page, 'Ben').getByText('No recent update')).toBeVisible();
    await expect(getRow(page, 'Ana').getByText('No recent update')).toBeHidden();
  });

  test('keeps counting the ages while the browser is offline', async () => {
    await page.context().setOffline(true);

    await page.clock.fastForward(5 * MINUTE_MS);

    await expect(getRow(page, 'Ben').getByText('45 min ago')).toBeVisible();
  });

  test('reports its own connection failure, not an inactive link', async () => {
    await page.context().setOffline(true);

    await page.clock.fastForward(5 * MINUTE_MS);

    await expect(page.getByText('This page has lost its connection')).toBeVisible();
  });

  test('shows new positions after a server error has passed', async () => {
    await page.route('**/positions/*', (route) => route.fulfill({ status: 503 }));
    await page.clock.fastForward(MINUTE_MS);
    await page.getByText('This page has lost its connection').waitFor();
    await addPosition(trip.tripRef, {
      memberId: trip.teammate.memberId,
      lat: 46.6,
      lon: 8.1,
      recordedAt: Date.now(),
    });

    await page.unrouteAll();
    await page.clock.fastForward(MINUTE_MS);

    await expect(getRow(page, 'Ben').getByText('46.60000, 8.10000')).toBeVisible();
    await expect(page.getByText('This page has lost its connection')).toBeHidden();
  });

  test('becomes inactive by itself when the link is revoked', async () => {
    await trip.organizer.revokeShareLink(trip.link.id);

    await page.clock.fastForward(MINUTE_MS);

    await expect(page.getByText('This link is no longer active')).toBeVisible();
  });

  test('shows a name that contains HTML as text', async () => {
    const displayName = '<img src=x onerror="f()">';
    await createCaller({ displayName }).joinTrip(trip.joinCode);

    await page.reload();

    await expect(getRow(page, displayName)).toBeVisible();
  });

  test('loads with no violation of its content security policy', async () => {
    await page.locator('canvas.leaflet-tile-loaded').first().waitFor();

    const messages = await page.consoleMessages();

    expect(
      messages.filter((message) => message.type() === 'error').map((message) => message.text()),
    ).toEqual([]);
  });
});
