import * as L from 'leaflet';

import {
  getCoverageZoom,
  getVectorSchema,
  hasHikingDetail,
} from '../../shared/domain/mapPackage.js';
import { getTileAt } from '../../shared/domain/tileGrid.js';
import { addOverlay, createElement } from '../elements.js';
import { toLatLngBounds } from '../latLng.js';
import { getDisplayZoomRange } from '../tiles/displayZoomRange.js';
import { isBaseTerrainVisible } from '../zoomLevels.js';

const BASE_MAP_CREDIT = 'Natural Earth · GeoNames';
/** From this level on, a reader expects the lakes and rivers that the base map lacks. */
const MIN_NOTE_ZOOM = 8;

/** A package's attribution is HTML. A document from DOMParser runs no script and loads nothing. */
function getPlainText(html) {
  return new DOMParser().parseFromString(html, 'text/html').body.textContent.trim();
}

function hasTerrain(mapPackage) {
  const isOverlay =
    mapPackage.format === 'pbf' && getVectorSchema(mapPackage.layerNames) === 'generic';
  return hasHikingDetail(mapPackage) && !isOverlay;
}

function getVisiblePackages({ packages, zoom }) {
  return packages.filter((mapPackage) => {
    const { minZoom, maxZoom } = getDisplayZoomRange(mapPackage);
    return Math.round(zoom) >= minZoom && Math.round(zoom) <= maxZoom;
  });
}

/** Outside a package's bounds the map is blank, which a user could misread as dry land. */
function isPartlyCovered(viewBounds, packages) {
  const packageBounds = packages
    .filter(hasTerrain)
    .map(({ outerBounds }) => L.latLngBounds(toLatLngBounds(outerBounds)));
  return (
    packageBounds.some((bounds) => bounds.overlaps(viewBounds)) &&
    !packageBounds.some((bounds) => bounds.contains(viewBounds))
  );
}

function getNoteText({ zoom, isPartial }) {
  if (isPartial) return 'Terrain and water partly missing';
  return isBaseTerrainVisible(zoom)
    ? 'Terrain and most water not shown'
    : 'Terrain and water not shown';
}

/** Credits the data at the center of the view, and says so when the view lacks terrain and water. */
export function createNoteControl(leafletMap, { readTile }) {
  const note = addOverlay(leafletMap, createElement('div', 'terrain-note'));
  const credit = addOverlay(leafletMap, createElement('div', 'map-credit', BASE_MAP_CREDIT));
  // Unlike `hidden`, this keeps the note's box, which markers avoid before the tiles are read.
  note.style.visibility = 'hidden';
  let renderCount = 0;

  async function findPackagesAtCenter(visiblePackages) {
    const center = leafletMap.getCenter();
    const results = await Promise.allSettled(
      visiblePackages.map((mapPackage) => {
        const tile = getTileAt({ lat: center.lat, lon: center.lng }, getCoverageZoom(mapPackage));
        return readTile(mapPackage.id, tile);
      }),
    );
    return visiblePackages.filter((_, index) => results[index].value);
  }

  return {
    inputs: ['viewBounds', 'packages'],
    async render(state) {
      const packages = getVisiblePackages(state);
      const isPartial = isPartlyCovered(leafletMap.wrapLatLngBounds(state.viewBounds), packages);
      note.textContent = getNoteText({ zoom: state.zoom, isPartial });

      const renderNumber = ++renderCount;
      const packagesAtCenter = await findPackagesAtCenter(packages);
      if (renderNumber !== renderCount) return;

      const credits = packagesAtCenter.map(
        ({ attribution, name }) => getPlainText(attribution) || name,
      );
      credit.textContent = [...new Set(credits)].join(' · ') || BASE_MAP_CREDIT;
      const isCovered = !isPartial && packagesAtCenter.some(hasTerrain);
      note.style.visibility = isCovered || state.zoom < MIN_NOTE_ZOOM ? 'hidden' : 'visible';
    },
  };
}
