import { createStore } from 'zustand/vanilla';

import { readTile } from '../../data/mbtiles.js';
import { searchPlaces } from '../../data/places.js';
import { BASE_MAP_ID } from '../../domain/baseMap.js';

/** Serves the bundled base map and the unlocked map packages, and opens each on first use. */
export function createTileService({ mapFiles }) {
  const store = createStore(() => ({ packages: [] }));
  const databasePromisesById = new Map();

  function isAvailable(sourceId) {
    return sourceId === BASE_MAP_ID || store.getState().packages.some(({ id }) => id === sourceId);
  }

  function openDatabase(sourceId) {
    if (!databasePromisesById.has(sourceId)) {
      const databasePromise =
        sourceId === BASE_MAP_ID ? mapFiles.openBaseMap() : mapFiles.openPackage(sourceId);
      databasePromisesById.set(sourceId, databasePromise);
      // The caller receives the rejection. Evicting the promise lets the next read retry.
      databasePromise.catch(() => databasePromisesById.delete(sourceId));
    }
    return databasePromisesById.get(sourceId);
  }

  async function closeDatabase(sourceId) {
    const databasePromise = databasePromisesById.get(sourceId);
    databasePromisesById.delete(sourceId);
    await (await databasePromise).closeAsync();
  }

  return {
    store,

    /** Replaces the packages that the map may draw, and closes the files of the others. */
    async setPackages(packages) {
      store.setState({ packages });
      const closedIds = [...databasePromisesById.keys()].filter((id) => !isAvailable(id));
      await Promise.allSettled(closedIds.map(closeDatabase));
    },

    async readTile(sourceId, tile) {
      return isAvailable(sourceId) ? readTile(await openDatabase(sourceId), tile) : null;
    },

    async searchPlaces(query) {
      return searchPlaces(await openDatabase(BASE_MAP_ID), query);
    },
  };
}
