import { createPoint } from '../support/geoFixtures.js';
import { createGpxBytes, createTrackXml } from '../support/gpxFixtures.js';
import { createPhone } from './support/phone.js';
import { createTrip, createTwoPhones } from './support/trip.js';

const DANGER_RED = 'rgb(200, 20, 28)';

test('shows a 6-character code and the draft state for a trip created from a GPX file', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  const trackXml = createTrackXml([createPoint({ northM: 0 }), createPoint({ northM: 3000 })]);
  const file = { name: 'lake.gpx', mimeType: 'text/xml', buffer: createGpxBytes(trackXml) };

  await ana.getButton('New trip').click();
  await ana.getField('Trip name').fill('Lake loop');
  await ana.pickFile(ana.getButton('Import GPX'), file);
  await expect(ana.getButton('Remove route')).toBeVisible();
  await ana.getButton('Create trip').click();

  await expect(
    ana.page.getByRole('img', { name: /^Join code( [A-HJ-NP-Z2-9]){6}$/ }),
  ).toBeVisible();
  await expect(ana.getText('Draft')).toBeVisible();
});

test("adds a second phone that enters the code to the organizer's team count", async () => {
  const [ana, ben] = await createTwoPhones();
  const { joinCode } = await createTrip(ana, { name: 'Lake loop' });
  await ana.getButton(/^Lake loop/).click();
  await expect(ana.getButton(/1 joined/)).toBeVisible();

  await ben.getButton('Join with code').click();
  await ben.getField('Join code').fill(joinCode);
  await ben.getButton('Join trip').click();

  await expect(ana.getButton(/2 joined/)).toBeVisible();
});

test('shows "Code not found" for the code ZZZZZZ', async () => {
  const ben = await createPhone({ displayName: 'Ben' });

  await ben.getButton('Join with code').click();
  await ben.getField('Join code').fill('ZZZZZZ');
  await ben.getButton('Join trip').click();

  await expect(ben.getText('Code not found')).toBeVisible();
});

test('shows a red device item and a settings link in readiness when location is denied', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  await createTrip(ana, { name: 'Lake loop' });
  await ana.evaluate(async ({ location, services }) => {
    location.setStatus({ permission: 'denied' });
    await services.device.refreshStatus();
  });

  await ana.getButton(/^Lake loop/).click();

  await expect(ana.getHeading('Lake loop')).toBeVisible();
  const item = ana.getText('Location is off');
  expect(await item.evaluate((element) => getComputedStyle(element).color)).toBe(DANGER_RED);
  await expect(ana.getButton('Open settings')).toBeVisible();
});
