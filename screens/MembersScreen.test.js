import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../functions/contract/time.js';
import { renderTripScreen } from '../tests/support/renderTripScreen.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

function renderMembers(options) {
  return renderTripScreen('Members', { isStarted: false, ...options });
}

test('shows the organizer what a teammate still needs', async () => {
  const { ben } = await renderMembers();

  ben.notifications.setPermission('denied');
  await runInAct(() => ben.battery.setStatus({ level: 0.3 }));

  expect(screen.getByText('Needs notifications, battery')).toBeOnTheScreen();
});

test('does not call a teammate without background location ready', async () => {
  const { ben } = await renderMembers();

  ben.location.setStatus({ backgroundPermission: 'denied' });
  await runInAct(ben.services.device.refreshStatus);

  expect(screen.getByText('Needs background location')).toBeOnTheScreen();
  expect(screen.getByText('Not ready')).toBeOnTheScreen();
});

test('lists a member who is not ready first', async () => {
  const { ben } = await renderMembers();

  await runInAct(() => ben.battery.setStatus({ level: 0.3 }));

  const names = screen.getAllByText(/^(Ana|Ben)$/).map((text) => text.props.children);
  expect(names).toEqual(['Ben', 'Ana']);
});

test('shows an open alert in place of "Sharing"', async () => {
  const { ben, simulate } = await renderMembers({ isStarted: true });

  await runInAct(() => simulate(MINUTE_MS, { walking: [ben], northM: 200 }));

  expect(screen.getByText('Off route')).toBeOnTheScreen();
  expect(screen.queryByText('Sharing')).toBeNull();
});

test('says how a teammate without a position starts sharing', async () => {
  await renderMembers({ isStarted: true });

  expect(screen.getByText(/no position yet to open Trailkin/)).toBeOnTheScreen();
});

test('keeps a member who left in the list', async () => {
  const { ben, tripId } = await renderMembers();

  await runInAct(() => ben.services.membership.leaveTrip(tripId));

  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.getByText('Left')).toBeOnTheScreen();
});

test('distinguishes two members with the same name', async () => {
  await renderMembers({ names: ['Ana', 'Ana'] });

  expect(screen.getByRole('button', { name: 'Remove Ana (2)' })).toBeOnTheScreen();
});

test('removes a member and shows a new join code', async () => {
  const { joinCode } = await renderMembers();

  await pressButton('Remove Ben');
  await pressButton('Remove');

  expect(screen.getByText('Removed')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Join code/ })).not.toHaveTextContent(joinCode);
});

test('says that a removal needs a connection', async () => {
  const { ana } = await renderMembers();
  await runInAct(() => ana.setIsOnline(false));

  await pressButton('Remove Ben');
  await pressButton('Remove');

  expect(screen.getByRole('alert')).toHaveTextContent('Removing a member needs a connection');
});

test('offers no removal to a teammate', async () => {
  await renderMembers({ viewer: 'ben' });

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});
