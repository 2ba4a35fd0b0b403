import { screen } from '@testing-library/react-native';

import { createGroup } from '../../tests/support/createGroup.js';
import { createRoute } from '../../tests/support/geoFixtures.js';
import { getMapMessages, renderWithMap } from '../../tests/support/mapBridge.js';
import { pressButton } from '../../tests/support/screenActions.js';
import { RouteOverview } from './RouteOverview.js';

const CLIMB = {
  ...createRoute([
    { eastM: 0, ele: 1000 },
    { eastM: 3000, ele: 1450 },
  ]),
  ascentM: 450,
};

async function renderRouteOverview(route) {
  const { phones, tripId } = await createGroup({ names: ['Ana'], isStarted: false, route });
  renderWithMap(<RouteOverview tripId={tripId} />, phones[0]);
  await screen.findByText(route.name);
}

test('shows the length and ascent', async () => {
  await renderRouteOverview(CLIMB);

  expect(screen.getByText('3.0 km · 450 m ascent')).toBeOnTheScreen();
});

test('labels the elevation profile with its range', async () => {
  await renderRouteOverview(CLIMB);

  expect(screen.getByLabelText('Elevation profile, 1,000 m to 1,450 m')).toBeOnTheScreen();
});

test('does not show a route without elevations as flat', async () => {
  await renderRouteOverview(createRoute([{ eastM: 0 }, { eastM: 3000 }]));

  expect(screen.getByText('3.0 km · no elevation data')).toBeOnTheScreen();
});

test('opens the route with its corridor on a full-screen map', async () => {
  await renderRouteOverview(CLIMB);

  await pressButton('Open the route map');

  expect(getMapMessages()[0].changes).toMatchObject({ route: { ascentM: 450 }, deviationM: 150 });
});
