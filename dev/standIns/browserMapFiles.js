import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import baseMapAsset from '../../assets/generated/baseMap.mbtiles';
import { downloadBytes } from './downloadBytes.js';

const PACKAGE_PATH_PREFIX = '/map-packages/';

async function openInMemory(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  // An in-memory database cannot use WAL, so header bytes 18 and 19 select the rollback journal.
  const database = await deserializeDatabaseAsync(bytes.fill(1, 18, 20));
  return {
    getFirstAsync: (sql, params) => database.getFirstAsync(sql, params),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
    closeAsync: () => database.closeAsync(),
    // Skips creating the tile index: in a browser, a deserialized database that grows overruns its
    // buffer and corrupts expo-sqlite's heap.
    execAsync: async () => {},
  };
}

/** The mapFiles adapter for a browser. Packages persist in Cache Storage and open in memory. */
export function createBrowserMapFiles() {
  const openCache = () => caches.open('map-packages');
  const readPackage = async (packageId) =>
    (await openCache()).match(PACKAGE_PATH_PREFIX + packageId);
  const writePackage = async (packageId, bytes) =>
    (await openCache()).put(PACKAGE_PATH_PREFIX + packageId, new Response(bytes));

  return {
    async openBaseMap() {
      return openInMemory(await fetch(Asset.fromModule(baseMapAsset).uri));
    },

    async openPackage(packageId) {
      return openInMemory(await readPackage(packageId));
    },

    async copyPackage(packageId, pickedFile) {
      await writePackage(packageId, await pickedFile.readBytes());
    },

    async downloadPackage(packageId, url, options) {
      await writePackage(packageId, await downloadBytes(url, options));
    },

    async getPackageSizeBytes(packageId) {
      const response = await readPackage(packageId);
      return (await response.blob()).size;
    },

    async listPackageIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => url.split(PACKAGE_PATH_PREFIX)[1]);
    },

    async deletePackage(packageId) {
      await (await openCache()).delete(PACKAGE_PATH_PREFIX + packageId);
    },

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
