import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../functions/contract/time.js';
import { createGroup } from '../tests/support/createGroup.js';
import { flushPromises } from '../tests/support/flushPromises.js';
import { createPoint, START_MS } from '../tests/support/geoFixtures.js';
import { getMapMessages } from '../tests/support/mapBridge.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButton, pressByRole, runInAct } from '../tests/support/screenActions.js';
import { unlockPlus } from '../tests/support/unlockPlus.js';

jest.useFakeTimers();

const FIRST_FIX_MS = START_MS + 30 * SECOND_MS;

/** Ana and Ben walk for 10 minutes at 1 m/s. Halfway, Ben raises an SOS that Ana acknowledges. */
async function openReplay(platformOverrides) {
  const { clock, phones, server, simulate, tripId } = await createGroup();
  const [ana, ben] = phones;
  await simulate(5 * MINUTE_MS, { walking: phones });
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  await ana.services.alertActions.acknowledgeAlert(sosId);
  await simulate(5 * MINUTE_MS, { walking: phones });
  await ben.services.alertActions.cancelSos(sosId);
  await flushPromises();
  await ana.services.organizer.endTrip(tripId);
  await unlockPlus({ server, services: ana.services });
  await ana.setIsOnline(false);
  const { platform } = await renderApp(ana, {
    routeName: 'Replay',
    params: { tripId },
    platformOverrides,
  });
  return { ana, platform, advanceClock: (durationMs) => runInAct(() => clock.advance(durationMs)) };
}

function getLastMapChanges() {
  return getMapMessages().at(-1).changes;
}

test('opens on the first positions instead of an empty map', async () => {
  await openReplay();

  expect(screen.getAllByText(/^\d+ m of 40.0 km$/)).toHaveLength(2);
});

test.each([1, 10, 60])('at %d× a frame sends the map only the advanced time', async (speed) => {
  const { advanceClock } = await openReplay();
  await pressByRole('radio', `${speed}×`);
  await pressButton('Play');

  await advanceClock(2 * SECOND_MS);

  expect(getLastMapChanges()).toEqual({ timeMs: FIRST_FIX_MS + speed * 2 * SECOND_MS });
});

test('Pause holds the time', async () => {
  const { advanceClock } = await openReplay();
  await pressButton('Play');
  await advanceClock(SECOND_MS);

  await pressButton('Pause');
  await advanceClock(SECOND_MS);

  expect(getLastMapChanges().timeMs).toBe(FIRST_FIX_MS + MINUTE_MS);
});

test('playback holds while the app is in the background', async () => {
  const { ana, advanceClock } = await openReplay();
  await pressButton('Play');

  await runInAct(() => ana.appState.setIsForeground(false));
  await advanceClock(SECOND_MS);

  expect(getLastMapChanges().timeMs).toBe(FIRST_FIX_MS);
});

test('Play starts over after playback has reached the end', async () => {
  const { advanceClock } = await openReplay();
  await pressButton('Play');
  await advanceClock(11 * SECOND_MS);

  await pressButton('Play');

  expect(getLastMapChanges().timeMs).toBe(START_MS);
});

test("scrubbing to a quarter of the timeline shows each member's progress then", async () => {
  await openReplay();

  fireEvent(screen.getByLabelText('Timeline'), 'valueChange', 250);

  expect(screen.getAllByText('150 m of 40.0 km')).toHaveLength(2);
});

test('the event list says who acknowledged an alert and how it ended', async () => {
  await openReplay();

  await pressByRole('radio', 'Events');

  expect(screen.getByRole('button', { name: /SOS · Ben/ })).toHaveTextContent(
    /Acknowledged by Ana \(\d\d:\d\d\)Cancelled at/,
  );
});

test('pressing an alert event seeks to it and centers the map on it', async () => {
  await openReplay();
  await pressByRole('radio', 'Events');

  await pressButton(/SOS · Ben/);

  expect(getLastMapChanges()).toMatchObject({
    timeMs: START_MS + 5 * MINUTE_MS,
    focus: createPoint({ eastM: 300 }),
  });
});

test('exports a track per member through the share sheet', async () => {
  const { platform } = await openReplay();

  await pressButton('Export tracks as GPX');

  expect(platform.getCalls('shareFile')).toEqual([
    {
      name: 'Lake-loop.gpx',
      mimeType: 'application/gpx+xml',
      text: expect.stringMatching(/<name>Ana<\/name>.*<name>Ben<\/name>/s),
    },
  ]);
});

test('shows a failed export', async () => {
  await openReplay({ shareFile: () => Promise.reject(new Error('No space left on device')) });

  await pressButton('Export tracks as GPX');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not exported/);
});
