import { downloadBytes } from '../../dev/standIns/downloadBytes.js';
import { openTestDatabase } from './openTestDatabase.js';

const BASE_MAP_PATH = 'assets/generated/baseMap.mbtiles';

/** The mapFiles adapter with the real base map, and packages that real SQLite opens from memory. */
export function createNodeMapFiles() {
  const bytesByPackageId = new Map();
  let freeBytes = 10 * 1024 ** 3;

  /** Like Android, this creates the file before the first byte arrives. */
  async function writePackage(packageId, readBytes) {
    bytesByPackageId.set(packageId, Buffer.alloc(0));
    bytesByPackageId.set(packageId, Buffer.from(await readBytes()));
  }

  return {
    openBaseMap: async () => openTestDatabase(BASE_MAP_PATH),
    openPackage: async (packageId) => openTestDatabase(bytesByPackageId.get(packageId)),
    copyPackage: (packageId, pickedFile) => writePackage(packageId, pickedFile.readBytes),
    downloadPackage: (packageId, url, options) =>
      writePackage(packageId, () => downloadBytes(url, options)),
    getPackageSizeBytes: async (packageId) => bytesByPackageId.get(packageId).length,
    listPackageIds: async () => [...bytesByPackageId.keys()],
    deletePackage: async (packageId) => bytesByPackageId.delete(packageId),
    getFreeBytes: async () => freeBytes,

    setFreeBytes(sizeBytes) {
      freeBytes = sizeBytes;
    },
  };
}
