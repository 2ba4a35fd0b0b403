import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { waitUntil } from '../support/waitUntil.js';
import { TIMEOUT_MS } from './support/browser.js';
import { advanceClock } from './support/clock.js';
import { getPathLengthPx } from './support/mapPage.js';
import { createActiveTrip, createTwoPhones } from './support/trip.js';

/** Records a trip of 4 minutes in which Ben leaves the route after 2, and returns Ana's phone. */
async function recordTrip() {
  const [ana, ben] = await createTwoPhones();
  const { tripId } = await createActiveTrip([ana, ben]);
  await advanceClock(2 * MINUTE_MS);
  await ben.setMovement('offRoute');
  await advanceClock(2 * MINUTE_MS);
  await ana.waitUntil(({ services }) => services.alerts.listOpenAlerts().length === 1);
  await ana.evaluate(({ services }, id) => services.organizer.endTrip(id), tripId);
  return ana;
}

test('Replay at 10× grows the tracks and shows an alert pin once it is raised', async () => {
  const ana = await recordTrip();
  await ana.unlockPlus();
  await ana.openTab('Settings');
  await ana.getButton(/^History and Replay/).click();
  await ana.getButton(/^Lake loop/).click();
  const drawnTracks = ana.getMap().locator('.track-line:not(.is-upcoming)');
  const alertPin = ana.getMap().getByRole('button', { name: 'Alert: Ben is off route' });
  await ana.page.getByRole('radio', { name: '10×' }).click();
  await ana.getButton('Play').click();

  await advanceClock(9 * SECOND_MS);
  await waitUntil(async () => (await getPathLengthPx(drawnTracks)) > 0, { timeoutMs: TIMEOUT_MS });
  await expect(alertPin).toBeHidden();
  const earlyLengthPx = await getPathLengthPx(drawnTracks);

  await advanceClock(13 * SECOND_MS);
  await expect(alertPin).toBeVisible();
  expect(await getPathLengthPx(drawnTracks)).toBeGreaterThan(earlyLengthPx);
});
