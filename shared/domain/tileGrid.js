// The Web Mercator tile grid. A tile is { z, x, y }, with y counted from the north.
import clamp from 'lodash/clamp.js';

import { RADIANS_PER_DEGREE } from './geo.js';

/** Converts between y and the `tile_row` of MBTiles, which counts from the south. */
export function flipTileRow(row, z) {
  return 2 ** z - 1 - row;
}

/** `lon` may lie outside -180 to 180. */
export function getTileAt({ lat, lon }, z) {
  const tileCount = 2 ** z;
  const column = Math.floor((lon / 360 + 0.5) * tileCount);
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  const row = Math.floor((0.5 - northing) * tileCount);
  return { z, x: ((column % tileCount) + tileCount) % tileCount, y: clamp(row, 0, tileCount - 1) };
}

export function getNorthWestCorner({ z, x, y }) {
  const tileCount = 2 ** z;
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tileCount))) / RADIANS_PER_DEGREE,
    lon: (x / tileCount) * 360 - 180,
  };
}
