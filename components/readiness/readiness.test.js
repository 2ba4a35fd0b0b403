import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { colors } from '../../global/theme.js';
import { START_MS } from '../../tests/support/geoFixtures.js';
import { renderTripScreen } from '../../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../../tests/support/screenActions.js';
import { unlockPlus } from '../../tests/support/unlockPlus.js';

jest.useFakeTimers();

function renderReadiness(options) {
  return renderTripScreen('TripDetail', { isStarted: false, ...options });
}

function setLocationStatus(phone, status) {
  phone.location.setStatus(status);
  return runInAct(phone.services.runTick);
}

describe('percentage', () => {
  test('is 100% for an unpaid member without an offline map', async () => {
    await renderReadiness();

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText('Optional')).toBeOnTheScreen();
  });

  test('counts the missing offline map of a paid member', async () => {
    const { ana, server } = await renderReadiness();

    await runInAct(() => unlockPlus({ server, services: ana.services }));

    expect(screen.getByText('83%')).toBeOnTheScreen();
  });

  test('has a caveat when only background location is missing', async () => {
    const { ana } = await renderReadiness();

    await setLocationStatus(ana, { backgroundPermission: 'denied' });

    expect(screen.getByText('Needs background location')).toBeOnTheScreen();
  });

  test('is 60% without a route and an emergency note', async () => {
    await renderReadiness({ route: null, settings: { emergencyNote: '' } });

    expect(screen.getByText('60%')).toBeOnTheScreen();
  });
});

describe.each([
  ['permission is denied', { permission: 'denied' }, 'Location is off', 'openSettings'],
  [
    'services are off',
    { areServicesEnabled: false },
    'Location services are off',
    'openLocationSettings',
  ],
  ['is approximate', { isPrecise: false }, 'Precise location is off', 'openSettings'],
])('when location %s', (_, status, expectedTitle, expectedMethodName) => {
  test('shows a red item and an incomplete percentage', async () => {
    const { ana } = await renderReadiness();

    await setLocationStatus(ana, status);

    expect(screen.getByText(expectedTitle)).toHaveStyle({ color: colors.danger });
    expect(screen.getByText('80%')).toBeOnTheScreen();
  });

  test('links to the system settings', async () => {
    const { ana, platform } = await renderReadiness();
    await setLocationStatus(ana, status);

    await pressButton('Open settings');

    expect(platform.getCalls(expectedMethodName)).toHaveLength(1);
  });
});

describe('device', () => {
  test.each([
    [{ isPrecise: false }, 'Off-route alerts cannot work.'],
    [{ backgroundPermission: 'denied' }, 'Updates stop when the app is closed.'],
  ])('states the consequence of the location status %j', async (status, expectedText) => {
    const { ana } = await renderReadiness();

    await setLocationStatus(ana, status);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('requests a location permission that was skipped at onboarding', async () => {
    const { ana } = await renderReadiness();
    await setLocationStatus(ana, { permission: 'undetermined' });

    await pressButton('Allow');

    expect(screen.getByText('Location on')).toBeOnTheScreen();
  });

  test('asks to charge a battery below 50%', async () => {
    const { ana } = await renderReadiness();

    await runInAct(() => ana.battery.setStatus({ level: 0.49 }));

    expect(screen.getByText('Charge it to 50% or more.')).toBeOnTheScreen();
  });

  test('sounds a test alert on this phone only', async () => {
    const { ana, ben } = await renderReadiness();

    await pressButton(/Test alert/);

    expect([ana.getSoundedTitles(), ben.getSoundedTitles()]).toEqual([['Test alert'], []]);
  });

  test('opens the battery settings', async () => {
    const { platform } = await renderReadiness();

    await pressButton(/Battery settings/);

    expect(platform.getCalls('openBatterySettings')).toHaveLength(1);
  });

  test('omits the battery settings on a platform that has none', async () => {
    await renderReadiness({ platformOverrides: { openBatterySettings: null } });

    expect(screen.queryByText('Battery settings')).toBeNull();
  });
});

test('opens the form at the emergency note from "Add note"', async () => {
  await renderReadiness({ settings: { emergencyNote: '' } });

  await pressButton('Add note');

  expect(screen.getByLabelText('Emergency note')).toHaveProp('autoFocus', true);
});

describe('team', () => {
  test('counts the members who are ready', async () => {
    const { ben } = await renderReadiness();

    await setLocationStatus(ben, { permission: 'denied' });

    expect(screen.getByRole('button', { name: '2 joined, 1 ready' })).toBeOnTheScreen();
  });

  test('does not count a member with a stale position as sharing', async () => {
    const { ana, ben, simulate } = await renderReadiness({ isStarted: true });
    await runInAct(() => ben.reportFix());

    await runInAct(() => simulate(6 * MINUTE_MS, { walking: [ana] }));

    expect(screen.getByText('1 of 2 sharing')).toBeOnTheScreen();
  });

  test('stops counting this phone as sharing when its location services go off', async () => {
    const { ana, ben, simulate } = await renderReadiness({ isStarted: true });
    await runInAct(() => simulate(MINUTE_MS, { walking: [ana, ben] }));

    await setLocationStatus(ana, { areServicesEnabled: false });

    expect(screen.getByText('1 of 2 sharing')).toBeOnTheScreen();
  });
});

describe('Trailkin Plus', () => {
  async function renderPaidReadiness({ dayCount, productId }) {
    const settings = { plannedStart: START_MS + dayCount * DAY_MS };
    const { ana, server } = await renderReadiness({ settings });
    await runInAct(() => unlockPlus({ server, services: ana.services, productId }));
  }

  test('warns when the 7 days of offline trust end before the planned start', async () => {
    await renderPaidReadiness({ dayCount: 8 });

    expect(screen.getByText('Go online before you set off')).toBeOnTheScreen();
  });

  test('warns when the subscription expires before the planned start', async () => {
    await renderPaidReadiness({ dayCount: 400, productId: 'plus_annual' });

    expect(screen.getByText('Trailkin Plus runs out before this trip')).toBeOnTheScreen();
  });

  test('does not warn about a start within the trusted days', async () => {
    await renderPaidReadiness({ dayCount: 6 });

    expect(screen.queryByText(/Trailkin Plus/)).toBeNull();
  });
});
