import { mdiSignalOff, mdiSignDirection, mdiTimerSand } from '@mdi/js';

import { colors } from '../../global/theme.js';
import { createElement, createIcon } from '../elements.js';
import { createCallout } from './callout.js';

const ICON_PATHS = {
  no_movement: mdiTimerSand,
  route_deviation: mdiSignDirection,
  lost_contact: mdiSignalOff,
};

/** Returns what the team layer needs to lay out and draw an alert. */
export function describeAlert(alert, { timeMs }) {
  const isSos = alert.type === 'sos';
  const isResolved = alert.resolvedAt !== null && alert.resolvedAt <= timeMs;
  const openColor = isSos ? colors.danger : colors.warning;
  const halfWidthPx = isSos ? 24 : 15;
  return {
    ...alert,
    key: `alert:${alert.id}`,
    point: alert,
    color: isResolved ? colors.secondaryText : openColor,
    isHollow: isResolved,
    isOpenSos: isSos && !isResolved,
    isPin: true,
    isOptional: isResolved,
    boxes: [{ left: -halfWidthPx, top: -15, right: halfWidthPx, bottom: 15 }],
    createMarker: createAlertPin,
  };
}

function createAlertPin(leafletMap, { badge: { type }, onClick }) {
  const symbol = type === 'sos' ? 'SOS' : createIcon(ICON_PATHS[type]);
  const button = createElement('button', 'alert-pin', createElement('span', 'alert-sign', symbol));
  button.classList.toggle('is-sos', type === 'sos');
  button.addEventListener('click', onClick);
  const callout = createCallout(leafletMap, button);

  return {
    render(badge) {
      button.setAttribute('aria-label', `${badge.isHollow ? 'Resolved' : 'Alert'}: ${badge.title}`);
      callout.render(badge);
    },
    remove: callout.remove,
  };
}
