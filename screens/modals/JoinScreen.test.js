import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createGroup } from '../../tests/support/createGroup.js';
import { createSinglePhone } from '../../tests/support/createSinglePhone.js';
import { renderApp } from '../../tests/support/renderApp.js';
import { fillField, pressButton, runInAct } from '../../tests/support/screenActions.js';

jest.useFakeTimers();

async function renderJoin() {
  const group = await createGroup({ names: ['Ana'], isStarted: false });
  const phone = await createSinglePhone({ group, displayName: 'Ben' });
  const { platform } = await renderApp(phone, { routeName: 'Join' });
  return { phone, platform, joinCode: group.joinCode };
}

async function submitCode(text) {
  fillField('Join code', text);
  await pressButton('Join trip');
}

test('opens Readiness after joining', async () => {
  const { joinCode } = await renderJoin();

  await submitCode(joinCode.toLowerCase());

  expect(screen.getByRole('button', { name: /^2 joined/ })).toBeOnTheScreen();
});

test.each([
  ['ZZZZZZ', 'Code not found'],
  ['K7M4Q0', 'Code not found'],
  ['K7M', 'Enter all 6 characters'],
])('answers the code %s with "%s"', async (code, expectedMessage) => {
  await renderJoin();

  await submitCode(code);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('announces an error to screen readers', async () => {
  await renderJoin();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await submitCode('ZZZZZZ');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code not found');
});

describe('input', () => {
  test.each([
    ['a code with a dash', '', 'k7m-4qx'],
    ['an invite message', '', 'Join “Lake loop”.\nCode: K7M4QX\ntrailkin://join/K7M4QX'],
    ['a code pasted after typed characters', 'AB', 'ABK7M4QX'],
    ['a seventh character', 'K7M4QX', 'K7M4QXA'],
  ])('holds K7M4QX after %s', async (_, firstText, secondText) => {
    await renderJoin();

    fillField('Join code', firstText);
    fillField('Join code', secondText);

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M4QX');
  });

  test('takes the code from the clipboard', async () => {
    const { platform } = await renderJoin();
    await platform.copyText('trailkin://join/K7M4QX');

    await pressButton('Paste');

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7M4QX');
  });

  test('reports pasted text that holds no code', async () => {
    await renderJoin();

    fillField('Join code', 'See you on Sunday');

    expect(screen.getByRole('alert')).toHaveTextContent('There is no join code in what you pasted');
  });
});

describe('offline', () => {
  async function submitCodeOffline() {
    const { phone, joinCode } = await renderJoin();
    await runInAct(() => phone.setIsOnline(false));
    await submitCode(joinCode);
    return phone;
  }

  test('says that joining needs a connection', async () => {
    await submitCodeOffline();

    expect(screen.getByRole('alert')).toHaveTextContent('Joining needs a connection');
  });

  test('joins with one tap after reconnecting', async () => {
    const phone = await submitCodeOffline();
    await runInAct(() => phone.setIsOnline(true));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^2 joined/ })).toBeOnTheScreen();
  });

  test('opens a trip that this member has already joined', async () => {
    const { phones, joinCode } = await createGroup({ isStarted: false });
    await phones[1].setIsOnline(false);
    await renderApp(phones[1], { routeName: 'Join' });

    await submitCode(joinCode);

    expect(screen.getByRole('heading', { name: 'Lake loop' })).toBeOnTheScreen();
  });

  test('keeps the code on Trips for a later retry', async () => {
    const phone = await submitCodeOffline();
    await pressButton('Close');
    await runInAct(() => phone.setIsOnline(true));

    await pressButton('Join now');

    expect(screen.getByRole('button', { name: /^2 joined/ })).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  async function emitCameraEvent(eventName, text) {
    await pressButton('Scan QR code');
    await runInAct(() => fireEvent(screen.getByLabelText('Camera'), eventName, text));
  }

  test('joins from the QR code of an invite', async () => {
    const { joinCode } = await renderJoin();

    await emitCameraEvent('scan', `trailkin://join/${joinCode}`);

    expect(screen.getByRole('button', { name: /^2 joined/ })).toBeOnTheScreen();
  });

  test('rejects any other QR code', async () => {
    await renderJoin();

    await emitCameraEvent('scan', 'https://example.com/menu');

    expect(screen.getByRole('alert')).toHaveTextContent('That QR code is not a Trailkin invite');
  });

  test('links to the settings when the camera is denied', async () => {
    const { platform } = await renderJoin();
    await emitCameraEvent('denied');

    await pressButton('Open settings');

    expect(platform.getCalls('openSettings')).toHaveLength(1);
  });
});
