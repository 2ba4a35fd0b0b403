import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../functions/contract/time.js';
import { findMember } from '../../shared/domain/trip.js';
import { renderTripScreen } from '../../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

test("End break ends the member's break on a teammate's phone", async () => {
  const { ana, ben, clock } = await renderTripScreen('Live', { viewer: 'ben' });
  await runInAct(() => ben.services.breaks.startBreak(clock.now() + HOUR_MS));

  await pressButton('End break');

  const { breakEndsAt } = findMember(ana.services.trips.getCurrentTrip(), ben.memberId);
  expect(breakEndsAt).toBe(clock.now());
});

test('offers no End break during a group break', async () => {
  const { ana, clock } = await renderTripScreen('Live');
  await runInAct(() => ana.reportFix());

  await runInAct(() => ana.services.breaks.startGroupBreak(clock.now() + HOUR_MS));

  expect(screen.getByText(/^On a break until/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'End break' })).toBeNull();
});
