import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { createRoute } from '../tests/support/geoFixtures.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton } from '../tests/support/screenActions.js';
import { unlockPlus } from '../tests/support/unlockPlus.js';

jest.useFakeTimers();

/** Ana records 600 m of a 5 km route in 10.5 minutes, before any purchase. */
async function openHistory({ isEnded = true, isPaid = true } = {}) {
  const route = { ...createRoute([{ eastM: 0 }, { eastM: 5000 }]), ascentM: 640 };
  const { phones, server, simulate, tripId } = await createGroup({ names: ['Ana'], route });
  const [{ services }] = phones;
  await simulate(10.5 * MINUTE_MS, { walking: phones });
  if (isEnded) await services.organizer.endTrip(tripId);
  if (isPaid) await unlockPlus({ server, services });
  await renderApp(phones[0], { routeName: 'History' });
}

test('shows the paywall to an unpaid member', async () => {
  await openHistory({ isPaid: false });

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(screen.queryByText('Lake loop')).toBeNull();
});

test('lists a trip from before the purchase with its duration, distance and ascent', async () => {
  await openHistory();

  expect(screen.getByRole('button', { name: /Lake loop/ })).toHaveTextContent(
    /10 min.*600 m recorded.*5\.0 km route · 640 m ascent/,
  );
});

test('is empty while the only trip is still running', async () => {
  await openHistory({ isEnded: false });

  expect(screen.getByRole('heading', { name: 'No past trips yet' })).toBeOnTheScreen();
});

test('opens the replay of a trip', async () => {
  await openHistory();

  await pressButton(/Lake loop/);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
