import * as L from 'leaflet';

import { getLongLines } from '../../shared/domain/drawnRoute.js';
import { wrapLongitude } from '../../shared/domain/geo.js';
import { addPolyline, createElement, createElementMarker } from '../elements.js';
import { toLatLng, toLatLngs } from '../latLng.js';

/** Farther out a fingertip covers kilometers, so a tap zooms in instead of adding a waypoint. */
const MIN_WAYPOINT_ZOOM = 10;
const ZOOM_LEVELS_PER_TAP = 3;

function toPoint({ lat, lng }) {
  return { lat, lon: wrapLongitude(lng) };
}

/** The route being drawn. The app owns the points; this layer only reports taps and drags. */
export function createDrawingLayer(leafletMap, { onEvent }) {
  const casing = addPolyline(leafletMap, { className: 'route-casing' });
  const line = addPolyline(leafletMap, { className: 'route-line' });
  const longLineDashes = addPolyline(leafletMap, { className: 'long-line-dashes' });
  const handles = L.layerGroup().addTo(leafletMap);
  let isDrawing = false;

  function drawLines(points, referenceLon) {
    casing.setLatLngs(toLatLngs(points, referenceLon));
    line.setLatLngs(toLatLngs(points, referenceLon));
    longLineDashes.setLatLngs(getLongLines(points).map((ends) => toLatLngs(ends, referenceLon)));
  }

  function addHandle(points, index, referenceLon) {
    const number = createElement('span', 'waypoint-number', String(index + 1));
    const element = createElement('div', 'waypoint-handle', number);
    element.classList.toggle('is-last', index === points.length - 1);
    const handle = createElementMarker(toLatLng(points[index], referenceLon), element, {
      interactive: true,
      draggable: true,
      autoPan: true,
      zIndexOffset: 1000,
    }).addTo(handles);

    const getHandlePoint = () => toPoint(handle.getLatLng());
    handle.on('drag', () => drawLines(points.with(index, getHandlePoint()), referenceLon));
    handle.on('dragend', () => onEvent({ type: 'pointMoved', index, point: getHandlePoint() }));
    // Tapping an earlier waypoint leads the route back to it, which closes a loop.
    handle.on('click', () => {
      if (index < points.length - 1) onEvent({ type: 'pointAdded', point: points[index] });
    });
  }

  leafletMap.on('click', ({ latlng }) => {
    if (!isDrawing) return;
    if (leafletMap.getZoom() < MIN_WAYPOINT_ZOOM) {
      leafletMap.setView(latlng, leafletMap.getZoom() + ZOOM_LEVELS_PER_TAP);
    } else {
      onEvent({ type: 'pointAdded', point: toPoint(latlng) });
    }
  });

  return {
    inputs: ['drawnPoints', 'focus'],
    render({ drawnPoints }) {
      isDrawing = drawnPoints !== null;
      leafletMap.getContainer().classList.toggle('is-drawing', isDrawing);
      if (!isDrawing) return;

      // Two quick taps are two waypoints.
      leafletMap.doubleClickZoom.disable();
      const referenceLon = leafletMap.getCenter().lng;
      drawLines(drawnPoints, referenceLon);
      handles.clearLayers();
      drawnPoints.forEach((_, index) => addHandle(drawnPoints, index, referenceLon));
    },
  };
}
