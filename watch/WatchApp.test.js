import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../functions/contract/time.js';
import { createGroupWithWatch } from '../tests/support/createWatch.js';
import { WatchApp } from './WatchApp.js';

async function renderWatch(groupOptions) {
  const group = await createGroupWithWatch(groupOptions);
  const platform = { KeepAwake: () => <View testID="keepAwake" />, vibrate: group.watch.vibrate };
  render(<WatchApp client={group.watch.client} platform={platform} />);
  return group;
}

async function holdSosButton(durationMs) {
  jest.useFakeTimers();
  const button = screen.getByRole('button', { name: 'SOS' });
  fireEvent(button, 'pressIn');
  await act(async () => jest.advanceTimersByTime(durationMs));
  fireEvent(button, 'pressOut');
  await act(async () => jest.runOnlyPendingTimers());
  jest.useRealTimers();
}

test('shows the trip, the nearest teammate and the alert count', async () => {
  const { phones, clock } = await renderWatch();
  await phones[0].reportFix({ eastM: 0 });
  await phones[1].reportFix({ eastM: 300 });

  await act(() => clock.advance(40 * SECOND_MS));

  for (const text of ['Lake loop', '300 m', 'E 90°', 'Ben', '40 s ago', '0 alerts']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("names a teammate's SOS ahead of newer alerts", async () => {
  const { phones, simulate } = await renderWatch();
  await phones[1].services.alertActions.raiseSos();

  await act(() => simulate(2 * MINUTE_MS, { walking: [phones[1]], northM: 200 }));

  expect(screen.getByText('2 alerts')).toBeOnTheScreen();
  expect(screen.getByText('SOS from Ben')).toBeOnTheScreen();
});

test('shows the distance to the sender of an SOS instead of the nearest teammate', async () => {
  const { phones, clock } = await renderWatch({ names: ['Ana', 'Ben', 'Chloe'] });
  const [ana, ben, chloe] = phones;
  await ana.reportFix({ eastM: 0 });
  await ben.reportFix({ eastM: 20 });
  await chloe.reportFix({ eastM: 900 });

  await chloe.services.alertActions.raiseSos();
  await act(() => clock.advance(10 * SECOND_MS));

  expect(screen.getByText('900 m')).toBeOnTheScreen();
});

test('shows no distance when the sender of an SOS has no position', async () => {
  const { phones, clock } = await renderWatch({ names: ['Ana', 'Ben', 'Chloe'] });
  const [ana, ben, chloe] = phones;
  await ana.reportFix({ eastM: 0 });
  await ben.reportFix({ eastM: 20 });

  await chloe.services.alertActions.raiseSos();
  await act(() => clock.advance(10 * SECOND_MS));

  expect(screen.getByText('No position known')).toBeOnTheScreen();
});

test("shows a teammate's SOS during the wearer's own", async () => {
  const { phones, clock } = await renderWatch();

  await phones[0].services.alertActions.raiseSos();
  await phones[1].services.alertActions.raiseSos();
  await act(() => clock.advance(10 * SECOND_MS));

  expect(screen.getByText('Your SOS is on')).toBeOnTheScreen();
  expect(screen.getByText('SOS from Ben')).toBeOnTheScreen();
});

test('says that the phone is out of reach and how old the data is', async () => {
  const { link, clock } = await renderWatch();

  link.setIsInRange(false);
  await act(() => clock.advance(3 * MINUTE_MS));

  expect(screen.getByText('Phone out of reach')).toBeOnTheScreen();
  expect(screen.getByLabelText('Updated 3 min ago')).toBeOnTheScreen();
});

test('says that the phone is offline', async () => {
  const { phones, clock } = await renderWatch();

  await phones[0].setIsOnline(false);
  await act(() => clock.advance(2 * SECOND_MS));

  expect(screen.getByText('Phone is offline')).toBeOnTheScreen();
});

test('a hold of 3 s sends an SOS and shows its delivery status', async () => {
  const { clock } = await renderWatch();

  await holdSosButton(3000);
  await act(() => clock.advance(2 * SECOND_MS));

  expect(screen.getByText('Sent via online')).toBeOnTheScreen();
  expect(screen.getByText('Nobody has seen it yet')).toBeOnTheScreen();
});

test('a hold shorter than 3 s sends nothing', async () => {
  const { phones } = await renderWatch();

  await holdSosButton(2999);

  expect(phones[0].getAlerts()).toEqual([]);
});

test('an SOS held out of reach says that it is not sent', async () => {
  const { link, clock } = await renderWatch();
  link.setIsInRange(false);

  await holdSosButton(3000);
  await act(() => clock.advance(10 * SECOND_MS));

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(screen.getByText('Phone out of reach')).toBeOnTheScreen();
});

test('keeps the screen on only until the phone confirms the SOS', async () => {
  const { link, clock } = await renderWatch();
  link.setIsInRange(false);
  await holdSosButton(3000);
  expect(screen.getByTestId('keepAwake')).toBeOnTheScreen();

  link.setIsInRange(true);
  await act(() => clock.advance(2 * SECOND_MS));

  expect(screen.queryByTestId('keepAwake')).toBeNull();
});

test('an SOS with no trip under way says why it was not sent', async () => {
  await renderWatch({ isStarted: false });

  await holdSosButton(3000);

  expect(screen.getByText('SOS not sent')).toBeOnTheScreen();
  expect(screen.getByText(/You are not on a trip/)).toBeOnTheScreen();
});

test('an SOS after the end of the trip warns that the team may not be listening', async () => {
  const { phones, tripId, clock } = await renderWatch();
  await phones[0].services.organizer.endTrip(tripId);
  await act(() => clock.advance(MINUTE_MS));

  await holdSosButton(3000);

  expect(screen.getByText('Trip ended. The team may not be listening.')).toBeOnTheScreen();
});
