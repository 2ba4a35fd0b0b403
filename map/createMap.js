import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';

import { colors } from '../global/theme.js';
import { createCamera } from './camera.js';
import { createButtonControl } from './controls/buttonControl.js';
import { createNoteControl } from './controls/noteControl.js';
import { createScaleControl } from './controls/scaleControl.js';
import { createBoundsLayer } from './layers/boundsLayer.js';
import { createDrawingLayer } from './layers/drawingLayer.js';
import { createGridLayer } from './layers/gridLayer.js';
import { createRouteLabelLayer } from './layers/routeLabelLayer.js';
import { createRouteLayer } from './layers/routeLayer.js';
import { createTeamLayer } from './layers/teamLayer.js';
import { createTrackLayer } from './layers/trackLayer.js';
import { getNextState, INITIAL_STATE } from './mapState.js';
import './styles/map.css';
import './styles/controls.css';
import './styles/markers.css';
import { createTileLayers } from './tiles/tileLayers.js';
import { MAX_ZOOM, MIN_ZOOM } from './zoomLevels.js';

/**
 * Creates the map in `container`. `readTile(sourceId, { z, x, y })` resolves to a tile's bytes or
 * null, and `onEvent` receives what the user does. `update` takes any subset of INITIAL_STATE's
 * keys; the map is empty until its first call.
 */
export function createMap(container, { readTile, onEvent }) {
  for (const [name, color] of Object.entries(colors)) {
    container.style.setProperty(`--${name}`, color);
  }
  container.classList.add('map');
  const leafletMap = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // Thirds let a route fill the view, and scale the text in tiles by no more than a quarter.
    zoomSnap: 1 / 3,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    renderer: L.svg({ padding: 0.5 }),
  });
  const camera = createCamera(leafletMap);
  const routeLabelLayer = createRouteLabelLayer(leafletMap);

  // Each renderer is { inputs, render(state, changedKeys) }, and runs when one of its inputs changes.
  // The controls come first, because the team layer measures them.
  const renderers = [
    createButtonControl(leafletMap, { camera }),
    createNoteControl(leafletMap, { readTile }),
    createScaleControl(leafletMap),
    createTileLayers(leafletMap, { readTile }),
    createGridLayer(leafletMap),
    createBoundsLayer(leafletMap),
    createRouteLayer(leafletMap),
    routeLabelLayer,
    createTrackLayer(leafletMap),
    createTeamLayer(leafletMap, { routeLabelLayer, onEvent }),
    createDrawingLayer(leafletMap, { onEvent }),
  ];
  let state = INITIAL_STATE;
  let renderedState = {};

  function render() {
    const bounds = leafletMap.getBounds();
    const viewBounds = bounds.equals(renderedState.viewBounds) ? renderedState.viewBounds : bounds;
    const nextState = { ...state, zoom: leafletMap.getZoom(), viewBounds };
    const changedKeys = Object.keys(nextState).filter(
      (key) => nextState[key] !== renderedState[key],
    );
    renderedState = nextState;
    for (const renderer of renderers) {
      if (renderer.inputs.some((key) => changedKeys.includes(key))) {
        renderer.render(nextState, changedKeys);
      }
    }
  }

  function update(changes) {
    state = getNextState(state, changes);
    camera.update(state);
    render();
  }

  // Leaflet fires the first moveend before it has added the layers.
  leafletMap.on('moveend', () => queueMicrotask(render));
  new ResizeObserver(() => {
    if (container.clientHeight > 0) leafletMap.invalidateSize();
  }).observe(container);

  return { update };
}
