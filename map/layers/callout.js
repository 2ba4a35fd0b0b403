import * as L from 'leaflet';

import { createElement, createElementMarker } from '../elements.js';

/**
 * A button that sits on a map position or beside it. A dot always marks the position itself, and a
 * leader line joins the two. Dots and lines are in a lower pane, so they never cover a button.
 */
export function createCallout(leafletMap, button) {
  const leader = createElement('span', 'callout-leader');
  const dot = createElement('span', 'callout-dot');
  const markers = [
    createElementMarker([0, 0], leader, { pane: 'shadowPane', zIndexOffset: -1000 }),
    createElementMarker([0, 0], dot, { pane: 'shadowPane' }),
    createElementMarker([0, 0], button),
  ];
  const group = L.layerGroup(markers).addTo(leafletMap);

  return {
    /** A `placement` of null hides the button. */
    render({ latLng, placement, color, isHollow }) {
      const { x, y } = placement?.offset ?? { x: 0, y: 0 };
      markers.forEach((marker) => marker.setLatLng(latLng));
      for (const element of [leader, dot, button]) {
        element.style.setProperty('--color', color);
        element.classList.toggle('is-hollow', isHollow);
      }
      button.hidden = placement === null;
      button.style.transform = `translate(${x}px, ${y}px)`;
      leader.style.width = `${Math.hypot(x, y)}px`;
      leader.style.transform = `rotate(${Math.atan2(y, x)}rad)`;
    },

    remove() {
      group.remove();
    },
  };
}
