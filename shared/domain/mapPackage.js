import clamp from 'lodash/clamp.js';

import { UserError } from './errors.js';

/** Tiles below this zoom level show no footpaths. */
export const MIN_HIKING_ZOOM = 12;
const TYPICAL_HIKING_ZOOM = 14;

export function createIncompatiblePackageError(cause) {
  return new UserError('Not a compatible map package', { cause });
}

export function hasHikingDetail(mapPackage) {
  return mapPackage.maxZoom >= MIN_HIKING_ZOOM;
}

/**
 * The zoom level at which a package needs a tile to cover a point. The map enlarges a raster
 * tile's parent when a deeper one is missing, but draws vector data only from the last level.
 */
export function getCoverageZoom({ format, minZoom, maxZoom }) {
  return format === 'pbf' ? maxZoom : clamp(TYPICAL_HIKING_ZOOM, minZoom, maxZoom);
}

/** Identifies a vector package's schema by layer names that only that schema uses. */
export function getVectorSchema(layerNames) {
  const countLayers = (names) => names.filter((name) => layerNames.includes(name)).length;
  if (countLayers(['transportation', 'transportation_name', 'landcover', 'water_name']) >= 2) {
    return 'openMapTiles';
  }
  if (countLayers(['streets', 'street_labels', 'water_polygons', 'place_labels']) >= 2) {
    return 'shortbread';
  }
  return 'generic';
}

function formatAngle(angleDeg, [positiveLetter, negativeLetter]) {
  return `${Number(Math.abs(angleDeg).toFixed(2))}°${angleDeg < 0 ? negativeLetter : positiveLetter}`;
}

/** Returns '46.5°N–46.8°N, 7.9°E–8.2°E'. */
export function formatBounds([west, south, east, north]) {
  const latRange = `${formatAngle(south, 'NS')}–${formatAngle(north, 'NS')}`;
  return `${latRange}, ${formatAngle(west, 'EW')}–${formatAngle(east, 'EW')}`;
}
