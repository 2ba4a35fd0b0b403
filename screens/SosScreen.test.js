import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { flushPromises } from '../tests/support/flushPromises.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

const ENTRY_POINTS = [
  ['Live', 'SOS'],
  ['Sos', 'Hold to send SOS'],
];

async function holdButton(name, durationMs) {
  await userEvent.longPress(screen.getByRole('button', { name }), { duration: durationMs });
  await act(flushPromises);
}

describe('raising an SOS', () => {
  test.each(ENTRY_POINTS)(
    'a 3-second hold on %s reaches a teammate and shows its delivery',
    async (routeName, buttonName) => {
      const [ana, ben] = (await createGroup()).phones;
      await renderApp(ana, { routeName });

      await holdButton(buttonName, 3000);

      expect(ben.getOpenAlerts()).toMatchObject([{ type: 'sos', memberId: ana.memberId }]);
      expect(screen.getByText('Sent via online')).toBeOnTheScreen();
      expect(screen.getByText('Nobody has seen it yet')).toBeOnTheScreen();
    },
  );

  test.each(ENTRY_POINTS)(
    'an SOS held on %s is sent every 10 s after its screen is closed',
    async (routeName, buttonName) => {
      const {
        phones: [ana],
        clock,
      } = await createGroup();
      await renderApp(ana, { routeName });
      await holdButton(buttonName, 3000);
      await pressButton('Back');
      const commitWrites = jest.spyOn(ana.backend, 'commitWrites');

      await runInAct(() => clock.advance(30 * SECOND_MS));

      const [{ id: sosId }] = ana.getOpenAlerts();
      expect(commitWrites.mock.calls.filter(([[write]]) => write.id === sosId)).toHaveLength(3);
    },
  );

  test('a member without teammates is told that an SOS alerts nobody', async () => {
    const [ana] = (await createGroup({ names: ['Ana'] })).phones;

    await renderApp(ana, { routeName: 'Sos' });

    expect(screen.getByText('Nobody else is on this trip')).toBeOnTheScreen();
  });

  test('a release just before 3 seconds sends nothing and says that the SOS is off', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana);

    await holdButton('SOS', 2900);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(ana.getAlerts()).toEqual([]);
    expect(screen.getByText('Your SOS is off')).toBeOnTheScreen();
  });

  test('vibrates each second of the hold and on completion', async () => {
    const [ana] = (await createGroup()).phones;
    const { platform } = await renderApp(ana);

    await holdButton('SOS', 3000);

    expect(platform.getCalls('vibrate')).toEqual(['tick', 'tick', 'tick', 'success']);
  });

  test('the accessibility action raises the SOS without a hold', async () => {
    const [ana, ben] = (await createGroup()).phones;
    await renderApp(ana);

    fireEvent(screen.getByRole('button', { name: 'SOS' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'completeHold' },
    });
    await act(flushPromises);

    expect(ben.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
  });

  test('a render error leaves a way to raise the SOS', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const [ana, ben] = (await createGroup()).phones;
    function DateTimeField() {
      throw new Error('DateTimeField failed to render');
    }
    await renderApp(ana, { routeName: 'TripForm', platformOverrides: { DateTimeField } });
    consoleError.mockRestore();

    await holdButton('Hold to send SOS', 3000);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByText('Sent via online')).toBeOnTheScreen();
    expect(ben.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
  });
});

describe('the own SOS', () => {
  test('says "Not sent yet" while offline', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await ana.services.alertActions.raiseSos();

    await renderApp(ana, { routeName: 'Sos' });

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Sent via|nearby/i)).toBeNull();
  });

  test('says that an answer may not arrive when the connection is lost after sending', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.services.alertActions.raiseSos();
    await renderApp(ana, { routeName: 'Sos' });

    await runInAct(() => ana.setIsOnline(false));

    expect(screen.getByText(/an answer may not reach you/)).toBeOnTheScreen();
  });

  test('shows on the tab bar button that it is not sent while offline', async () => {
    const [ana] = (await createGroup()).phones;
    await ana.setIsOnline(false);
    await ana.services.alertActions.raiseSos();

    await renderApp(ana, { routeName: 'Settings' });

    expect(screen.getByRole('button', { name: 'SOS not sent' })).toBeOnTheScreen();
  });

  test('can be raised again after the end of the trip closed it', async () => {
    const {
      phones: [ana, ben],
      tripId,
      clock,
    } = await createGroup();
    const sosId = await ben.services.alertActions.raiseSos();
    await flushPromises();
    await ana.services.alertActions.acknowledgeAlert(sosId);
    await renderApp(ben, { routeName: 'Sos' });
    await runInAct(() => ana.services.organizer.endTrip(tripId));
    await act(() => clock.advance(MINUTE_MS));

    await holdButton('Hold to send SOS', 3000);

    expect(ana.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
  });

  test('names the teammate who acknowledged it', async () => {
    const [ana, ben] = (await createGroup()).phones;
    const sosId = await ana.services.alertActions.raiseSos();
    await renderApp(ana, { routeName: 'Sos' });

    await act(() => ben.services.alertActions.acknowledgeAlert(sosId));

    expect(await screen.findByText('Seen by Ben')).toBeOnTheScreen();
    expect(screen.queryByText('Nobody has seen it yet')).toBeNull();
  });

  test('stays on when the cancellation is not confirmed', async () => {
    const [ana, ben] = (await createGroup()).phones;
    await ana.services.alertActions.raiseSos();
    await renderApp(ana, { routeName: 'Sos' });

    await pressButton('Cancel SOS');
    await pressButton('Keep SOS on');

    expect(ben.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
  });

  test('is cancelled after the second confirmation', async () => {
    const [ana, ben] = (await createGroup()).phones;
    await ana.services.alertActions.raiseSos();
    await renderApp(ana, { routeName: 'Sos' });

    await pressButton('Cancel SOS');
    await pressButton('Yes, cancel SOS');

    expect(ben.getAlerts()).toMatchObject([{ type: 'sos', resolution: 'cancelled' }]);
    expect(screen.getByText(/^Cancelled at/)).toBeOnTheScreen();
  });

  test('warns that teammates may not be listening when it arrives after the trip ended', async () => {
    const {
      phones: [ana, ben],
      tripId,
      clock,
    } = await createGroup();
    await ben.setIsOnline(false);
    await ana.services.organizer.endTrip(tripId);
    await clock.advance(MINUTE_MS);
    await ben.services.alertActions.raiseSos();
    await renderApp(ben, { routeName: 'Sos' });

    await act(() => ben.setIsOnline(true));

    expect(await screen.findByText(/may no longer be listening/)).toBeOnTheScreen();
  });
});
