import { screen } from '@testing-library/react-native';

import { createSinglePhone } from '../../tests/support/createSinglePhone.js';
import { flushPromises } from '../../tests/support/flushPromises.js';
import { createPoint, ORIGIN } from '../../tests/support/geoFixtures.js';
import { getMapMessages, postFromMap, renderWithMap } from '../../tests/support/mapBridge.js';
import { fillField, pressButton, runInAct } from '../../tests/support/screenActions.js';
import { RouteDrawingModal } from './RouteDrawingModal.js';

async function renderModal() {
  const phone = await createSinglePhone();
  const callbacks = { onDone: jest.fn(), onClose: jest.fn() };
  renderWithMap(<RouteDrawingModal isVisible {...callbacks} />, phone);
  await runInAct(flushPromises);
  return { phone, ...callbacks };
}

async function tapMap(eastingsM) {
  for (const eastM of eastingsM) {
    await postFromMap({ type: 'pointAdded', point: createPoint({ eastM }) });
  }
}

test('returns the tapped waypoints as a route', async () => {
  const { onDone } = await renderModal();
  await tapMap([0, 300]);

  await pressButton('Use this route');

  expect(onDone.mock.calls).toMatchObject([[{ points: [ORIGIN, createPoint({ eastM: 300 })] }]]);
});

test('does not accept a single waypoint as a route', async () => {
  await renderModal();

  await tapMap([0]);

  expect(screen.getByRole('button', { name: 'Use this route' })).toBeDisabled();
});

test('updates the length when a waypoint moves', async () => {
  await renderModal();
  await tapMap([0, 300]);

  await postFromMap({ type: 'pointMoved', index: 1, point: createPoint({ eastM: 450 }) });

  expect(screen.getByText('450 m')).toBeOnTheScreen();
});

test('undoes a move without removing the waypoint', async () => {
  await renderModal();
  await tapMap([0, 300]);
  await postFromMap({ type: 'pointMoved', index: 1, point: createPoint({ eastM: 450 }) });

  await pressButton('Undo');

  expect(screen.getByText('300 m')).toBeOnTheScreen();
});

test('warns about a straight line of more than 500 m', async () => {
  await renderModal();

  await tapMap([0, 600]);

  expect(screen.getByText(/cause off-route alerts/)).toBeOnTheScreen();
});

test('adds a waypoint at typed coordinates', async () => {
  await renderModal();
  await pressButton('Search');

  fillField('Town or coordinates', '46°30′N 8°15′E');
  await pressButton(/Add a waypoint here/);

  expect(getMapMessages().at(-1).changes.drawnPoints).toEqual([{ lat: 46.5, lon: 8.25 }]);
});

test('explains the coordinate format when the typed numbers are out of range', async () => {
  await renderModal();
  await pressButton('Search');

  fillField('Town or coordinates', '146.5, 8.25');

  expect(await screen.findByText(/Enter latitude, then longitude/)).toBeOnTheScreen();
});

test('centers the map on a place from the offline search', async () => {
  await renderModal();
  await pressButton('Search');

  fillField('Town or coordinates', 'grindelwald');
  await screen.findByText('Switzerland');
  await pressButton(/Grindelwald/);

  expect(getMapMessages().at(-1).changes.focus).toMatchObject({ lat: 46.624, lon: 8.036 });
});

test('centers the map on the position of the phone', async () => {
  const { phone } = await renderModal();
  await runInAct(() => phone.reportFix());

  await pressButton('My position');

  expect(getMapMessages().at(-1).changes.focus).toMatchObject(ORIGIN);
});

test('points to the search when location is denied', async () => {
  const { phone } = await renderModal();
  phone.location.setStatus({ permission: 'denied' });

  await pressButton('My position');

  expect(screen.getByRole('alert')).toHaveTextContent(/Search for a place instead/);
});

test('asks before discarding waypoints', async () => {
  const { onClose } = await renderModal();
  await tapMap([0, 300]);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('continues with the waypoints of the route that it returned', async () => {
  const { onDone } = await renderModal();
  await tapMap([0, 300]);
  await pressButton('Use this route');
  const [[route]] = onDone.mock.calls;
  screen.rerender(<RouteDrawingModal isVisible={false} route={route} />);

  await screen.rerenderAsync(<RouteDrawingModal isVisible route={route} />);

  expect(screen.getByText('2 waypoints')).toBeOnTheScreen();
});

test('starts empty after its route was removed from the form', async () => {
  await renderModal();
  await tapMap([0, 300]);
  await pressButton('Use this route');
  screen.rerender(<RouteDrawingModal isVisible={false} route={null} />);

  await screen.rerenderAsync(<RouteDrawingModal isVisible route={null} />);

  expect(screen.getByText('0 waypoints')).toBeOnTheScreen();
});

test('distinguishes places of the same name and region by their coordinates', async () => {
  await renderModal();
  await pressButton('Search');

  fillField('Town or coordinates', 'San Jose Philippines');

  expect(await screen.findByText('Philippines · 12.35, 121.07')).toBeOnTheScreen();
});

test('says that place names are in Latin letters', async () => {
  await renderModal();
  await pressButton('Search');

  fillField('Town or coordinates', 'Москва');

  expect(await screen.findByRole('alert')).toHaveTextContent(/listed in Latin letters/);
});
