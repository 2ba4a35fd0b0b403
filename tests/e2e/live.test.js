import { SECOND_MS } from '../../functions/contract/time.js';
import { createPoint } from '../support/geoFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { advanceClock } from './support/clock.js';
import { createActiveTrip, createTwoPhones } from './support/trip.js';

const DUAL_SCREEN = { width: 1114, height: 705 };
const LANDSCAPE = { width: 844, height: 390 };
// The map moves a marker aside so that it does not cover the alert's pin.
const MAX_MARKER_OFFSET_PX = 48;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('centers the map on an alert that is pressed in the list', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben]);
  await ben.setMovement('noFixes');
  for (const eastM of [600, 610]) {
    await advanceClock(30 * SECOND_MS);
    await ben.reportFix(createPoint({ eastM }));
  }
  await ana.openTab('Alerts');

  await ana.page.getByRole('button', { name: 'Ben is off route' }).click();

  const map = ana.page.getByTitle('Map');
  const marker = map.contentFrame().getByRole('button', { name: /^Ben,/ });
  await waitUntil(async () => {
    const [mapCenter, markerCenter] = await Promise.all([map, marker].map(getCenter));
    expect(Math.hypot(markerCenter.x - mapCenter.x, markerCenter.y - mapCenter.y)).toBeLessThan(
      MAX_MARKER_OFFSET_PX,
    );
  });
});

test('splits a dual-screen window at the middle, with the SOS button in view', async () => {
  const [ana, ben] = await createTwoPhones({ viewport: DUAL_SCREEN });
  await createActiveTrip([ana, ben]);

  await ana.openTab('Live');

  const halfWidth = DUAL_SCREEN.width / 2;
  expect(await ana.page.getByTitle('Map').boundingBox()).toMatchObject({ x: 0, width: halfWidth });
  expect(await ana.page.getByLabel('Team list').boundingBox()).toMatchObject({
    x: halfWidth,
    width: halfWidth,
  });
  await expect(ana.getButton('SOS')).toBeVisible();
});

test('keeps the map page and the member panel across a rotation', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben]);
  await ana.openTab('Live');
  await ana.page.getByRole('button', { name: /^Ben,/ }).click();
  const markerHandle = await ana.getMap().getByRole('button', { name: /^Ben,/ }).elementHandle();

  await ana.page.setViewportSize(LANDSCAPE);

  await waitUntil(async () => (await ana.getHeading('Ben').boundingBox()).x > LANDSCAPE.width / 2);
  expect(await markerHandle.evaluate((element) => element.isConnected)).toBe(true);
});
