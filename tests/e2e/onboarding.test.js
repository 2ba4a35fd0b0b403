import { createPhone } from './support/phone.js';
import { createActiveTrip } from './support/trip.js';

test('shows "No trips yet" after onboarding on a fresh install', async () => {
  const phone = await createPhone();

  await phone.getField('Your name').fill('Ana');
  await phone.getButton('Continue').click();
  await phone.getButton('Allow access').click();

  await expect(phone.getHeading('No trips yet')).toBeVisible();
});

test('returns to onboarding with tracking stopped after "Delete all my data"', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  await createActiveTrip([ana]);

  await ana.openTab('Settings');
  await ana.getButton(/^Delete all my data/).click();
  await ana.getButton('Delete everything').click();

  await expect(ana.getHeading('Keep your group together')).toBeVisible();
  expect(await ana.evaluate(({ location }) => location.getMode())).toBe('off');
});
