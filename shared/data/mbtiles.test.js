import { deflateSync, gunzipSync } from 'node:zlib';

import { createMbtiles, createVectorTile, PNG_BYTES } from '../../tests/support/mapFixtures.js';
import { openTestDatabase } from '../../tests/support/openTestDatabase.js';
import { ensureTileIndex, readPackageMetadata, readTile } from './mbtiles.js';

function openPackage(options) {
  return openTestDatabase(createMbtiles(options));
}

test('takes the format and zoom range from the tiles when the metadata is wrong', async () => {
  const database = openPackage({
    tiles: [
      { z: 2, x: 0, y: 0 },
      { z: 4, x: 0, y: 0 },
    ],
    metadata: { format: 'jpg', minzoom: '0', maxzoom: '18' },
  });

  expect(await readPackageMetadata(database)).toMatchObject({
    format: 'png',
    minZoom: 2,
    maxZoom: 4,
  });
});

test('takes the bounds from the tiles', async () => {
  const database = openPackage({ tiles: [{ z: 1, x: 1, y: 0 }], metadata: { bounds: '1,2,3,4' } });

  const { bounds } = await readPackageMetadata(database);

  expect(bounds).toEqual([0, 0, 180, expect.closeTo(85.05)]);
});

test('accepts a package without a metadata table', async () => {
  const database = openPackage();
  await database.execAsync('DROP TABLE metadata');

  expect(await readPackageMetadata(database)).toMatchObject({ name: '', format: 'png' });
});

test.each([
  ['gzip', createVectorTile(['trails', 'huts'])],
  ['zlib', deflateSync(gunzipSync(createVectorTile(['trails', 'huts'])))],
  ['no', gunzipSync(createVectorTile(['trails', 'huts']))],
])('reads the layer names of vector tiles with %s compression', async (_, tileData) => {
  const metadata = await readPackageMetadata(openPackage({ tileData }));

  expect(metadata).toMatchObject({ format: 'pbf', layerNames: ['trails', 'huts'] });
});

test.each([
  ['no tiles', { tiles: [] }],
  ['only empty tiles', { tileData: Buffer.alloc(0) }],
  ['tiles that hold an error page', { tileData: Buffer.from('<html>403 Forbidden</html>') }],
  ['a zoom level of 99', { tiles: [{ z: 99, x: 0, y: 0 }] }],
  ['no tile on the tile grid', { tiles: [{ z: 1, x: 7, y: 0 }] }],
])('rejects a package with %s', async (_, options) => {
  await expect(readPackageMetadata(openPackage(options))).rejects.toThrow(
    'Not a compatible map package',
  );
});

test('reads the northernmost tile from the highest tile_row', async () => {
  const database = openPackage({ tiles: [] });
  await database.runAsync('INSERT INTO tiles VALUES (2, 1, 3, ?)', [PNG_BYTES]);

  expect(await readTile(database, { z: 2, x: 1, y: 0 })).toEqual(PNG_BYTES);
});

test('indexes a tiles table that has no index', async () => {
  const database = openPackage();

  await ensureTileIndex(database);

  const plan = await database.getFirstAsync(
    'EXPLAIN QUERY PLAN SELECT * FROM tiles WHERE zoom_level = 0 AND tile_column = 0',
    [],
  );
  expect(plan.detail).toContain('USING INDEX');
});
