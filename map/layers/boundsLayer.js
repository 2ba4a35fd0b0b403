import * as L from 'leaflet';

import { toLatLngBounds } from '../latLng.js';

/** Outlines `overviewBounds`, which shows a package's area even where its tiles are too fine to draw. */
export function createBoundsLayer(leafletMap) {
  const group = L.layerGroup().addTo(leafletMap);

  return {
    inputs: ['overviewBounds'],
    render({ overviewBounds }) {
      group.clearLayers();
      if (!overviewBounds) return;
      const options = { className: 'bounds-outline', fill: false, interactive: false };
      L.rectangle(toLatLngBounds(overviewBounds), options).addTo(group);
    },
  };
}
