// Reads MBTiles files. Their metadata is often missing or wrong, so format, zoom range and bounds
// come from the tiles themselves.
import union from 'lodash/union.js';
import Pbf from 'pbf';

import { createIncompatiblePackageError, MIN_HIKING_ZOOM } from '../domain/mapPackage.js';
import { decompressVectorTile, getImageFormat } from '../domain/tileFormat.js';
import { flipTileRow, getNorthWestCorner } from '../domain/tileGrid.js';

const MAX_ZOOM = 24;
const SAMPLE_TILE_COUNT = 8;
const MAX_TEXT_LENGTH = 1000;

/** Returns the tile's bytes, or null when the package has no such tile. */
export async function readTile(database, { z, x, y }) {
  const row = await database.getFirstAsync(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [z, x, flipTileRow(y, z)],
  );
  const bytes = row?.tile_data;
  return bytes && bytes.length > 0 ? bytes : null;
}

/** Seeks from level to level, because DISTINCT would scan every tile of a view. */
async function readZoomLevels(database) {
  const zoomLevels = [];
  for (;;) {
    const row = await database.getFirstAsync(
      'SELECT zoom_level FROM tiles WHERE zoom_level > ? ORDER BY zoom_level LIMIT 1',
      [zoomLevels.at(-1) ?? -1],
    );
    if (!row) return zoomLevels;
    if (!Number.isInteger(row.zoom_level) || row.zoom_level > MAX_ZOOM) {
      throw new Error(`zoom_level ${row.zoom_level} is not an integer from 0 to ${MAX_ZOOM}`);
    }
    zoomLevels.push(row.zoom_level);
  }
}

async function readBounds(database, z) {
  const { minColumn, maxColumn, minRow, maxRow } = await database.getFirstAsync(
    `SELECT MIN(tile_column) AS minColumn, MAX(tile_column) AS maxColumn,
            MIN(tile_row) AS minRow, MAX(tile_row) AS maxRow
     FROM tiles
     WHERE zoom_level = ? AND tile_column BETWEEN 0 AND ? AND tile_row BETWEEN 0 AND ?`,
    [z, 2 ** z - 1, 2 ** z - 1],
  );
  if (minColumn === null) throw new Error(`No tile of zoom_level ${z} lies on the tile grid`);

  const northWest = getNorthWestCorner({ z, x: minColumn, y: flipTileRow(maxRow, z) });
  const southEast = getNorthWestCorner({ z, x: maxColumn + 1, y: flipTileRow(minRow, z) + 1 });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** In the vector tile format, field 3 of a tile is a layer and field 1 of a layer is its name. */
function readLayerNames(tileBytes) {
  const readLayerField = (fieldNumber, layerNames, reader) => {
    if (fieldNumber === 1) layerNames.push(reader.readString());
  };
  const readTileField = (fieldNumber, layerNames, reader) => {
    if (fieldNumber === 3) new Pbf(reader.readBytes()).readFields(readLayerField, layerNames);
  };
  return new Pbf(decompressVectorTile(tileBytes)).readFields(readTileField, []);
}

function parseDeclaredLayerNames(json) {
  try {
    return JSON.parse(json).vector_layers.map((layer) => String(layer.id));
  } catch {
    return [];
  }
}

async function readDeclaredMetadata(database) {
  const table = await database.getFirstAsync(
    "SELECT name FROM sqlite_master WHERE name = 'metadata'",
    [],
  );
  const rows = table ? await database.getAllAsync('SELECT name, value FROM metadata', []) : [];
  const getValue = (name) => String(rows.find((row) => row.name === name)?.value ?? '').trim();
  return {
    name: getValue('name').slice(0, MAX_TEXT_LENGTH),
    attribution: getValue('attribution').slice(0, MAX_TEXT_LENGTH),
    layerNames: parseDeclaredLayerNames(getValue('json')),
  };
}

async function readSampleTiles(database, z) {
  const rows = await database.getAllAsync(
    'SELECT tile_column, tile_row FROM tiles WHERE zoom_level = ? AND length(tile_data) > 0 LIMIT ?',
    [z, SAMPLE_TILE_COUNT],
  );
  return Promise.all(
    rows.map((row) =>
      readTile(database, { z, x: row.tile_column, y: flipTileRow(row.tile_row, z) }),
    ),
  );
}

async function readTileFormat(database, z) {
  const sampleTiles = await readSampleTiles(database, z);
  if (sampleTiles.length === 0) throw new Error(`Every tile of zoom_level ${z} is empty`);

  const imageFormat = getImageFormat(sampleTiles[0]);
  if (imageFormat) return { format: imageFormat, layerNames: [] };
  return { format: 'pbf', layerNames: sampleTiles.flatMap(readLayerNames) };
}

async function inspectPackage(database) {
  const zoomLevels = await readZoomLevels(database);
  if (zoomLevels.length === 0) throw new Error('The tiles table has no rows');
  const maxZoom = zoomLevels.at(-1);

  const declared = await readDeclaredMetadata(database);
  const sampled = await readTileFormat(database, maxZoom);
  const layerNames = union(declared.layerNames, sampled.layerNames);
  if (sampled.format === 'pbf' && layerNames.length === 0) {
    throw new Error('tile_data is neither a PNG, JPG or WebP image nor a vector tile');
  }

  const { page_count: pageCount } = await database.getFirstAsync('PRAGMA page_count', []);
  const { page_size: pageSizeBytes } = await database.getFirstAsync('PRAGMA page_size', []);
  const firstHikingZoom = zoomLevels.find((z) => z >= MIN_HIKING_ZOOM) ?? maxZoom;
  return {
    name: declared.name,
    attribution: declared.attribution,
    format: sampled.format,
    layerNames,
    minZoom: zoomLevels[0],
    maxZoom,
    bounds: await readBounds(database, maxZoom),
    outerBounds: await readBounds(database, firstHikingZoom),
    sizeBytes: pageCount * pageSizeBytes,
  };
}

/**
 * `bounds` is `[west, south, east, north]` at `maxZoom`, and `outerBounds` also includes the wider
 * area of the coarser hiking levels. `sizeBytes` is the size of the complete file according to its
 * header. Rejects with a UserError when the file is not a usable package.
 */
export async function readPackageMetadata(database) {
  try {
    return await inspectPackage(database);
  } catch (error) {
    throw createIncompatiblePackageError(error);
  }
}

/** MBTiles makes the index optional, and without one every tile read scans the whole file. */
export async function ensureTileIndex(database) {
  const rows = await database.getAllAsync(
    "SELECT type FROM sqlite_master WHERE tbl_name = 'tiles'",
    [],
  );
  const indexes = await database.getAllAsync("PRAGMA index_list('tiles')", []);
  if (rows.some((row) => row.type === 'table') && indexes.length === 0) {
    await database.execAsync(
      'CREATE INDEX trailkin_tile_index ON tiles (zoom_level, tile_column, tile_row)',
    );
  }
}
