import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { createSinglePhone } from '../tests/support/createSinglePhone.js';
import { renderApp } from '../tests/support/renderApp.js';
import { fillField, pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function tapNewestNotification({ notifications }) {
  return runInAct(() => notifications.respond(notifications.history.at(-1).id, 'open'));
}

test('recovers from a failed start with "Try again"', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await createSinglePhone();
  const read = jest.spyOn(phone.database, 'getAllAsync').mockRejectedValue(new Error('I/O error'));
  await phone.restart();
  await renderApp(phone);
  read.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Hi, Ana')).toBeOnTheScreen();
});

describe('the tab bar', () => {
  test.each(['Trips', 'Live', 'Alerts', 'Settings'])(
    'has the SOS button on %s during an active trip',
    async (routeName) => {
      const { phones } = await createGroup();

      await renderApp(phones[0], { routeName });

      expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
    },
  );

  test('has no SOS button before the trip starts', async () => {
    const { phones } = await createGroup({ isStarted: false });

    await renderApp(phones[0]);

    expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  });

  test('counts the open alerts', async () => {
    const { phones, simulate } = await createGroup();
    await simulate(16 * MINUTE_MS, { walking: [phones[0]] });

    await renderApp(phones[0]);

    expect(screen.getByRole('tab', { name: 'Alerts, 1 open' })).toBeOnTheScreen();
  });
});

describe('the connection pill', () => {
  test('counts the updates that wait while offline', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana);

    await runInAct(() => ana.setIsOnline(false));
    await runInAct(() => ana.reportFix());

    expect(screen.getByText('Offline · 1 update waiting')).toBeOnTheScreen();
  });

  test('disappears after reconnecting', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await renderApp(ana);

    await runInAct(() => ana.setIsOnline(true));

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('an invite link', () => {
  const INVITE_URL = 'trailkin://join/K7M4QX';

  test('opens Join when it launches the app', async () => {
    await renderApp(await createSinglePhone(), { initialUrl: INVITE_URL });

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M4QX');
  });

  test('replaces the code in an open Join form', async () => {
    const { platform } = await renderApp(await createSinglePhone(), { initialUrl: INVITE_URL });

    await runInAct(() => platform.emitUrl('trailkin://join/ABCDEF'));

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('ABCDEF');
  });

  test('opens Join at the end of onboarding on a fresh install', async () => {
    await renderApp(await createSinglePhone({ displayName: null }), { initialUrl: INVITE_URL });

    fillField('Your name', 'Ben');
    await pressButton('Continue');
    await pressButton('Allow access');

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M4QX');
  });

  test('survives a restart during onboarding', async () => {
    const phone = await createSinglePhone({ displayName: null });
    await renderApp(phone, { initialUrl: INVITE_URL });

    screen.unmount();
    await phone.restart();
    await renderApp(phone);

    expect(screen.getByText(/join with code K7M4QX/)).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  test('opens Live for an open alert', async () => {
    const { phones, simulate } = await createGroup();
    await simulate(16 * MINUTE_MS, { walking: [phones[0]] });
    await renderApp(phones[0]);

    await tapNewestNotification(phones[0]);

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  });

  test('opens the SOS screen for an SOS', async () => {
    const [ana, ben] = (await createGroup({ settings: { emergencyNote: 'Call 1414' } })).phones;
    await renderApp(ana);
    await runInAct(() => ben.services.alertActions.raiseSos());

    await tapNewestNotification(ana);
    await runInAct(() => ana.services.alertActions.acknowledgeAlert(ana.getOpenAlerts()[0].id));

    expect(screen.getByText('Call 1414')).toBeOnTheScreen();
  });

  test('opens the draft from the reminder at its planned start', async () => {
    const { phones, tripId } = await createGroup({ isStarted: false });
    await renderApp(phones[0]);
    await phones[0].notifications.showScheduled(`start:${tripId}`);

    await tapNewestNotification(phones[0]);

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  test('opens the device checks from "Tracking has stopped"', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana);
    await ana.notifications.showScheduled('tracking-stopped');

    await tapNewestNotification(ana);

    expect(screen.getByRole('button', { name: /Battery settings/ })).toBeOnTheScreen();
  });

  test('opens the trip that it reports on, also when it launches the app', async () => {
    const { phones, tripId } = await createGroup();
    await runInAct(() => phones[0].services.organizer.endTrip(tripId));
    await tapNewestNotification(phones[1]);

    await renderApp(phones[1]);

    expect(screen.getByText('Trip ended')).toBeOnTheScreen();
  });
});
