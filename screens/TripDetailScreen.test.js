import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

/** Ana is the organizer and Ben a teammate. */
async function renderTripDetail({ viewer, ...groupOptions }) {
  const group = await createGroup(groupOptions);
  const [ana, ben] = group.phones;
  const options = { routeName: 'TripDetail', params: { tripId: group.tripId } };
  const { platform } = await renderApp({ ana, ben }[viewer], options);
  return { ...group, ana, ben, platform };
}

describe('inviting', () => {
  test('shares a message with the code and the link', async () => {
    const { platform, joinCode } = await renderTripDetail({ viewer: 'ana' });

    await pressButton('Share invite');

    expect(platform.getCalls('shareText')[0]).toContain(
      `Code: ${joinCode}\ntrailkin://join/${joinCode}`,
    );
  });

  test('copies the code from the QR panel', async () => {
    const { platform, joinCode } = await renderTripDetail({ viewer: 'ana' });

    await pressButton('Show QR code');
    await pressButton('Copy code');

    expect(platform.getCalls('copyText')).toEqual([joinCode]);
  });

  test('reports a changed code until it is dismissed', async () => {
    const { ana, tripId } = await renderTripDetail({ viewer: 'ana' });
    await runInAct(() => ana.services.trips.updateTrip(tripId, () => ({ hasCodeChanged: true })));
    expect(screen.getByText(/The join code is now/)).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText(/The join code is now/)).toBeNull();
  });
});

describe('starting', () => {
  test('opens the Live tab at once when everyone is ready', async () => {
    await renderTripDetail({ viewer: 'ana', isStarted: false });

    await pressButton('Start trip');

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  });

  test('names who is not ready and waits for a confirmation', async () => {
    const { ben, server, tripId } = await renderTripDetail({ viewer: 'ana', isStarted: false });
    await runInAct(() => ben.battery.setStatus({ level: 0.2 }));

    await pressButton('Start trip');

    expect(screen.getByText('Ben: check battery')).toBeOnTheScreen();
    expect(server.getTrip(tripId).state).toBe('draft');
  });

  test('starts a trip without a route after the warning', async () => {
    const { server, tripId } = await renderTripDetail({
      viewer: 'ana',
      isStarted: false,
      route: null,
    });

    await pressButton('Start trip');
    await pressButton('Start anyway');

    expect(server.getTrip(tripId).state).toBe('active');
  });

  test('lets an offline teammate start tracking on their own phone', async () => {
    const { ben } = await renderTripDetail({ viewer: 'ben', isStarted: false });
    await runInAct(() => ben.setIsOnline(false));

    await pressButton('Start tracking on this phone');
    await pressButton('Start tracking');

    expect(ben.location.getMode()).toBe('background');
  });
});

describe('ending', () => {
  test('names a teammate with an open SOS', async () => {
    const { ben } = await renderTripDetail({ viewer: 'ana' });
    await runInAct(() => ben.services.alertActions.raiseSos());
    await pressButton('Acknowledge');
    await pressButton('Back');

    await pressButton('End trip');

    expect(screen.getByText('Open SOS: Ben')).toBeOnTheScreen();
  });

  test('names a teammate with a stale position', async () => {
    const { ana, ben, simulate } = await renderTripDetail({ viewer: 'ana' });
    await runInAct(() => ben.reportFix());
    await runInAct(() => simulate(7 * MINUTE_MS, { walking: [ana] }));

    await pressButton('End trip');

    expect(screen.getByText('Ben: Last position 7 min ago')).toBeOnTheScreen();
  });

  test('names a teammate who is off route', async () => {
    const { ben, simulate } = await renderTripDetail({ viewer: 'ana' });
    await runInAct(() => simulate(MINUTE_MS, { walking: [ben], northM: 200 }));

    await pressButton('End trip');

    expect(screen.getByText('Ben is off route')).toBeOnTheScreen();
  });

  test('ends the trip for teammates', async () => {
    const { ben, tripId } = await renderTripDetail({ viewer: 'ana' });

    await pressButton('End trip');
    await pressButton('End for everyone');

    expect(ben.services.trips.getTrip(tripId).state).toBe('ended');
  });

  test('shows an offline end as pending until the server has it', async () => {
    const { ana } = await renderTripDetail({ viewer: 'ana' });
    await runInAct(() => ana.setIsOnline(false));
    await pressButton('End trip');
    await pressButton('End for everyone');
    expect(screen.getByText('End not sent yet')).toBeOnTheScreen();

    await runInAct(() => ana.setIsOnline(true));

    expect(screen.queryByText('End not sent yet')).toBeNull();
  });

  test('cancels a draft', async () => {
    await renderTripDetail({ viewer: 'ana', isStarted: false });

    await pressButton(/Cancel trip/);
    await pressButton('Cancel for everyone');

    expect(screen.getByText('Trip cancelled')).toBeOnTheScreen();
  });
});

describe('a teammate', () => {
  test('has none of the organizer’s actions', async () => {
    await renderTripDetail({ viewer: 'ben' });

    expect(screen.queryByRole('button', { name: /End trip|Edit trip|Family Share/ })).toBeNull();
  });

  test('stops tracking at once on leaving offline', async () => {
    const { ben } = await renderTripDetail({ viewer: 'ben' });
    await runInAct(() => ben.setIsOnline(false));

    await pressButton(/Leave trip/);
    await pressButton('Leave');

    expect(ben.location.getMode()).toBe('off');
    expect(screen.getByText('Your team does not know yet that you left')).toBeOnTheScreen();
  });

  test('is told about being removed', async () => {
    const { ana, ben, tripId } = await renderTripDetail({ viewer: 'ben' });

    await runInAct(() => ana.services.organizer.removeMember(tripId, ben.memberId));

    expect(screen.getByText('The organizer removed you from this trip')).toBeOnTheScreen();
  });

  test('sees that a share link is active', async () => {
    const { ben, tripId, clock } = await renderTripDetail({ viewer: 'ben' });

    const sharedUntil = clock.now() + HOUR_MS;
    await runInAct(() => ben.services.trips.updateTrip(tripId, () => ({ sharedUntil })));

    expect(screen.getByText('A Family Share link is active')).toBeOnTheScreen();
  });
});
