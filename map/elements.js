// Elements are built with the DOM API, never from HTML strings, so users' text stays text.
import * as L from 'leaflet';

/** Each of `children` is an element or a string. */
export function createElement(tagName, className, ...children) {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

/** Assigning the same `textContent` would invalidate the layout and clear a selection. */
export function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

/** `iconPath` is the SVG path of a Material Design icon. */
export function createIcon(iconPath) {
  const icon = L.SVG.create('svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.setAttribute('class', 'map-icon');
  icon.appendChild(L.SVG.create('path')).setAttribute('d', iconPath);
  return icon;
}

/** Creates a marker of no size, around whose origin the stylesheet lays out `element`. */
export function createElementMarker(latLng, element, options) {
  const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
  return L.marker(latLng, { icon, interactive: false, keyboard: false, ...options });
}

/** Adds a polyline that has no points yet and ignores taps. */
export function addPolyline(leafletMap, options) {
  return L.polyline([], { interactive: false, ...options }).addTo(leafletMap);
}

/** Adds `element` above the map. Taps on it do not reach the map. */
export function addOverlay(leafletMap, element) {
  L.DomEvent.disableClickPropagation(element);
  element.classList.add('map-overlay');
  return leafletMap.getContainer().appendChild(element);
}

/** Returns the box that each overlay covers, in container pixels. */
export function getOverlayBoxes(leafletMap) {
  const overlays = leafletMap.getContainer().querySelectorAll('.map-overlay');
  return Array.from(overlays, ({ offsetLeft, offsetTop, offsetWidth, offsetHeight }) => ({
    left: offsetLeft,
    top: offsetTop,
    right: offsetLeft + offsetWidth,
    bottom: offsetTop + offsetHeight,
  }));
}
