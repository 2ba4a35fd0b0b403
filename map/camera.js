import * as L from 'leaflet';

import { toLatLng, toLatLngBounds, toLatLngs } from './latLng.js';
import { MIN_ZOOM } from './zoomLevels.js';

const WORLD_CENTER = [25, 10];
const FOCUS_ZOOM = 15;
const MAX_FIT_ZOOM = 16;
const MARGIN_PX = 44;
const BUTTON_COLUMN_PX = 24;
/** A followed marker that comes this close to an edge moves the map. */
const EDGE_PX = 24;

function getPointBounds(points, referenceLon) {
  return L.latLngBounds(toLatLngs(points, referenceLon));
}

function getOverviewBounds({ route, tracks, overviewBounds, referenceLon }) {
  if (overviewBounds) return L.latLngBounds(toLatLngBounds(overviewBounds));
  const positions = (tracks ?? []).flatMap((track) => track.positions);
  return getPointBounds(positions.length > 0 ? positions : (route?.points ?? []), referenceLon);
}

function hasNewContent(state, previousState) {
  return (
    previousState === null ||
    state.route !== previousState.route ||
    state.tracks !== previousState.tracks ||
    state.overviewBounds !== previousState.overviewBounds ||
    state.locatedMembers.length > previousState.locatedMembers.length
  );
}

/**
 * Decides what the map shows. The initial mode, 'overview', shows a live team in its surroundings,
 * and otherwise all tracks or the whole route. It keeps the members in view, as 'team' and 'self' do.
 * A gesture or a focus selects 'manual', in which updates never move the map.
 */
export function createCamera(leafletMap) {
  let mode = 'overview';
  let state = null;

  function getFollowedLatLngs() {
    return state.locatedMembers
      .filter((member) => mode !== 'self' || member.isSelf)
      .map((member) => toLatLng(member.position, state.referenceLon));
  }

  function fitBounds(bounds, options) {
    const marginPx = Math.min(MARGIN_PX, leafletMap.getSize().y / 6);
    leafletMap.fitBounds(bounds, {
      paddingTopLeft: [marginPx, marginPx],
      paddingBottomRight: [marginPx + (state.hasButtons ? BUTTON_COLUMN_PX : 0), marginPx * 1.25],
      maxZoom: MAX_FIT_ZOOM,
      ...options,
    });
  }

  function centerOn(latLng, zoom = Math.max(leafletMap.getZoom() ?? 0, FOCUS_ZOOM)) {
    leafletMap.setView(latLng, zoom);
  }

  function fitOverview(memberBounds, options) {
    if (memberBounds.isValid() && !state.tracks) {
      fitBounds(memberBounds, { ...options, maxZoom: state.initialTeamZoom });
      return;
    }
    const bounds = getOverviewBounds(state);
    if (bounds.isValid()) fitBounds(bounds, options);
    else leafletMap.setView(WORLD_CENTER, MIN_ZOOM, options);
  }

  function fitMode(options) {
    const bounds = L.latLngBounds(getFollowedLatLngs());
    if (mode === 'overview') fitOverview(bounds, options);
    if (mode === 'team' && bounds.isValid()) fitBounds(bounds, options);
    if (mode === 'self' && bounds.isValid()) leafletMap.panTo(bounds.getCenter(), options);
  }

  function isNearEdge(latLng) {
    const innerBounds = L.bounds(
      [EDGE_PX, EDGE_PX],
      leafletMap.getSize().subtract([EDGE_PX, EDGE_PX]),
    );
    return !innerBounds.contains(leafletMap.latLngToContainerPoint(latLng));
  }

  function update(nextState) {
    const previousState = state;
    state = nextState;

    if (state.focus && state.focus.key !== previousState?.focus?.key) {
      mode = 'manual';
      centerOn(toLatLng(state.focus, state.referenceLon), state.focus.zoom);
    }
    if (mode === 'manual') return;

    if (hasNewContent(state, previousState) || getFollowedLatLngs().some(isNearEdge)) {
      fitMode({ animate: false });
    }
  }

  function selectManualMode() {
    mode = 'manual';
  }

  for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
    leafletMap
      .getContainer()
      .addEventListener(eventName, selectManualMode, { capture: true, passive: true });
  }
  leafletMap.on('resize', () => {
    if (mode !== 'manual') fitMode({ animate: false });
  });

  return {
    update,

    zoomBy(levelCount) {
      mode = 'manual';
      leafletMap.setZoom(Math.round(leafletMap.getZoom()) + levelCount);
    },

    fitRoute() {
      mode = 'manual';
      fitBounds(getPointBounds(state.route.points, state.referenceLon));
    },

    fitTeam() {
      mode = 'team';
      fitMode();
    },

    centerOnSelf() {
      mode = 'self';
      centerOn(getFollowedLatLngs()[0]);
    },
  };
}
