import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { formatTime } from '../../shared/domain/format.js';
import { findMember } from '../../shared/domain/trip.js';
import { createGroup } from '../../tests/support/createGroup.js';
import { createRoute } from '../../tests/support/geoFixtures.js';
import { navigateTo, renderApp } from '../../tests/support/renderApp.js';
import { pressButton, pressByRole } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

const LIVE = { routeName: 'Live' };

describe('breaks', () => {
  test.each([15, 30, 60])('sends a %d-minute break to the team', async (durationMin) => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await renderApp(ben, LIVE);

    await pressButton('Take a break');
    await pressByRole('radio', `${durationMin} min`);
    await pressButton(/^Start break/);

    const { breakEndsAt } = findMember(ana.services.trips.getCurrentTrip(), ben.memberId);
    expect(breakEndsAt).toBe(clock.now() + durationMin * MINUTE_MS);
  });

  test('ends a break tomorrow when the chosen time of day has passed', async () => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await renderApp(ben, LIVE);

    await pressButton('Take a break');
    await pressByRole('radio', 'Until');
    fireEvent(screen.getByLabelText('Break ends at'), 'change', clock.now() - HOUR_MS);
    await pressButton(/^Start break/);

    const { breakEndsAt } = findMember(ana.services.trips.getCurrentTrip(), ben.memberId);
    expect(breakEndsAt).toBe(clock.now() + 23 * HOUR_MS);
  });

  test('shows a group break only for the teammates near the organizer', async () => {
    const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await ben.reportFix({ eastM: 20 });
    await chloe.reportFix({ eastM: 500 });
    await renderApp(ana, LIVE);

    await pressButton('Take a break');
    await pressByRole('radio', 'The group');
    await pressButton(/^Start break/);

    expect(screen.getByLabelText(/, On a break, /)).toHaveAccessibleName(/^Ben/);
  });

  test('tells a teammate who is elsewhere that the group is on a break', async () => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await ana.reportFix();
    await ben.reportFix({ eastM: 500 });
    const endsAt = clock.now() + HOUR_MS;
    await ana.services.breaks.startGroupBreak(endsAt);

    await renderApp(ben, LIVE);

    expect(screen.getByText(`Group break until ${formatTime(endsAt)}`)).toBeOnTheScreen();
  });

  test('explains why a group break fails without a position', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana, LIVE);

    await pressButton('Take a break');
    await pressByRole('radio', 'The group');
    await pressButton(/^Start break/);

    expect(screen.getByRole('alert')).toHaveTextContent(/needs your current position/);
  });

  test('offers no group break to a teammate', async () => {
    const [, ben] = (await createGroup()).phones;
    await renderApp(ben, LIVE);

    await pressButton('Take a break');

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

    await pressButton('Spread 2.4 km');

    expect(screen.getByRole('button', { name: 'Ben' })).toHaveTextContent(/400 m ahead/);
    expect(screen.getByRole('button', { name: 'Chloe' })).toHaveTextContent(/2.0 km behind/);
  });

  test('counts a teammate who walks the route in reverse at their real distance', async () => {
    const route = createRoute([{ eastM: 0 }, { eastM: 10_000 }]);
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup({ route });
    for (let walkedM = 0; walkedM <= 600; walkedM += 100) {
      await clock.advance(MINUTE_MS);
      await ana.reportFix({ eastM: walkedM });
      await ben.reportFix({ eastM: 10_000 - walkedM });
    }

    await renderApp(ana, LIVE);

    expect(screen.getByRole('button', { name: /^Spread/ })).toHaveAccessibleName('Spread 8.8 km');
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

  test.each([
    ['omits', 4, 0],
    ['shows', 9, 1],
  ])(
    '%s the sunset notice %d hours into a day whose sun sets after 11',
    async (_, elapsedHours, expectedCount) => {
      const {
        phones: [ana],
        clock,
      } = await createGroup();
      await ana.reportFix();
      clock.setTime(clock.now() + elapsedHours * HOUR_MS);
      await ana.reportFix({ eastM: 5000 });

      await renderApp(ana, LIVE);

      expect(screen.queryAllByText(/^The sun sets at/)).toHaveLength(expectedCount);
    },
  );
});

describe('the enlarged list', () => {
  test('covers the map', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana, LIVE);

    await pressButton('Enlarge the list');

    expect(screen.getByTestId('map', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('shrinks again when another screen opens an alert on the map', async () => {
    const {
      phones: [ana, ben],
      simulate,
    } = await createGroup();
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
    await renderApp(ana, LIVE);
    await pressButton('Enlarge the list');

    await navigateTo('Live', { alertId: ana.getOpenAlerts()[0].id });

    expect(screen.getByTestId('map')).toBeVisible();
  });
});

test("Android's back button returns from a member's panel to the team list", async () => {
  const [ana] = (await createGroup()).phones;
  await renderApp(ana, LIVE);
  await pressButton(/^Ben, /);

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('Team list')).toBeOnTheScreen();
});

test("lists a member's SOS above their newer alerts", async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await ben.services.alertActions.raiseSos();
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
  const sos = ana.getOpenAlerts().find(({ type }) => type === 'sos');
  await ana.services.alertActions.acknowledgeAlert(sos.id);
  await renderApp(ana, LIVE);

  await pressButton(/^Ben, /);

  const titles = screen.getAllByText(/^(SOS from Ben|Ben is off route)$/);
  expect(titles.at(-1)).toHaveTextContent('Ben is off route');
});
