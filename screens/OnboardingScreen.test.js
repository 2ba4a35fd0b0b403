import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createSinglePhone } from '../tests/support/createSinglePhone.js';
import { renderApp } from '../tests/support/renderApp.js';
import { fillField, pressButton, pressByRole, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function renderFreshInstall({ permission = 'undetermined' } = {}) {
  const phone = await createSinglePhone({ displayName: null });
  phone.location.setStatus({ permission, backgroundPermission: 'undetermined' });
  phone.notifications.setPermission('undetermined');
  await renderApp(phone);
  return phone;
}

async function submitName(displayName) {
  fillField('Your name', displayName);
  await pressButton('Continue');
}

test('shows the disclaimer', async () => {
  await renderFreshInstall();

  expect(screen.getByText(/not an emergency service/)).toBeOnTheScreen();
});

test('hides the welcome header only while the keyboard is open', async () => {
  await renderFreshInstall();
  const event = { endCoordinates: { screenY: 500, height: 300 } };

  await runInAct(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.queryByText('Keep your group together')).toBeNull();

  await runInAct(() => DeviceEventEmitter.emit('keyboardDidHide', event));
  expect(screen.getByText('Keep your group together')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter your name'],
  ['A'.repeat(31), 'Use 30 characters or fewer'],
])('rejects the name %j', async (displayName, expectedMessage) => {
  await renderFreshInstall();

  await submitName(displayName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('saves the trimmed name and the chosen color', async () => {
  const phone = await renderFreshInstall();

  await pressByRole('radio', 'Teal');
  await submitName(' 山田 花子 ');

  expect(phone.services.settings.store.getState().profile).toMatchObject({
    displayName: '山田 花子',
    color: '#0E7490',
  });
});

test('explains location before requesting it', async () => {
  const phone = await renderFreshInstall();

  await submitName('Ana');

  expect(screen.getByText(/Shows your teammates where you are/)).toBeOnTheScreen();
  expect(await phone.location.getStatus()).toMatchObject({ permission: 'undetermined' });
});

test('requests location, background location and notifications', async () => {
  const phone = await renderFreshInstall();
  await submitName('Ana');

  await pressButton('Allow access');

  expect(phone.services.device.store.getState()).toMatchObject({
    location: { permission: 'granted', backgroundPermission: 'granted' },
    notificationPermission: 'granted',
  });
});

test('reaches the empty Trips list when location is denied', async () => {
  await renderFreshInstall({ permission: 'denied' });
  await submitName('Ana');

  await pressButton('Allow access');

  expect(screen.getByRole('heading', { name: 'No trips yet' })).toBeOnTheScreen();
});

test('requests no permission after "Not now"', async () => {
  const phone = await renderFreshInstall();
  await submitName('Ana');

  await pressButton('Not now');

  expect(screen.getByText('Hi, Ana')).toBeOnTheScreen();
  expect(await phone.location.getStatus()).toMatchObject({ permission: 'undetermined' });
});

test('leaves declining to the system prompt on iOS', async () => {
  await renderFreshInstall();
  jest.replaceProperty(Platform, 'OS', 'ios');

  await submitName('Ana');

  expect(screen.getByRole('heading', { name: 'Let your team find you' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Not now|Allow access/ })).toBeNull();
});
