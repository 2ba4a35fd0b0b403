import { gzipSync } from 'node:zlib';

import Database from 'better-sqlite3';
import range from 'lodash/range.js';
import vtpbf from 'vt-pbf';

import { flipTileRow, getTileAt } from '../../shared/domain/tileGrid.js';

/** A PNG image of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M/wHwAEBgIApD5fRAAAAABJRU5ErkJggg==',
  'base64',
);

const COLUMNS = 'zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB';

/** Returns a gzipped vector tile in which each layer holds one polygon that fills the tile. */
export function createVectorTile(layerNames) {
  const ring = [
    [0, 0],
    [4096, 0],
    [4096, 4096],
    [0, 4096],
    [0, 0],
  ];
  const layer = { features: [{ type: 3, geometry: [ring], tags: {} }] };
  return gzipSync(vtpbf.fromGeojsonVt(Object.fromEntries(layerNames.map((name) => [name, layer]))));
}

/** Returns the tile at `point` and those within `radius` tiles of it. */
export function getTilesAround(point, { zoom, radius = 3 }) {
  const center = getTileAt(point, zoom);
  const offsets = range(-radius, radius + 1);
  return offsets.flatMap((dx) =>
    offsets.map((dy) => ({ z: zoom, x: center.x + dx, y: center.y + dy })),
  );
}

/** Returns the bytes of an MBTiles file without an index, in which every tile holds `tileData`. */
export function createMbtiles({
  tiles = [{ z: 0, x: 0, y: 0 }],
  tileData = PNG_BYTES,
  metadata = {},
  isView = false,
} = {}) {
  const database = new Database(':memory:');
  const tableName = isView ? 'map' : 'tiles';
  database.exec(
    `CREATE TABLE metadata (name TEXT, value TEXT); CREATE TABLE ${tableName} (${COLUMNS})`,
  );
  if (isView) database.exec('CREATE VIEW tiles AS SELECT * FROM map');

  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  Object.entries(metadata).forEach((entry) => insertMetadata.run(entry));
  const insertTile = database.prepare(`INSERT INTO ${tableName} VALUES (?, ?, ?, ?)`);
  tiles.forEach(({ z, x, y }) => insertTile.run(z, x, flipTileRow(y, z), tileData));
  return database.serialize();
}

/** Returns what `platform.pickFile` resolves to. */
export function createPickedFile(bytes, name = 'alps.mbtiles') {
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
