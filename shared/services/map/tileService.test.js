import { createNodeMapFiles } from '../../../tests/support/nodeMapFiles.js';
import { BASE_MAP_ID } from '../../domain/baseMap.js';
import { createTileService } from './tileService.js';

const WORLD_TILE = { z: 0, x: 0, y: 0 };

test('opens the base map again after a failed attempt', async () => {
  const mapFiles = createNodeMapFiles();
  jest.spyOn(mapFiles, 'openBaseMap').mockRejectedValueOnce(new Error('ENOSPC'));
  const tiles = createTileService({ mapFiles });
  await expect(tiles.readTile(BASE_MAP_ID, WORLD_TILE)).rejects.toThrow('ENOSPC');

  expect(await tiles.readTile(BASE_MAP_ID, WORLD_TILE)).not.toBeNull();
});

test.each([
  ['Grindelwald', 'Grindelwald', 'Switzerland'],
  ['grindel', 'Grindelwald', 'Switzerland'],
  ['zurich', 'Zürich', 'Switzerland'],
  ['TROMSO ', 'Tromsø', 'Norway'],
  ['Sankt Moritz', 'St. Moritz', 'Switzerland'],
  ['partenkirchen', 'Garmisch-Partenkirchen', 'Germany'],
  ['te anau', 'Te Anau', 'New Zealand'],
  ['new yo', 'New York City', 'NY, United States'],
  ['Cortina d’Ampezzo', "Cortina d'Ampezzo", 'Italy'],
  ['Paris', 'Paris', 'France'],
  ['Paris, TX', 'Paris', 'TX, United States'],
  ['Banff Canada', 'Banff', 'Canada'],
])('ranks first for %j: %s', async (query, name, region) => {
  const tiles = createTileService({ mapFiles: createNodeMapFiles() });

  const [place] = await tiles.searchPlaces(query);

  expect(place).toMatchObject({ name, region });
});

test.each(['', '%', "'; DROP TABLE tiles", 'Qqqqqq'])('finds no place for %j', async (query) => {
  const tiles = createTileService({ mapFiles: createNodeMapFiles() });

  expect(await tiles.searchPlaces(query)).toEqual([]);
});
