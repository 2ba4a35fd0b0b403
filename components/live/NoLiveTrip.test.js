import { screen } from '@testing-library/react-native';

import { renderTripScreen } from '../../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

test('says that no trip is under way before the start', async () => {
  await renderTripScreen('Live', { isStarted: false });

  expect(screen.getByRole('heading', { name: 'No trip is under way' })).toBeOnTheScreen();
});

test('leads a teammate to early tracking before the start', async () => {
  await renderTripScreen('Live', { viewer: 'ben', isStarted: false });

  await pressButton('Open the trip');

  expect(screen.getByRole('button', { name: 'Start tracking on this phone' })).toBeOnTheScreen();
});

test('tells a removed member why the team is no longer shown', async () => {
  const { ana, ben, tripId } = await renderTripScreen('Live', { viewer: 'ben' });

  await runInAct(() => ana.services.organizer.removeMember(tripId, ben.memberId));

  expect(screen.getByText('You were removed from “Lake loop”')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'You are not on a trip' })).toBeOnTheScreen();
});
