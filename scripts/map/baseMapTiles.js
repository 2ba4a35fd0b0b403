import { gzipSync } from 'node:zlib';

import geojsonvt from 'geojson-vt';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import vtpbf from 'vt-pbf';

import { BASE_MAP_MAX_ZOOM } from '../../shared/domain/baseMap.js';
import { loadFeaturesByLayer } from './baseMapFeatures.js';

/** Indexed by tile zoom. The last level holds every place, because the map overzooms it. */
const MIN_POPULATIONS = [Infinity, Infinity, 5_000_000, 1_000_000, 300_000, 100_000, 0];

function createTilesAtZoom(featuresByLayer, z) {
  // Only places have a population. Every other feature is in every level.
  const isIncluded = ({ properties: { population } }) =>
    population === undefined || population >= MIN_POPULATIONS[z];
  const indexesByLayer = mapValues(featuresByLayer, (features) =>
    geojsonvt(
      { type: 'FeatureCollection', features: features.filter(isIncluded) },
      { maxZoom: BASE_MAP_MAX_ZOOM + 1, tolerance: z === BASE_MAP_MAX_ZOOM ? 2 : 5, buffer: 32 },
    ),
  );

  const tiles = [];
  for (const x of range(2 ** z)) {
    for (const y of range(2 ** z)) {
      const layers = pickBy(
        mapValues(indexesByLayer, (index) => index.getTile(z, x, y)),
        (layer) => layer && layer.features.length > 0,
      );
      if (Object.keys(layers).length > 0) {
        const data = gzipSync(vtpbf.fromGeojsonVt(layers, { version: 2 }), { level: 9 });
        tiles.push({ z, x, y, data });
      }
    }
  }
  return tiles;
}

/** Returns the gzipped vector tiles of the world. Open sea has no tile. */
export function createBaseMapTiles() {
  const featuresByLayer = loadFeaturesByLayer();
  return range(BASE_MAP_MAX_ZOOM + 1).flatMap((z) => createTilesAtZoom(featuresByLayer, z));
}
