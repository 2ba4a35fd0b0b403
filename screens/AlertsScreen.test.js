import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { createPoint } from '../tests/support/geoFixtures.js';
import { navigateTo, renderApp } from '../tests/support/renderApp.js';

jest.useFakeTimers();

const ALERTS = { routeName: 'Alerts' };

test('says "No alerts" when there are none', async () => {
  const [ana] = (await createGroup()).phones;

  await renderApp(ana, ALERTS);

  expect(screen.getByRole('heading', { name: 'No alerts' })).toBeOnTheScreen();
});

test('warns that alerts may not arrive while offline', async () => {
  const [ana] = (await createGroup()).phones;
  await ana.setIsOnline(false);

  await renderApp(ana, ALERTS);

  expect(screen.getByText(/New alerts and SOS may not reach you/)).toBeOnTheScreen();
});

test('keeps an acknowledged alert active and names who acknowledged it', async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
  await renderApp(ana, ALERTS);

  fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' }));

  expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Active' })).toBeOnTheScreen();
});

test('moves an alert to Resolved with the reason', async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
  await renderApp(ana, ALERTS);

  await act(() => simulate(MINUTE_MS, { walking: [ben], northM: 0 }));

  expect(screen.queryByRole('heading', { name: 'Active' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Off route · Ben' })).toHaveTextContent(
    /Back on route at/,
  );
});

test("shows the distance and bearing to an open alert's teammate", async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await ana.reportFix({ eastM: 60 });
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await renderApp(ana, ALERTS);

  expect(screen.getByText('200 m · N 0° from you')).toBeOnTheScreen();
});

test('shows a low battery on a lost-contact alert', async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  ben.battery.setStatus({ level: 0.04 });
  await simulate(MINUTE_MS, { walking: [ana, ben] });
  await simulate(16 * MINUTE_MS, { walking: [ana] });

  await renderApp(ana, ALERTS);

  expect(screen.getByRole('button', { name: 'Lost contact with Ben' })).toHaveTextContent(
    /Last position 16 min ago.*Battery was low: 4%/,
  );
});

test('lists a no-movement alert during a break, and names the break', async () => {
  const {
    phones: [ana, ben],
    clock,
    simulate,
  } = await createGroup();
  await ben.services.breaks.startBreak(clock.now() + HOUR_MS);
  await simulate(25 * MINUTE_MS, { walking: [ana], standing: [ben] });

  await renderApp(ana, ALERTS);

  expect(screen.getByRole('button', { name: 'Ben is not moving' })).toHaveTextContent(
    /On a break until/,
  );
});

test('does not let the sender acknowledge their own SOS', async () => {
  const [ana] = (await createGroup()).phones;
  await ana.services.alertActions.raiseSos();

  await renderApp(ana, ALERTS);

  expect(screen.getByText('Your SOS is on')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('switches Live from the radar to the map and centers it on a pressed alert', async () => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
  const [{ lat, lon }] = ana.getOpenAlerts();
  await renderApp(ana, { routeName: 'Live' });
  fireEvent.press(screen.getByRole('radio', { name: 'Radar' }));
  await navigateTo('Alerts');

  fireEvent.press(screen.getByRole('button', { name: 'Ben is off route' }));

  const message = (await screen.findByTestId('map')).props.receivedMessages.at(-1);
  expect(message.changes.focus).toMatchObject({ lat, lon });
});

test.each([
  ['an open alert where its member is now', 'Ben is off route', 300, { northM: 300, eastM: 120 }],
  ['a resolved alert where it was raised', 'Off route · Ben', 0, { northM: 200, eastM: 60 }],
])('centers the map on %s', async (_, name, laterNorthM, expectedOffset) => {
  const {
    phones: [ana, ben],
    simulate,
  } = await createGroup();
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
  await simulate(MINUTE_MS, { walking: [ben], northM: laterNorthM });
  await renderApp(ana, ALERTS);

  fireEvent.press(screen.getByRole('button', { name }));

  const message = (await screen.findByTestId('map')).props.receivedMessages.at(-1);
  expect(message.changes.focus).toMatchObject(createPoint(expectedOffset));
});
