import { mdiNavigation } from '@mdi/js';

import { addOverlay, createElement, createIcon } from '../elements.js';
import { getGridStep } from '../scale.js';

/** Below this level the scale varies too much across the view for one bar. */
const MIN_SCALE_ZOOM = 4;

/** The north mark and the scale bar. */
export function createScaleControl(leafletMap) {
  const northMark = createElement('div', 'north-mark', createIcon(mdiNavigation), 'N');
  northMark.setAttribute('role', 'img');
  northMark.setAttribute('aria-label', 'North is at the top');
  addOverlay(leafletMap, northMark);
  const scaleBar = addOverlay(leafletMap, createElement('div', 'scale-bar'));

  return {
    inputs: ['viewBounds', 'units'],
    render({ zoom, units }) {
      const { label, lengthPx } = getGridStep({ lat: leafletMap.getCenter().lat, zoom, units });
      scaleBar.hidden = zoom < MIN_SCALE_ZOOM;
      scaleBar.textContent = label;
      scaleBar.style.width = `${lengthPx}px`;
    },
  };
}
