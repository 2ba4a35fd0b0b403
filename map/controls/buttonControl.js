import { mdiAccountGroup, mdiCrosshairsGps, mdiMapMarkerPath, mdiMinus, mdiPlus } from '@mdi/js';

import { addOverlay, createElement, createIcon } from '../elements.js';

function createButton(label, iconPath, onClick) {
  const button = createElement('button', 'map-button', createIcon(iconPath));
  button.title = label;
  button.setAttribute('aria-label', label);
  button.addEventListener('click', onClick);
  return button;
}

export function createButtonControl(leafletMap, { camera }) {
  const zoomButtons = createElement(
    'div',
    'zoom-buttons',
    createButton('Zoom in', mdiPlus, () => camera.zoomBy(1)),
    createButton('Zoom out', mdiMinus, () => camera.zoomBy(-1)),
  );
  const routeButton = createButton('Fit the route', mdiMapMarkerPath, camera.fitRoute);
  const teamButton = createButton('Fit the team', mdiAccountGroup, camera.fitTeam);
  const selfButton = createButton('Center on me', mdiCrosshairsGps, camera.centerOnSelf);
  const buttons = addOverlay(
    leafletMap,
    createElement('div', 'map-buttons', zoomButtons, routeButton, teamButton, selfButton),
  );

  return {
    inputs: ['hasButtons', 'route', 'locatedMembers'],
    render({ hasButtons, route, locatedMembers }) {
      buttons.hidden = !hasButtons;
      routeButton.hidden = !route;
      teamButton.hidden = locatedMembers.every((member) => member.isSelf);
      selfButton.hidden = !locatedMembers.some((member) => member.isSelf);
      const fitButtons = [routeButton, teamButton, selfButton].filter((button) => !button.hidden);
      buttons.classList.toggle('is-long', fitButtons.length > 1);
    },
  };
}
