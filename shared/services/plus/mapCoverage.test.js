import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createRoute, ORIGIN } from '../../../tests/support/geoFixtures.js';
import {
  createMbtiles,
  createPickedFile,
  createVectorTile,
  getTilesAround,
} from '../../../tests/support/mapFixtures.js';
import { unlockPlus } from '../../../tests/support/unlockPlus.js';
import { getTileAt } from '../../domain/tileGrid.js';

const ROUTE_TILES = getTilesAround(ORIGIN, { zoom: 14 });
const SECOND_ROUTE_COLUMN = getTileAt(ORIGIN, 14).x + 1;

/** A paid organizer with one package, and a draft whose route runs 3 km east from ORIGIN. */
async function createPhoneWithPackage(packageOptions) {
  const route = createRoute([{ eastM: 0 }, { eastM: 3000 }]);
  const { server, phones, tripId } = await createGroup({ names: ['Ana'], isStarted: false, route });
  const [phone] = phones;
  await unlockPlus({ server, services: phone.services, productId: 'plus_annual' });
  await phone.services.mapPackages.importPackage(createPickedFile(createMbtiles(packageOptions)));
  return { phone, tripId };
}

async function getMapReadiness(phone, tripId) {
  await flushPromises();
  return phone.services.trips.getTrip(tripId).readinessByMemberId[phone.memberId].items.map_offline;
}

test.each([
  [true, 'a raster package over the route', { tiles: ROUTE_TILES }],
  [true, 'a package whose tiles are a view', { tiles: ROUTE_TILES, isView: true }],
  [true, 'a vector package', { tiles: ROUTE_TILES, tileData: createVectorTile(['streets']) }],
  [false, 'another region', { tiles: getTilesAround({ lat: 61, lon: 8 }, { zoom: 14 }) }],
  [false, 'a package that ends at zoom 9', { tiles: getTilesAround(ORIGIN, { zoom: 9 }) }],
  [
    false,
    'a package that lacks a column inside its bounds',
    { tiles: ROUTE_TILES.filter(({ x }) => x !== SECOND_ROUTE_COLUMN) },
  ],
])('map_offline is %s for %s after an offline restart', async (expectedValue, _, options) => {
  const { phone, tripId } = await createPhoneWithPackage(options);

  await phone.setIsOnline(false);
  await phone.restart();

  expect(await getMapReadiness(phone, tripId)).toBe(expectedValue);
});

test('map_offline turns false when the route is extended beyond the package', async () => {
  const { phone, tripId } = await createPhoneWithPackage({ tiles: ROUTE_TILES });
  const route = createRoute([{ eastM: 0 }, { eastM: 20_000 }]);

  await phone.services.organizer.editTrip(tripId, { settings: createTripSettings(), route });

  expect(await getMapReadiness(phone, tripId)).toBe(false);
});

test('map_offline turns false when the subscription lapses', async () => {
  const { phone, tripId } = await createPhoneWithPackage({ tiles: ROUTE_TILES });

  phone.billing.lapsePurchase();
  await phone.services.entitlement.refreshEntitlement();

  expect(await getMapReadiness(phone, tripId)).toBe(false);
});
