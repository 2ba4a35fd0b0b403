import { hasHikingDetail } from '../../shared/domain/mapPackage.js';
import { MAX_ZOOM } from '../zoomLevels.js';

/** Each level below a package's first one needs four times as many tiles. */
const MAX_UNDERZOOM_LEVEL_COUNT = 1;
/** Enlarged further, an overview map would pass off a blur as the terrain. */
const MAX_OVERVIEW_OVERZOOM_LEVEL_COUNT = 3;

/** Returns the zoom levels at which the map draws `mapPackage`. */
export function getDisplayZoomRange(mapPackage) {
  return {
    minZoom: Math.max(0, mapPackage.minZoom - MAX_UNDERZOOM_LEVEL_COUNT),
    maxZoom: hasHikingDetail(mapPackage)
      ? MAX_ZOOM
      : mapPackage.maxZoom + MAX_OVERVIEW_OVERZOOM_LEVEL_COUNT,
  };
}
