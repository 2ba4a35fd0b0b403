import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { createPoint } from '../tests/support/geoFixtures.js';
import { getMapMessages } from '../tests/support/mapBridge.js';
import { renderApp } from '../tests/support/renderApp.js';

jest.useFakeTimers();

const LIVE = { routeName: 'Live' };

function getTeamRow(name) {
  return screen.getByLabelText(new RegExp(`^${name}, `));
}

describe('the team list', () => {
  test('shows status, distance, bearing, path, age and a low battery', async () => {
    const {
      phones: [ana, ben],
      simulate,
    } = await createGroup();
    ben.battery.setStatus({ level: 0.12 });
    await simulate(2 * MINUTE_MS, { walking: [ben], standing: [ana] });

    await renderApp(ana, LIVE);

    expect(getTeamRow('Ben')).toHaveAccessibleName(
      'Ben, Moving, 120 m, E 90°, Online · 0 s ago, battery 12% low',
    );
  });

  test('marks a teammate as stale as time passes without an update', async () => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await ben.reportFix();
    await renderApp(ana, LIVE);

    await act(() => clock.advance(7 * MINUTE_MS));

    expect(getTeamRow('Ben')).toHaveAccessibleName(/No update, Stale · 7 min ago/);
  });

  test('flags distances when the own position is old', async () => {
    const {
      phones: [ana, ben],
      clock,
    } = await createGroup();
    await ana.reportFix();
    await clock.advance(8 * MINUTE_MS);
    await ben.reportFix({ eastM: 300 });

    await renderApp(ana, LIVE);

    expect(screen.getByText('~300 m')).toBeOnTheScreen();
    expect(screen.getByText('Your position is 8 min old')).toBeOnTheScreen();
  });

  test("shows the uncertainty of a teammate's approximate position", async () => {
    const [ana, ben] = (await createGroup()).phones;
    await ben.reportFix({ accuracyM: 2000 });

    await renderApp(ana, LIVE);

    expect(screen.getByText('Accurate to 2.0 km')).toBeOnTheScreen();
  });

  test('renders only the row of the teammate whose position arrives', async () => {
    const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await chloe.reportFix({ eastM: 100 });
    await renderApp(ana, LIVE);
    // Each render of a row gives its host element a new props object.
    const previousProps = { Ben: getTeamRow('Ben').props, Chloe: getTeamRow('Chloe').props };

    await act(() => ben.reportFix({ eastM: 300 }));

    const renderedNames = ['Ben', 'Chloe'].filter(
      (name) => getTeamRow(name).props !== previousProps[name],
    );
    expect(renderedNames).toEqual(['Ben']);
  });

  test('warns a lone organizer that nobody receives their SOS', async () => {
    const [ana] = (await createGroup({ names: ['Ana'] })).phones;

    await renderApp(ana, LIVE);

    expect(screen.getByText(/Nobody gets your alerts or SOS/)).toBeOnTheScreen();
  });
});

describe('pressing a row', () => {
  test('centers the map on that teammate', async () => {
    const [ana, ben] = (await createGroup()).phones;
    await ben.reportFix({ eastM: 300 });
    await renderApp(ana, LIVE);

    fireEvent.press(getTeamRow('Ben'));

    const message = getMapMessages().at(-1);
    expect(message.changes.focus).toMatchObject(createPoint({ eastM: 300 }));
  });

  test('shows accuracy, age, battery and route progress', async () => {
    const [ana, ben] = (await createGroup()).phones;
    await ben.reportFix({ eastM: 300, accuracyM: 8 });
    await renderApp(ana, LIVE);

    fireEvent.press(getTeamRow('Ben'));

    expect(screen.getByText('Within 8 m · 0 s ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 90%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route progress: 300 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance left: 39.7 km')).toBeOnTheScreen();
  });

  test('shows the heart rate and steps that the teammate shares', async () => {
    const {
      phones: [ana, ben],
      clock,
      simulate,
    } = await createGroup();
    ben.health.setHeartRate({ beatsPerMinute: 132, measuredAt: clock.now() });
    ben.health.setSteps(4200);
    await ben.services.health.setEnabled(true);
    await simulate(MINUTE_MS, { walking: [ben] });
    await renderApp(ana, LIVE);

    fireEvent.press(getTeamRow('Ben'));

    expect(screen.getByLabelText('Heart rate: 132 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Walked: 4,200 steps')).toBeOnTheScreen();
  });
});

describe('the sharing count', () => {
  test('counts only members with a fresh position', async () => {
    const [ana, ben] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
    await ana.reportFix();
    await ben.reportFix();

    await renderApp(ana, LIVE);

    expect(screen.getByText('2 of 3 sharing')).toBeOnTheScreen();
  });

  test('drops this phone as soon as its location services are off', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.reportFix();
    await renderApp(ana, LIVE);

    ana.location.setStatus({ areServicesEnabled: false });
    await act(() => ana.services.runTick());

    expect(screen.getByText('0 of 2 sharing')).toBeOnTheScreen();
  });

  test('omits this phone while it tracks before the start', async () => {
    const {
      phones: [, ben],
      tripId,
    } = await createGroup({ isStarted: false });
    await ben.services.membership.startTrackingEarly(tripId);
    await renderApp(ben, LIVE);

    await act(() => ben.reportFix());

    expect(screen.getByText('0 of 2 sharing')).toBeOnTheScreen();
    expect(screen.getByText('Tracking on this phone only')).toBeOnTheScreen();
  });

  test('is replaced by the connection state while offline', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await ana.reportFix();

    await renderApp(ana, LIVE);

    expect(screen.queryByText(/sharing/)).toBeNull();
    expect(screen.getByText('Offline · 1 update waiting')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test.each([
    [{ permission: 'denied' }, /Your position is not shared/, 'openSettings'],
    [{ areServicesEnabled: false }, /Location services are off/, 'openLocationSettings'],
    [{ isPrecise: false }, /Off-route alerts cannot work/, 'openSettings'],
    [{ backgroundPermission: 'denied' }, /Updates stop when the app is closed/, 'openSettings'],
  ])(
    'the location status %j shows %s with a link to %s',
    async (status, expectedText, methodName) => {
      const [ana] = (await createGroup()).phones;
      ana.location.setStatus(status);
      await ana.services.runTick();
      const { platform } = await renderApp(ana, LIVE);

      fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(platform.getCalls(methodName)).toHaveLength(1);
    },
  );

  test('the own position is not presented as shared while offline', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await ana.reportFix();

    await renderApp(ana, LIVE);

    expect(screen.getByText('0 s ago · Your team may not see where you are')).toBeOnTheScreen();
  });

  test('a failed database write is shown', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana, LIVE);
    ana.database.setIsDiskFull(true);

    await act(() => ana.reportFix());

    expect(screen.getByText('This phone cannot save')).toBeOnTheScreen();
  });
});
