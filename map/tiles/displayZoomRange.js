import { hasHikingDetail } from '../../shared/domain/mapPackage.js';
import { MAX_ZOOM } from '../zoomLevels.js';

/**
 * Each level below a package's first one needs four times as many tiles, and a vector tile's canvas
 * takes four times the memory of an image.
 */
const MAX_UNDERZOOM_LEVEL_COUNTS = { pbf: 1, png: 2, jpg: 2, webp: 2 };
/** With more overzoom, an overview map is too blurred to show the terrain. */
const MAX_OVERVIEW_OVERZOOM_LEVEL_COUNT = 3;
/** Below this level, a regional package covers only a small part of the view. */
const MIN_REGIONAL_ZOOM = 8;

/** Returns the zoom levels at which the map draws `mapPackage`. */
export function getDisplayZoomRange(mapPackage) {
  const minZoom = Math.max(0, mapPackage.minZoom - MAX_UNDERZOOM_LEVEL_COUNTS[mapPackage.format]);
  return hasHikingDetail(mapPackage)
    ? { minZoom: Math.max(minZoom, MIN_REGIONAL_ZOOM), maxZoom: MAX_ZOOM }
    : { minZoom, maxZoom: mapPackage.maxZoom + MAX_OVERVIEW_OVERZOOM_LEVEL_COUNT };
}
