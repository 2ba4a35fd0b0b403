import { getDistanceM, interpolatePoint } from './geo.js';
import { splitSegments } from './routeSegments.js';
import { getTileAt } from './tileGrid.js';

const SAMPLE_SPACING_M = 50;

function* sampleRoute(route) {
  for (const segment of splitSegments(route)) {
    yield segment[0];
    for (let index = 1; index < segment.length; index += 1) {
      const [from, to] = [segment[index - 1], segment[index]];
      const stepCount = Math.ceil(getDistanceM(from, to) / SAMPLE_SPACING_M);
      for (let step = 1; step < stepCount; step += 1) {
        yield interpolatePoint(from, to, step / stepCount);
      }
      yield to;
    }
  }
}

/**
 * Returns whether every part of `route` lies on a tile of one of `sources`. A source is
 * `{ zoom, hasTile(tile) }`, and is asked again only when the route enters another of its tiles.
 */
export async function isRouteCovered(route, sources) {
  let lastMatch = null;

  async function findTileAt(point) {
    for (const { zoom, hasTile } of sources) {
      const tile = getTileAt(point, zoom);
      if (await hasTile(tile)) return tile;
    }
    return null;
  }

  for (const point of sampleRoute(route)) {
    const tile = lastMatch && getTileAt(point, lastMatch.z);
    if (tile && tile.x === lastMatch.x && tile.y === lastMatch.y) continue;

    lastMatch = await findTileAt(point);
    if (!lastMatch) return false;
  }
  return true;
}
