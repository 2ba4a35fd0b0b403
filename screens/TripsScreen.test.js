import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../functions/contract/time.js';
import { createGroup, createTripSettings } from '../tests/support/createGroup.js';
import { createSinglePhone } from '../tests/support/createSinglePhone.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

function createTrip(phone, name) {
  return phone.services.organizer.createTrip({
    settings: createTripSettings({ name }),
    route: null,
  });
}

test('offers both ways to get a trip in the empty state', async () => {
  await renderApp(await createSinglePhone());

  expect(screen.getByRole('heading', { name: 'No trips yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New trip' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test('lists the active trip before upcoming and past trips', async () => {
  const [ana] = (await createGroup({ settings: { name: 'Trip today' } })).phones;
  await ana.services.organizer.endTrip(await createTrip(ana, 'Trip ended'));
  await createTrip(ana, 'Trip planned');

  await renderApp(ana);

  const names = screen.getAllByText(/^Trip \w+$/).map((text) => text.props.children);
  expect(names).toEqual(['Trip today', 'Trip planned', 'Trip ended']);
});

test('lists a trip that ended a month before the launch', async () => {
  const { phones, tripId, clock } = await createGroup({ names: ['Ana'] });
  await phones[0].services.organizer.endTrip(tripId);
  clock.setTime(clock.now() + 30 * DAY_MS);
  await phones[0].restart();

  await renderApp(phones[0]);

  expect(screen.getByRole('button', { name: /Lake loop/ })).toHaveTextContent(/Ended/);
});

test('shows the year of a trip from an earlier year', async () => {
  const { phones, tripId, clock } = await createGroup({ names: ['Ana'] });
  await phones[0].services.organizer.endTrip(tripId);
  const tripYear = new Date(clock.now()).getFullYear();
  clock.setTime(clock.now() + 400 * DAY_MS);

  await renderApp(phones[0]);

  expect(screen.getByText(new RegExp(` ${tripYear}$`))).toBeOnTheScreen();
});

test('counts the open alerts on the active trip', async () => {
  const { phones, simulate } = await createGroup();
  await simulate(16 * MINUTE_MS, { walking: [phones[0]] });

  await renderApp(phones[0]);

  expect(screen.getByRole('button', { name: /Lake loop/ })).toHaveTextContent(/1 alert/);
});

test('marks the active trip as not sharing while location services are off', async () => {
  const [ana] = (await createGroup()).phones;
  await renderApp(ana);

  ana.location.setStatus({ areServicesEnabled: false });
  await runInAct(ana.services.runTick);

  expect(screen.getByRole('button', { name: /Lake loop/ })).toHaveTextContent(/Not sharing/);
});

describe.each([
  [{ permission: 'denied' }, 'Location is not allowed', 'openSettings'],
  [{ areServicesEnabled: false }, 'Location services are off', 'openLocationSettings'],
  [{ isPrecise: false }, 'Your location is approximate', 'openSettings'],
  [{ backgroundPermission: 'denied' }, /^Updates stop when the app is closed/, 'openSettings'],
])('during a trip with the location status %j', (status, expectedText, expectedMethodName) => {
  test('shows a banner that links to the system settings', async () => {
    const [ana] = (await createGroup()).phones;
    const { platform } = await renderApp(ana);
    ana.location.setStatus(status);
    await runInAct(ana.services.runTick);

    await pressButton('Open settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(platform.getCalls(expectedMethodName)).toHaveLength(1);
  });
});

test('shows a banner when the system refuses to start location updates', async () => {
  const { phones, tripId } = await createGroup({ isStarted: false });
  jest.spyOn(phones[0].location, 'startUpdates').mockRejectedValue(new Error('Not allowed'));
  await renderApp(phones[0]);

  await runInAct(() => phones[0].services.organizer.startTrip(tripId));

  expect(screen.getByText('Location could not be started')).toBeOnTheScreen();
});

test('shows a banner when notifications are off during a trip', async () => {
  const [ana] = (await createGroup()).phones;
  await renderApp(ana);

  ana.notifications.setPermission('denied');
  await runInAct(ana.services.runTick);

  expect(screen.getByText('Alerts cannot sound')).toBeOnTheScreen();
});

test('marks a trip that was created offline', async () => {
  const phone = await createSinglePhone();
  await phone.setIsOnline(false);
  await createTrip(phone, 'Gorge');

  await renderApp(phone);

  expect(screen.getByRole('button', { name: /Gorge/ })).toHaveTextContent(/Not online yet/);
});

describe('when a second trip starts', () => {
  async function startSecondTrip() {
    const [ana] = (await createGroup()).phones;
    const secondTripId = await createTrip(ana, 'Gorge');
    await renderApp(ana);
    await runInAct(() => ana.clock.advance(MINUTE_MS));
    await runInAct(() => ana.services.organizer.startTrip(secondTripId));
    return ana;
  }

  test('shares with the trip that the member chooses', async () => {
    const ana = await startSecondTrip();

    await pressButton('Share with Gorge');

    expect(ana.services.trips.getCurrentTrip().name).toBe('Gorge');
  });

  test('does not ask again after a restart', async () => {
    const ana = await startSecondTrip();
    await pressButton('Share with Lake loop');

    screen.unmount();
    await ana.restart();
    await renderApp(ana);

    expect(screen.queryByText('Which trip are you on?')).toBeNull();
  });

  test('marks the other trip as not sharing', async () => {
    await startSecondTrip();

    await pressButton('Share with Lake loop');

    expect(screen.getByRole('button', { name: /Gorge/ })).toHaveTextContent(/Not sharing/);
  });
});
