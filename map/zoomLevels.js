export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
export const TILE_SIZE_PX = 256;

/** The base map's coastlines are 1 to 2 km off, so it draws no land or water beyond this level. */
export const MAX_BASE_TERRAIN_ZOOM = 10;

/** Leaflet shows the tiles of the nearest whole level. */
export function isBaseTerrainVisible(zoom) {
  return Math.round(zoom) <= MAX_BASE_TERRAIN_ZOOM;
}
