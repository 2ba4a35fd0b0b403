import { addPolyline } from '../elements.js';
import { getGridStep } from '../scale.js';
import { isBaseTerrainVisible } from '../zoomLevels.js';

function getGridLines(leafletMap, { viewBounds, zoom, units }) {
  const { lengthPx } = getGridStep({ lat: leafletMap.getCenter().lat, zoom, units });
  const paddedBounds = viewBounds.pad(0.5);
  const min = leafletMap.project(paddedBounds.getNorthWest());
  const max = leafletMap.project(paddedBounds.getSouthEast());

  const lines = [];
  for (let x = Math.ceil(min.x / lengthPx) * lengthPx; x < max.x; x += lengthPx) {
    lines.push([leafletMap.unproject([x, min.y]), leafletMap.unproject([x, max.y])]);
  }
  for (let y = Math.ceil(min.y / lengthPx) * lengthPx; y < max.y; y += lengthPx) {
    lines.push([leafletMap.unproject([min.x, y]), leafletMap.unproject([max.x, y])]);
  }
  return lines;
}

/** Squares of the scale bar's length, which give a sense of distance where the ground is empty. */
export function createGridLayer(leafletMap) {
  const grid = addPolyline(leafletMap, { className: 'distance-grid' });

  return {
    inputs: ['viewBounds', 'units'],
    render(state) {
      grid.setLatLngs(isBaseTerrainVisible(state.zoom) ? [] : getGridLines(leafletMap, state));
    },
  };
}
