import { createPhone } from './support/phone.js';
import { createActiveTrip, createTrip, createTwoPhones } from './support/trip.js';

test('joins from an invite link that was opened before onboarding', async () => {
  const { joinCode } = await createTrip(await createPhone({ displayName: 'Ana' }));
  const ben = await createPhone();
  await ben.getField('Your name').fill('Ben');

  await ben.evaluate(({ platform }, url) => platform.emitUrl(url), `trailkin://join/${joinCode}`);
  await ben.getButton('Continue').click();
  await ben.getButton('Allow access').click();
  await ben.getButton('Join trip').click();

  await expect(ben.getButton(/^2 joined/)).toBeVisible();
});

test('tells a member that the organizer removed them', async () => {
  const [ana, ben] = await createTwoPhones();
  await createActiveTrip([ana, ben]);
  await ben.getButton(/^Lake loop/).click();

  await ana.getButton(/^Lake loop/).click();
  await ana.getButton(/^2 joined/).click();
  await ana.getButton('Remove Ben').click();
  await ana.getButton('Remove').click();

  await expect(ben.getText('The organizer removed you from this trip')).toBeVisible();
});
