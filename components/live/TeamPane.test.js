import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { formatTime } from '../../shared/domain/format.js';
import { findMember } from '../../shared/domain/trip.js';
import { createGroup } from '../../tests/support/createGroup.js';
import { flushPromises } from '../../tests/support/flushPromises.js';
import { createRoute } from '../../tests/support/geoFixtures.js';
import { renderApp } from '../../tests/support/renderApp.js';

jest.useFakeTimers();

const LIVE = { routeName: 'Live' };

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

describe('breaks', () => {
  test.each([15, 30, 60])('sends a %d-minute break to the team', async (durationMin) => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await renderApp(ben, LIVE);

    await pressControl('button', 'Take a break');
    await pressControl('radio', `${durationMin} min`);
    await pressControl('button', /^Start break/);

    const { breakEndsAt } = findMember(ana.services.trips.getCurrentTrip(), ben.memberId);
    expect(breakEndsAt).toBe(clock.now() + durationMin * MINUTE_MS);
  });

  test('ends a break tomorrow when the chosen time of day has passed', async () => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await renderApp(ben, LIVE);

    await pressControl('button', 'Take a break');
    await pressControl('radio', 'Until');
    fireEvent(screen.getByLabelText('Break ends at'), 'change', clock.now() - HOUR_MS);
    await pressControl('button', /^Start break/);

    const { breakEndsAt } = findMember(ana.services.trips.getCurrentTrip(), ben.memberId);
    expect(breakEndsAt).toBe(clock.now() + 23 * HOUR_MS);
  });

  test('shows a group break only for the teammates near the organizer', async () => {
    const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await ben.reportFix({ eastM: 20 });
    await chloe.reportFix({ eastM: 500 });
    await renderApp(ana, LIVE);

    await pressControl('button', 'Take a break');
    await pressControl('radio', 'The group');
    await pressControl('button', /^Start break/);

    expect(screen.getByLabelText(/, On a break, /)).toHaveAccessibleName(/^Ben/);
  });

  test('explains why a group break fails without a position', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana, LIVE);

    await pressControl('button', 'Take a break');
    await pressControl('radio', 'The group');
    await pressControl('button', /^Start break/);

    expect(screen.getByRole('alert')).toHaveTextContent(/needs your current position/);
  });

  test('offers no group break to a teammate', async () => {
    const [, ben] = (await createGroup()).phones;
    await renderApp(ben, LIVE);

    await pressControl('button', 'Take a break');

    expect(screen.queryByRole('radio', { name: 'The group' })).toBeNull();
  });
});

describe('progress along the route', () => {
  test('says who is ahead and behind, and by how much', async () => {
    const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix({ eastM: 2000 });
    await ben.reportFix({ eastM: 2400 });
    await chloe.reportFix({ eastM: 0 });
    await renderApp(ana, LIVE);

    await pressControl('button', 'Spread 2.4 km');

    expect(screen.getByRole('button', { name: 'Ben' })).toHaveTextContent(/400 m ahead/);
    expect(screen.getByRole('button', { name: 'Chloe' })).toHaveTextContent(/2.0 km behind/);
  });

  test('marks the spread as uncertain while a member has no position', async () => {
    const [ana, ben] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await ben.reportFix({ eastM: 400 });

    await renderApp(ana, LIVE);

    expect(screen.getByRole('button', { name: 'Spread ~400 m' })).toBeOnTheScreen();
  });

  test('shows the estimated finish beside sunset', async () => {
    const route = createRoute([{ eastM: 0 }, { eastM: 1230 }]);
    const {
      phones: [ana],
      clock,
      simulate,
    } = await createGroup({ route });
    await simulate(10 * MINUTE_MS, { walking: [ana] });

    await renderApp(ana, LIVE);

    const expectedTime = formatTime(clock.now() + 10.5 * MINUTE_MS);
    expect(
      screen.getByText(new RegExp(`^Finish about ${expectedTime} · Sunset`)),
    ).toBeOnTheScreen();
  });

  test('warns when the estimated finish is after sunset', async () => {
    const route = createRoute([{ eastM: 0 }, { eastM: 1000 }, { eastM: 50_000 }]);
    const {
      phones: [ana],
      simulate,
    } = await createGroup({ route });
    await simulate(10 * MINUTE_MS, { walking: [ana] });

    await renderApp(ana, LIVE);

    expect(screen.getByText(/you finish after sunset/)).toBeOnTheScreen();
  });
});
