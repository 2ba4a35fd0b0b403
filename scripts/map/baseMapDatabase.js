import Database from 'better-sqlite3';

import { flipTileRow } from '../../shared/domain/tileGrid.js';
import { createPlaceBuckets } from './placeIndex.js';

/** Returns the bytes of an MBTiles file that holds `tiles` and the place search index. */
export function serializeBaseMap(tiles) {
  const database = new Database(':memory:');
  database.exec(`
    PRAGMA page_size = 1024;
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
    CREATE TABLE place_buckets (bucket_key TEXT PRIMARY KEY, places BLOB);
    INSERT INTO metadata VALUES ('name', 'Trailkin base map'), ('format', 'pbf');
  `);

  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  tiles.forEach(({ z, x, y, data }) => insertTile.run(z, x, flipTileRow(y, z), data));
  const insertBucket = database.prepare('INSERT INTO place_buckets VALUES (?, ?)');
  createPlaceBuckets().forEach(({ bucketKey, data }) => insertBucket.run(bucketKey, data));

  database.exec('VACUUM');
  return database.serialize();
}
