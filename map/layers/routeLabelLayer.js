import { mdiFlagVariant, mdiPlay } from '@mdi/js';
import * as L from 'leaflet';
import memoize from 'lodash/memoize.js';

import { createElement, createElementMarker, createIcon } from '../elements.js';
import { toLatLng } from '../mapState.js';
import { getDistanceMarkStep, getMetersPerPixel } from '../scale.js';
import { doBoxesOverlap, estimateTextWidthPx, translateBox } from './labelLayout.js';
import { getDistanceLabels, getEndLabels, getWaypointLabels } from './routeLabels.js';

const ICON_PATHS = { start: mdiPlay, finish: mdiFlagVariant };
const MIN_DISTANCE_MARK_SPACING_PX = 90;
const MIN_LABELED_ROUTE_LENGTH_PX = 80;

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

  function render({ route, units, zoom, viewBounds, referenceLon }) {
    markers.clearLayers();
    const metersPerPixel = getMetersPerPixel(leafletMap.getCenter().lat, zoom);
    if (!route || route.lengthM / metersPerPixel < MIN_LABELED_ROUTE_LENGTH_PX) return;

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

      const halfWidthPx = estimateTextWidthPx(label.text) / 2;
      const box = translateBox(
        { left: -halfWidthPx, top: -26, right: halfWidthPx, bottom: 8 },
        leafletMap.latLngToContainerPoint(latLng),
      );
      if (occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox))) continue;

      occupiedBoxes.push(box);
      createElementMarker(latLng, createLabelElement(label), { pane: 'routeLabels' }).addTo(
        markers,
      );
    }
  }

  return { inputs: ['route', 'units', 'viewBounds'], render };
}
