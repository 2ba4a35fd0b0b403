import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { createPoint } from '../support/geoFixtures.js';
import { advanceClock } from './support/clock.js';
import { createActiveTrip, createTwoPhones } from './support/trip.js';

test('raises route_deviation on both phones after 2 accurate fixes 200 m off route', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben], { deviationM: 150 });
  await ben.setMovement('noFixes');

  await advanceClock(30 * SECOND_MS);
  await ben.reportFix(createPoint({ northM: 100, eastM: 200, accuracyM: 10 }));
  await advanceClock(30 * SECOND_MS);
  await ben.reportFix(createPoint({ northM: 140, eastM: 200, accuracyM: 10 }));

  await ana.openTab('Alerts');
  await expect(ana.getButton(/^Ben is off route/)).toBeVisible();
  await ben.openTab('Alerts');
  await expect(ben.getButton(/^You are off route/)).toBeVisible();
});

test('keeps lost_contact open from 16 minutes without an update until the next update', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben], { lostContactMin: 15 });
  await ana.openTab('Alerts');

  await ben.setIsOnline(false);
  await advanceClock(16 * MINUTE_MS);
  await expect(ana.getButton(/^Lost contact with Ben/)).toBeVisible();

  await ben.setIsOnline(true);
  await expect(ana.getButton(/^Lost contact · Ben.*Back in contact/)).toBeVisible();
});

test('alerts a teammate when an unpaid member holds SOS', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben]);

  await ben.holdButton(ben.getButton('SOS'), ben.getHeading('Your SOS is on'));

  await expect(ana.getHeading('Ben needs help')).toBeVisible();
  await expect(ben.getText('Sent via online')).toBeVisible();
});

test('delivers an SOS raised offline after the app restarts and reconnects', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben]);
  await ben.setIsOnline(false);
  await ben.evaluate(({ services }) => services.alertActions.raiseSos());

  await ben.restartApp();
  await ben.setIsOnline(true);

  await expect(ana.getHeading('Ben needs help')).toBeVisible();
});
