import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { START_MS } from '../../tests/support/geoFixtures.js';
import { renderTripScreen } from '../../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

describe('starting', () => {
  test('opens the Live tab at once when everyone is ready', async () => {
    await renderTripScreen('TripDetail', { isStarted: false });

    await pressButton('Start trip');

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  });

  test('names who is not ready and waits for a confirmation', async () => {
    const { ben, server, tripId } = await renderTripScreen('TripDetail', { isStarted: false });
    await runInAct(() => ben.battery.setStatus({ level: 0.2 }));

    await pressButton('Start trip');

    expect(screen.getByText('Check battery: Ben')).toBeOnTheScreen();
    expect(server.getTrip(tripId).state).toBe('draft');
  });

  test('warns about a start that is a day early', async () => {
    const settings = { plannedStart: START_MS + DAY_MS };
    await renderTripScreen('TripDetail', { isStarted: false, settings });

    await pressButton('Start trip');

    expect(screen.getByText(/^Planned for/)).toBeOnTheScreen();
  });

  test('warns an organizer who has denied background location', async () => {
    const { ana } = await renderTripScreen('TripDetail', { isStarted: false });
    ana.location.setStatus({ backgroundPermission: 'denied' });
    await runInAct(ana.services.runTick);

    await pressButton('Start trip');

    expect(screen.getByText('Check background location: You')).toBeOnTheScreen();
  });

  test('starts a trip without a route after the warning', async () => {
    const { server, tripId } = await renderTripScreen('TripDetail', {
      isStarted: false,
      route: null,
    });

    await pressButton('Start trip');
    await pressButton('Start anyway');

    expect(server.getTrip(tripId).state).toBe('active');
  });

  test('lets an offline teammate start tracking on their own phone', async () => {
    const { ben } = await renderTripScreen('TripDetail', { viewer: 'ben', isStarted: false });
    await runInAct(() => ben.setIsOnline(false));

    await pressButton('Start tracking on this phone');
    await pressButton('Start tracking');

    expect(ben.location.getMode()).toBe('background');
  });

  test('does not claim to be tracking early while location is denied', async () => {
    const { ben } = await renderTripScreen('TripDetail', { viewer: 'ben', isStarted: false });
    ben.location.setStatus({ permission: 'denied' });
    await runInAct(ben.services.runTick);

    await pressButton('Start tracking on this phone');
    await pressButton('Start tracking');

    expect(screen.getByText('This team cannot see you')).toBeOnTheScreen();
    expect(screen.queryByText('Tracking started on this phone')).toBeNull();
  });
});

describe('ending', () => {
  test('names a teammate with an open SOS', async () => {
    const { ana, ben } = await renderTripScreen('TripDetail');
    await runInAct(() => ben.services.alertActions.raiseSos());
    await runInAct(() => ana.services.alertActions.acknowledgeAlert(ana.getOpenAlerts()[0].id));

    await pressButton('End trip');

    expect(screen.getByText('Open SOS: Ben')).toBeOnTheScreen();
  });

  test('names a teammate with a stale position', async () => {
    const { ana, ben, simulate } = await renderTripScreen('TripDetail');
    await runInAct(() => ben.reportFix());
    await runInAct(() => simulate(7 * MINUTE_MS, { walking: [ana] }));

    await pressButton('End trip');

    expect(screen.getByText('Last position 7 min ago: Ben')).toBeOnTheScreen();
  });

  test('names a teammate who is off route', async () => {
    const { ben, simulate } = await renderTripScreen('TripDetail');
    await runInAct(() => simulate(MINUTE_MS, { walking: [ben], northM: 200 }));

    await pressButton('End trip');

    expect(screen.getByText('Ben is off route')).toBeOnTheScreen();
  });

  test('names teammates without a position on one line', async () => {
    await renderTripScreen('TripDetail', { names: ['Ana', 'Ben', 'Ben'] });

    await pressButton('End trip');

    expect(screen.getByText('No position yet: Ben, Ben (2)')).toBeOnTheScreen();
  });

  test('warns an offline organizer that an SOS may not have arrived', async () => {
    const { ana } = await renderTripScreen('TripDetail');
    await runInAct(() => ana.setIsOnline(false));

    await pressButton('End trip');

    expect(screen.getByText(/There may be an SOS/)).toBeOnTheScreen();
  });

  test('ends the trip for teammates', async () => {
    const { ben, tripId } = await renderTripScreen('TripDetail');

    await pressButton('End trip');
    await pressButton('End for everyone');

    expect(ben.services.trips.getTrip(tripId).state).toBe('ended');
  });

  test('shows an offline end as pending until the server has it', async () => {
    const { ana } = await renderTripScreen('TripDetail');
    await runInAct(() => ana.setIsOnline(false));
    await pressButton('End trip');
    await pressButton('End for everyone');
    expect(screen.getByText('End not sent yet')).toBeOnTheScreen();

    await runInAct(() => ana.setIsOnline(true));

    expect(screen.queryByText('End not sent yet')).toBeNull();
  });

  test('cancels a draft', async () => {
    await renderTripScreen('TripDetail', { isStarted: false });

    await pressButton(/Cancel trip/);
    await pressButton('Cancel for everyone');

    expect(screen.getByText('Trip cancelled')).toBeOnTheScreen();
  });
});
