import { createPhone } from './support/phone.js';
import { createActiveTrip } from './support/trip.js';

test('an SOS held on the watch reaches a teammate, whose acknowledgement shows on the watch', async () => {
  const [ana, ben] = await Promise.all([
    createPhone({ displayName: 'Ana', query: { panel: 'Watch' } }),
    createPhone({ displayName: 'Ben' }),
  ]);
  await createActiveTrip([ana, ben]);
  const watch = ana.page.getByRole('region', { name: 'Watch screen' });

  await ana.holdButton(
    watch.getByRole('button', { name: 'SOS' }),
    watch.getByText('Your SOS is on'),
  );
  await expect(ben.getHeading('Ana needs help')).toBeVisible();
  await ben.getButton('Acknowledge').click();

  await expect(watch.getByText('Seen by Ben')).toBeVisible();
});
