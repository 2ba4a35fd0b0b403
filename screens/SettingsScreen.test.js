import { screen } from '@testing-library/react-native';

import { createGroup } from '../tests/support/createGroup.js';
import { renderApp } from '../tests/support/renderApp.js';
import { fillField, pressButton, pressByRole, runInAct } from '../tests/support/screenActions.js';

jest.useFakeTimers();

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function renderSettings() {
  const group = await createGroup();
  const [ana, ben] = group.phones;
  await renderApp(ben, { routeName: 'Settings' });
  return { ...group, ana, ben };
}

async function deleteAllData() {
  await pressButton(/Delete all my data/);
  await pressButton('Delete everything');
}

test('sends a changed name and color to teammates', async () => {
  const { ana, tripId } = await renderSettings();
  await pressButton(/Change name and color/);

  fillField('Your name', 'Benjamin');
  await pressByRole('radio', 'Navy');
  await pressButton('Save');

  expect(ana.services.trips.getTrip(tripId).members[1]).toMatchObject({
    label: 'Benjamin',
    color: '#1E3A8A',
  });
});

test('shows distances in miles after choosing imperial units', async () => {
  await renderSettings();

  await pressByRole('radio', /Imperial/);
  await pressByRole('tab', 'Trips');

  expect(screen.getByText('24.9 mi · 2 hikers')).toBeOnTheScreen();
});

test('turns health sharing on when the permission is granted', async () => {
  await renderSettings();
  expect(screen.getByRole('switch')).not.toBeChecked();

  await pressByRole('switch', /Share heart rate/);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('leaves health sharing off and says why when the permission is denied', async () => {
  const { ben } = await renderSettings();
  ben.health.setPermission('denied');

  await pressByRole('switch', /Share heart rate/);

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/health/i);
});

test('opens the disclaimer', async () => {
  await renderSettings();

  await pressButton(/Safety disclaimer/);

  expect(screen.getByText(/not an emergency service/)).toBeOnTheScreen();
});

test('shows the version on the About page', async () => {
  await renderSettings();

  await pressButton(/About Trailkin/);

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

describe('"Delete all my data"', () => {
  test('says that teammates keep their history before it deletes anything', async () => {
    const { ben } = await renderSettings();

    await pressButton(/Delete all my data/);

    expect(screen.getByText(/teammates’ phones keep their own history/)).toBeOnTheScreen();
    expect(ben.services.trips.listTrips()).toHaveLength(1);
  });

  test('warns the organizer of an active trip that it ends for everyone', async () => {
    const [ana] = (await createGroup()).phones;
    await renderApp(ana, { routeName: 'Settings' });

    await pressButton(/Delete all my data/);

    expect(screen.getByText(/It ends for everyone/)).toBeOnTheScreen();
  });

  test('warns that an open SOS is deleted too', async () => {
    const { ben } = await renderSettings();
    await runInAct(() => ben.services.alertActions.raiseSos());

    await pressButton(/Delete all my data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Your SOS is on/);
  });

  test('ends at an empty Onboarding', async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
  });

  test('reports data on the server until an offline deletion is confirmed', async () => {
    const { ben } = await renderSettings();
    await runInAct(() => ben.setIsOnline(false));
    await deleteAllData();
    expect(screen.getByText(/still on the server/)).toBeOnTheScreen();

    await runInAct(() => ben.setIsOnline(true));
    await runInAct(ben.services.runTick);

    expect(screen.queryByText(/still on the server/)).toBeNull();
  });
});
