import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../functions/contract/time.js';
import { createSinglePhone } from '../../tests/support/createSinglePhone.js';
import { createPosition, createRoute, START_MS } from '../../tests/support/geoFixtures.js';
import { getMapMessages, postFromMap, renderWithMap } from '../../tests/support/mapBridge.js';
import { runInAct } from '../../tests/support/screenActions.js';
import { TripMap } from './TripMap.js';

const route = createRoute([{ eastM: 0 }, { eastM: 3000 }]);

function createMember(label, eastM) {
  const position = createPosition({ eastM });
  return { memberId: label, label, color: '#3D4FE6', isSelf: false, position };
}

test('sends only the marker of the member who moved', async () => {
  const members = [createMember('Ana', 0), createMember('Ben', 0)];
  renderWithMap(<TripMap route={route} members={members} />, await createSinglePhone());

  screen.rerender(
    <TripMap route={route} members={[createMember('Ana', 0), createMember('Ben', 30)]} />,
  );

  expect(getMapMessages().slice(1)).toEqual([
    {
      type: 'update',
      changes: {},
      changedMembers: [createMember('Ben', 30)],
      removedMemberIds: [],
    },
  ]);
});

test('sends the route once', async () => {
  renderWithMap(<TripMap route={route} deviationM={150} />, await createSinglePhone());

  screen.rerender(<TripMap route={{ ...route }} deviationM={300} />);

  expect(getMapMessages().map(({ changes }) => changes.route)).toEqual([route, undefined]);
});

test('removes the marker of a member who left', async () => {
  renderWithMap(<TripMap members={[createMember('Ben', 0)]} />, await createSinglePhone());

  screen.rerender(<TripMap members={[]} />);

  expect(getMapMessages().at(-1).removedMemberIds).toEqual(['Ben']);
});

test('sends only the time for a replay frame', async () => {
  const tracks = [{ memberId: 'Ana', positions: [createPosition()] }];
  renderWithMap(<TripMap tracks={tracks} timeMs={START_MS} />, await createSinglePhone());

  screen.rerender(<TripMap tracks={tracks} timeMs={START_MS + 100} />);

  expect(getMapMessages().at(-1).changes).toEqual({ timeMs: START_MS + 100 });
});

test('sends no pin for an SOS without a position', async () => {
  const sos = { id: 'sos', memberId: 'Ben', type: 'sos', lat: null, lon: null };

  renderWithMap(<TripMap alerts={[sos]} />, await createSinglePhone());

  expect(getMapMessages()[0].changes.alerts).toEqual([]);
});

test('follows the units in Settings', async () => {
  const phone = await createSinglePhone();
  renderWithMap(<TripMap />, phone);

  await runInAct(() => phone.services.settings.update({ units: 'imperial' }));

  expect(getMapMessages().at(-1).changes).toEqual({ units: 'imperial' });
});

test('answers a tile request with the bytes in base64', async () => {
  const phone = await createSinglePhone();
  const tile = { z: 0, x: 0, y: 0 };
  renderWithMap(<TripMap />, phone);

  await postFromMap({ type: 'tileRequested', requestId: 7, sourceId: 'base', tile });

  const base64 = (await phone.services.tiles.readTile('base', tile)).toString('base64');
  expect(getMapMessages().at(-1)).toEqual({ type: 'tile', requestId: 7, base64 });
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'sends the current state to a new WebView after %s',
  async (eventName) => {
    const phone = await createSinglePhone();
    renderWithMap(<TripMap route={route} members={[createMember('Ben', 0)]} />, phone);

    fireEvent(screen.getByTestId('map'), eventName);
    screen.rerender(<TripMap route={route} members={[createMember('Ben', 30)]} />);
    await runInAct(() => phone.clock.advance(2 * SECOND_MS));

    expect(getMapMessages()).toMatchObject([
      { changes: { route }, changedMembers: [createMember('Ben', 30)] },
    ]);
  },
);

test('sends the whole state again when the page reloads', async () => {
  renderWithMap(<TripMap route={route} />, await createSinglePhone());

  await postFromMap({ type: 'ready' });

  expect(getMapMessages().map(({ changes }) => changes.route)).toEqual([route, route]);
});

test('restarts a page that is not ready within 20 seconds', async () => {
  const phone = await createSinglePhone();
  renderWithMap(<TripMap />, phone, { WebView: () => null });

  await runInAct(() => phone.clock.advance(20 * SECOND_MS));

  expect(screen.getByText('The map stopped and is restarting')).toBeOnTheScreen();
});
