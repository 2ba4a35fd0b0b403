import { MINUTE_MS } from '../../functions/contract/time.js';
import { advanceClock, getClockTime } from './support/clock.js';
import { linkNearby } from './support/nearby.js';
import { createActiveTrip, createTwoPhones } from './support/trip.js';

async function createOfflinePhonesInRange() {
  const [ana, ben] = await createTwoPhones();
  const { tripId } = await createActiveTrip([ana, ben]);
  await Promise.all([ana.setIsOnline(false), ben.setIsOnline(false)]);
  await linkNearby([ana, ben], tripId);
  return { ana, ben, tripId };
}

test('shows two offline phones in range to each other as nearby', async () => {
  const { ana, ben } = await createOfflinePhonesInRange();

  await advanceClock(MINUTE_MS);

  await Promise.all([ana.openTab('Live'), ben.openTab('Live')]);
  await expect(ana.getButton(/^Ben,.*Nearby/)).toBeVisible();
  await expect(ben.getButton(/^Ana,.*Nearby/)).toBeVisible();
});

test('carries an SOS and its acknowledgement between two offline phones in range', async () => {
  const { ana, ben } = await createOfflinePhonesInRange();

  await ben.holdButton(ben.getButton('SOS'), ben.getText('Sent via nearby'));
  await ana.getButton('Acknowledge').click();

  await expect(ben.getText('Seen by Ana')).toBeVisible();
});

test('stores each position that was sent nearby once on the server after reconnecting', async () => {
  const { ana, ben, tripId } = await createOfflinePhonesInRange();
  const startedAt = getClockTime();
  await advanceClock(MINUTE_MS);

  await Promise.all([ana.setIsOnline(true), ben.setIsOnline(true)]);
  await Promise.all([ana.waitUntilSynced(), ben.waitUntilSynced()]);

  const page = await ana.evaluate(({ backend }, id) => backend.fetchPositionPage(id, null), tripId);
  const elapsedTimesMs = page.positions
    .filter((position) => position.memberId === ben.memberId)
    .map((position) => position.recordedAt - startedAt);
  expect(elapsedTimesMs.sort((first, second) => first - second)).toEqual([0, 30_000, 60_000]);
});
