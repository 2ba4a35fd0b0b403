import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { createGroup } from '../../tests/support/createGroup.js';
import { getMapMessages } from '../../tests/support/mapBridge.js';
import { renderApp } from '../../tests/support/renderApp.js';
import { pressButton, runInAct } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

async function acknowledgeAfter(delayMs) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await pressButton('Acknowledge');
}

test('takes over the screen with the distance and bearing', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ana.reportFix();
  await ben.reportFix({ eastM: 300 });
  await renderApp(ana, { routeName: 'Settings' });

  await runInAct(() => ben.services.alertActions.raiseSos());

  expect(screen.getByRole('heading', { name: 'Ben needs help' })).toBeOnTheScreen();
  expect(screen.getByText('300 m · E 90° from you')).toBeOnTheScreen();
});

test('says that no position is known when it was raised without a fix', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await renderApp(ana);

  await runInAct(() => ben.services.alertActions.raiseSos());

  expect(screen.getByText('No position known')).toBeOnTheScreen();
});

test('shows the age of a 40-minute-old fix', async () => {
  const {
    phones: [ana, ben],
    clock,
  } = await createGroup();
  await ben.reportFix({ accuracyM: 10 });
  clock.setTime(clock.now() + 40 * MINUTE_MS);
  await renderApp(ana);

  await runInAct(() => ben.services.alertActions.raiseSos());

  expect(screen.getByText('Within 10 m · 40 min ago')).toBeOnTheScreen();
  expect(screen.getByText('This position is old')).toBeOnTheScreen();
});

test('tells the sender when it is acknowledged', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ben.services.alertActions.raiseSos();
  await renderApp(ana);

  await acknowledgeAfter(SECOND_MS);

  expect(ben.getOpenAlerts()).toMatchObject([{ acknowledgements: [{ memberId: ana.memberId }] }]);
});

test('keeps covering the screen when only someone else has acknowledged it', async () => {
  const [ana, ben, chloe] = (await createGroup({ names: ['Ana', 'Ben', 'Chloe'] })).phones;
  const sosId = await ben.services.alertActions.raiseSos();
  await renderApp(ana);

  await act(() => chloe.services.alertActions.acknowledgeAlert(sosId));

  expect(await screen.findByText('Acknowledged by Chloe')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
});

test('stays pinned on Live after it is acknowledged', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ben.services.alertActions.raiseSos();
  await renderApp(ana);

  await acknowledgeAfter(SECOND_MS);
  await pressButton('Show on map');
  await pressButton('Close');

  expect(screen.getByRole('radio', { name: 'Map' })).toBeChecked();
  expect(screen.getByRole('button', { name: /SOS from Ben/ })).toBeOnTheScreen();
});

test('uncovers the screen when the sender cancels it', async () => {
  const [ana, ben] = (await createGroup()).phones;
  const sosId = await ben.services.alertActions.raiseSos();
  await renderApp(ana);

  await runInAct(() => ben.services.alertActions.cancelSos(sosId));

  expect(screen.queryByText('Ben needs help')).toBeNull();
});

test('ignores a tap on Acknowledge in the moment that it appears', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await renderApp(ana);
  await runInAct(() => ben.services.alertActions.raiseSos());

  await acknowledgeAfter(300);

  expect(ben.getOpenAlerts()).toMatchObject([{ acknowledgements: [] }]);
});

test('puts no pin on the map when it was raised without a fix', async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ben.services.alertActions.raiseSos();
  await renderApp(ana);
  await acknowledgeAfter(SECOND_MS);

  await pressButton('Show on map');

  const [message] = getMapMessages();
  expect(message.changes).toMatchObject({ alerts: [], focus: null });
});

test("prefills an SMS with the sender's coordinates", async () => {
  const [ana, ben] = (await createGroup()).phones;
  await ana.reportFix();
  await ben.reportFix({ lat: 46.67492, lon: 8.00321 });
  await ben.services.alertActions.raiseSos();
  const { platform } = await renderApp(ana);

  await pressButton('Text position');

  expect(platform.getCalls('composeSms')).toEqual([
    expect.stringContaining('Ben needs help. Position 46.67492, 8.00321'),
  ]);
});

describe('with an SOS from Ben and a later one from Chloe', () => {
  beforeEach(async () => {
    const {
      phones: [ana, ben, chloe],
      clock,
    } = await createGroup({ names: ['Ana', 'Ben', 'Chloe'] });
    await ben.services.alertActions.raiseSos();
    await clock.advance(SECOND_MS);
    await chloe.services.alertActions.raiseSos();
    await renderApp(ana);
  });

  test("shows Ben's first and says that another follows", () => {
    expect(screen.getByRole('heading', { name: 'Ben needs help' })).toBeOnTheScreen();
    expect(screen.getByText('1 more SOS after this one')).toBeOnTheScreen();
  });

  test("does not acknowledge Chloe's with a double tap on Ben's", async () => {
    await acknowledgeAfter(SECOND_MS);
    await acknowledgeAfter(200);

    expect(screen.getByText('Nobody has answered yet')).toBeOnTheScreen();
  });

  test("links from Chloe's back to Ben's once both are acknowledged", async () => {
    await acknowledgeAfter(SECOND_MS);
    await acknowledgeAfter(SECOND_MS);

    await pressButton('Also: SOS from Ben');

    expect(screen.getByRole('heading', { name: 'Ben needs help' })).toBeOnTheScreen();
  });
});
