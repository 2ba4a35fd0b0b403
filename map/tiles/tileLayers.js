import * as L from 'leaflet';

import { BASE_MAP_ID, BASE_MAP_MAX_ZOOM } from '../../shared/domain/baseMap.js';
import { getVectorSchema } from '../../shared/domain/mapPackage.js';
import { toLatLngBounds } from '../latLng.js';
import { isBaseTerrainVisible } from '../zoomLevels.js';
import { baseMapStyle } from './baseMapStyle.js';
import { getDisplayZoomRange } from './displayZoomRange.js';
import { createGenericStyle } from './genericStyle.js';
import { createHikingStyle } from './hikingStyle.js';
import { palette } from './palette.js';
import { createRasterLayer } from './rasterLayer.js';
import { createVectorLayer } from './vectorLayer.js';
import { VECTOR_SCHEMAS } from './vectorSchemas.js';

/** An unknown schema is drawn without a background, so its layer is above the other packages. */
const GENERIC_SCHEMA_Z_INDEX = 100;

function createPackageLayer(mapPackage, readTile) {
  const { id, format, layerNames, minZoom, maxZoom, outerBounds } = mapPackage;
  const readPackageTile = (tile) => readTile(id, tile);
  const options = {
    ...getDisplayZoomRange(mapPackage),
    minNativeZoom: minZoom,
    bounds: toLatLngBounds(outerBounds),
    zIndex: 1 + maxZoom,
  };
  if (format !== 'pbf') {
    return createRasterLayer(readPackageTile, { ...options, maxNativeZoom: maxZoom });
  }

  const schema = VECTOR_SCHEMAS[getVectorSchema(layerNames)];
  return createVectorLayer(readPackageTile, {
    ...options,
    ...(schema ? createHikingStyle(schema) : createGenericStyle(layerNames)),
    zIndex: schema ? options.zIndex : GENERIC_SCHEMA_Z_INDEX,
    maxDataZoom: maxZoom,
    // protomaps-leaflet ignores a maxDataZoom of 0. This levelDiff selects the level 0 tile instead.
    levelDiff: maxZoom === 0 ? options.maxZoom : 0,
  });
}

/** The base map, and above it one layer for each map package, the most detailed on top. */
export function createTileLayers(leafletMap, { readTile }) {
  createVectorLayer((tile) => readTile(BASE_MAP_ID, tile), {
    ...baseMapStyle,
    maxDataZoom: BASE_MAP_MAX_ZOOM,
    zIndex: 0,
  }).addTo(leafletMap);
  const packageLayers = L.layerGroup().addTo(leafletMap);

  return {
    inputs: ['packages', 'zoom'],
    render({ packages, zoom }, changedKeys) {
      // The base map draws land over this background, and has no tiles for the open sea.
      const backgroundColor = isBaseTerrainVisible(zoom) ? palette.water : palette.ground;
      leafletMap.getContainer().style.backgroundColor = backgroundColor;
      if (!changedKeys.includes('packages')) return;

      packageLayers.clearLayers();
      packages.forEach((mapPackage) =>
        createPackageLayer(mapPackage, readTile).addTo(packageLayers),
      );
    },
  };
}
