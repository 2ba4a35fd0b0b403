import {
  getCoverageZoom,
  getVectorSchema,
  hasHikingDetail,
} from '../../shared/domain/mapPackage.js';
import { getTileAt } from '../../shared/domain/tileGrid.js';
import { addOverlay, createElement } from '../elements.js';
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

/** Credits the data at the center of the view, and says so when it has no terrain or water. */
export function createNoteControl(leafletMap, { readTile }) {
  const note = addOverlay(leafletMap, createElement('div', 'terrain-note'));
  const credit = addOverlay(leafletMap, createElement('div', 'map-credit', BASE_MAP_CREDIT));
  // Unlike `hidden`, this keeps the note's box, which markers avoid before the tiles are read.
  note.style.visibility = 'hidden';
  let renderCount = 0;

  async function findPackagesAtCenter({ packages, zoom }) {
    const center = leafletMap.getCenter();
    const visiblePackages = packages.filter((mapPackage) => {
      const { minZoom, maxZoom } = getDisplayZoomRange(mapPackage);
      return Math.round(zoom) >= minZoom && Math.round(zoom) <= maxZoom;
    });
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
      note.textContent = isBaseTerrainVisible(state.zoom)
        ? 'Terrain and most water not shown'
        : 'Terrain and water not shown';
      const renderNumber = ++renderCount;
      const packagesAtCenter = await findPackagesAtCenter(state);
      if (renderNumber !== renderCount) return;

      const credits = packagesAtCenter.map(
        ({ attribution, name }) => getPlainText(attribution) || name,
      );
      credit.textContent = [...new Set(credits)].join(' · ') || BASE_MAP_CREDIT;
      const isNoteVisible = state.zoom >= MIN_NOTE_ZOOM && !packagesAtCenter.some(hasTerrain);
      note.style.visibility = isNoteVisible ? 'visible' : 'hidden';
    },
  };
}
