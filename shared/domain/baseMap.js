/** The base map's id among the tile sources. Every other source id is a map package's id. */
export const BASE_MAP_ID = 'base';

export const BASE_MAP_MAX_ZOOM = 6;
