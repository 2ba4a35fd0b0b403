import { screen } from '@testing-library/react-native';

import { createGroup } from '../tests/support/createGroup.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

async function renderMembers({ viewerIndex = 0, ...groupOptions } = {}) {
  const group = await createGroup({ isStarted: false, ...groupOptions });
  const params = { tripId: group.tripId };
  await renderApp(group.phones[viewerIndex], { routeName: 'Members', params });
  return group;
}

test('shows the organizer what a teammate still needs', async () => {
  const [, ben] = (await renderMembers()).phones;

  ben.notifications.setPermission('denied');
  await runInAct(() => ben.battery.setStatus({ level: 0.3 }));

  expect(screen.getByText('Needs notifications, battery')).toBeOnTheScreen();
});

test('lists a member who is not ready first', async () => {
  const [, ben] = (await renderMembers()).phones;

  await runInAct(() => ben.battery.setStatus({ level: 0.3 }));

  const names = screen.getAllByText(/^(Ana|Ben)$/).map((text) => text.props.children);
  expect(names).toEqual(['Ben', 'Ana']);
});

test('distinguishes two members with the same name', async () => {
  await renderMembers({ names: ['Ana', 'Ana'] });

  expect(screen.getByRole('button', { name: 'Remove Ana (2)' })).toBeOnTheScreen();
});

test('removes a member and shows a new join code', async () => {
  const { joinCode } = await renderMembers();

  await pressButton('Remove Ben');
  await pressButton('Remove');

  expect(screen.queryByText('Ben')).toBeNull();
  expect(screen.getByRole('img', { name: /^Join code/ })).not.toHaveTextContent(joinCode);
});

test('says that a removal needs a connection', async () => {
  const [ana] = (await renderMembers()).phones;
  await runInAct(() => ana.setIsOnline(false));

  await pressButton('Remove Ben');
  await pressButton('Remove');

  expect(screen.getByRole('alert')).toHaveTextContent('Removing a member needs a connection');
});

test('offers no removal to a teammate', async () => {
  await renderMembers({ viewerIndex: 1 });

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});
