import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../functions/contract/time.js';
import { createGroup, createTripSettings } from '../tests/support/createGroup.js';
import { createSinglePhone } from '../tests/support/createSinglePhone.js';
import { flushPromises } from '../tests/support/flushPromises.js';
import { renderApp } from '../tests/support/renderApp.js';
import { renderTripScreen } from '../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

describe('inviting', () => {
  test('shares a message with the code and the link', async () => {
    const { platform, joinCode } = await renderTripScreen('TripDetail');

    await pressButton('Share invite');

    expect(platform.getCalls('shareText')[0]).toContain(
      `Code: ${joinCode}\ntrailkin://join/${joinCode}`,
    );
  });

  test('copies the code from the QR panel', async () => {
    const { platform, joinCode } = await renderTripScreen('TripDetail');

    await pressButton('Show QR code');
    await pressButton('Copy code');

    expect(platform.getCalls('copyText')).toEqual([joinCode]);
  });
});

describe('a trip created offline', () => {
  const ZERO_RANDOM = { createUuid: randomUUID, getRandomBytes: (count) => new Uint8Array(count) };

  /** Its code is AAAAAA, which a trip on the server already has. */
  async function renderOfflineTrip() {
    const group = await createGroup({ getPhoneOptions: () => ({ random: ZERO_RANDOM }) });
    const phone = await createSinglePhone({ group, random: ZERO_RANDOM });
    await phone.setIsOnline(false);
    const tripId = await phone.services.organizer.createTrip({ settings: createTripSettings() });
    await renderApp(phone, { routeName: 'TripDetail', params: { tripId } });
    return phone;
  }

  test('has a code at once, and says when teammates can join', async () => {
    await renderOfflineTrip();

    expect(screen.getByRole('img', { name: /^Join code/ })).toHaveTextContent('AAAAAA');
    expect(screen.getByText(/Teammates can join once the trip is online/)).toBeOnTheScreen();
  });

  test('reports a code collision until it is dismissed', async () => {
    const phone = await renderOfflineTrip();
    await runInAct(() => phone.setIsOnline(true));
    expect(screen.getByText(/The join code is now (?!AAAAAA)/)).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText(/The join code is now/)).toBeNull();
  });
});

describe('a teammate', () => {
  test('has none of the organizer’s actions', async () => {
    await renderTripScreen('TripDetail', { viewer: 'ben' });

    expect(screen.queryByRole('button', { name: /End trip|Edit trip|Family Share/ })).toBeNull();
  });

  test('stops tracking at once on leaving offline', async () => {
    const { ben } = await renderTripScreen('TripDetail', { viewer: 'ben' });
    await runInAct(() => ben.setIsOnline(false));

    await pressButton(/Leave trip/);
    await pressButton('Leave');

    expect(ben.location.getMode()).toBe('off');
    expect(screen.getByText('Your team does not know yet that you left')).toBeOnTheScreen();
  });

  test("is warned of a teammate's open SOS before leaving", async () => {
    const {
      phones: [ana, ben],
      tripId,
    } = await createGroup();
    const sosId = await ana.services.alertActions.raiseSos();
    await flushPromises();
    await ben.services.alertActions.acknowledgeAlert(sosId);
    await renderApp(ben, { routeName: 'TripDetail', params: { tripId } });

    await pressButton(/Leave trip/);

    expect(screen.getByText('Open SOS: Ana')).toBeOnTheScreen();
  });

  test('can join again after leaving', async () => {
    const { ben } = await renderTripScreen('TripDetail', { viewer: 'ben' });
    await pressButton(/Leave trip/);
    await pressButton('Leave');

    await pressButton(/Join again/);
    await pressButton('Join trip');

    expect(ben.location.getMode()).toBe('background');
  });

  test('is told who starts a draft', async () => {
    await renderTripScreen('TripDetail', { viewer: 'ben', isStarted: false });

    expect(screen.getByText('Waiting for Ana to start')).toBeOnTheScreen();
  });

  test('is told about being removed', async () => {
    const { ana, ben, tripId } = await renderTripScreen('TripDetail', { viewer: 'ben' });

    await runInAct(() => ana.services.organizer.removeMember(tripId, ben.memberId));

    expect(screen.getByText('The organizer removed you from this trip')).toBeOnTheScreen();
  });

  test('sees that a share link is active', async () => {
    const { ben, tripId, clock } = await renderTripScreen('TripDetail', { viewer: 'ben' });

    const sharedUntil = clock.now() + HOUR_MS;
    await runInAct(() => ben.services.trips.updateTrip(tripId, () => ({ sharedUntil })));

    expect(screen.getByText('A Family Share link is active')).toBeOnTheScreen();
  });
});
