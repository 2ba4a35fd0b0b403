import { mdiFlagVariant, mdiPlay } from '@mdi/js';
import * as L from 'leaflet';
import memoize from 'lodash/memoize.js';

import { getDistanceM } from '../../shared/domain/geo.js';
import { createElement, createElementMarker, createIcon } from '../elements.js';
import { toLatLng } from '../latLng.js';
import { getDistanceMarkStep, getMetersPerPixel } from '../scale.js';
import { estimateTextWidthPx, overlapsAnyBox, translateBox } from './labelLayout.js';
import { getDistanceLabels, getEndLabels, getWaypointLabels } from './routeLabels.js';

const ICON_PATHS = { start: mdiPlay, finish: mdiFlagVariant };
/** Matches the size of `.route-symbol`. */
const END_SYMBOL_BOX = { left: -11, top: -11, right: 11, bottom: 11 };
const MIN_DISTANCE_MARK_SPACING_PX = 90;
const MIN_LABELED_ROUTE_LENGTH_PX = 80;

/** The ends of a route of separate segments can be farther apart than its length. */
function getExtentM({ lengthM, points }) {
  return Math.max(lengthM, getDistanceM(points[0], points.at(-1)));
}

function createLabelElement({ kind, text }) {
  const symbol = createElement('span', 'route-symbol');
  if (ICON_PATHS[kind]) symbol.append(createIcon(ICON_PATHS[kind]));
  const caption = createElement('span', 'map-caption', text);
  return createElement('div', `route-label is-${kind}`, symbol, caption);
}

/** The start, finish, named waypoints and distance marks. Of two that overlap, the first stays. */
export function createRouteLabelLayer(leafletMap) {
  const markers = L.layerGroup().addTo(leafletMap);
  leafletMap.createPane('routeLabels');
  let labeledRoute = null;
  let getLabelsForStep = null;
  let placedLabels = [];

  function getLabelBox({ text, latLng }) {
    const halfWidthPx = estimateTextWidthPx(text) / 2;
    return translateBox(
      { left: -halfWidthPx, top: -26, right: halfWidthPx, bottom: 4 },
      leafletMap.latLngToContainerPoint(latLng),
    );
  }

  function render({ route, units, zoom, viewBounds, referenceLon }) {
    markers.clearLayers();
    placedLabels = [];
    const metersPerPixel = getMetersPerPixel(leafletMap.getCenter().lat, zoom);
    if (!route || getExtentM(route) / metersPerPixel < MIN_LABELED_ROUTE_LENGTH_PX) return;

    if (route !== labeledRoute) {
      labeledRoute = route;
      getLabelsForStep = memoize((step) =>
        [getEndLabels(route), getWaypointLabels(route), getDistanceLabels(route, step)].flat(),
      );
    }

    const step = getDistanceMarkStep(MIN_DISTANCE_MARK_SPACING_PX * metersPerPixel, units);
    const paddedBounds = viewBounds.pad(0.5);
    const occupiedBoxes = [];
    for (const label of getLabelsForStep(step)) {
      const latLng = L.latLng(toLatLng(label.point, referenceLon));
      if (!paddedBounds.contains(latLng)) continue;

      const box = getLabelBox({ text: label.text, latLng });
      if (overlapsAnyBox(box, occupiedBoxes)) continue;

      const element = createLabelElement(label);
      createElementMarker(latLng, element, { pane: 'routeLabels' }).addTo(markers);
      occupiedBoxes.push(box);
      placedLabels.push({ ...label, latLng, element });
    }
  }

  return {
    inputs: ['route', 'units', 'viewBounds'],
    render,

    getEndSymbolBoxes() {
      return placedLabels
        .filter(({ kind }) => kind in ICON_PATHS)
        .map(({ latLng }) =>
          translateBox(END_SYMBOL_BOX, leafletMap.latLngToContainerPoint(latLng)),
        );
    },

    hideCaptionsUnder(boxes) {
      for (const label of placedLabels) {
        label.element.classList.toggle('is-covered', overlapsAnyBox(getLabelBox(label), boxes));
      }
    },
  };
}
