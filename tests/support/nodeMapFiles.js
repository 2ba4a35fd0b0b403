import { mkdtempSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { downloadBytes } from '../../dev/standIns/downloadBytes.js';
import { openTestDatabase } from './openTestDatabase.js';

const BASE_MAP_PATH = 'assets/generated/baseMap.mbtiles';

/** The mapFiles adapter over a temporary directory, which is created for the first package. */
export function createNodeMapFiles() {
  let directory = null;
  const getPackagePath = (packageId) => path.join(directory, packageId, 'package.mbtiles');

  /** Like Android, this creates the file before the first byte arrives. */
  async function writePackage(packageId, readBytes) {
    directory ??= mkdtempSync(path.join(tmpdir(), 'trailkin-maps-'));
    await mkdir(path.join(directory, packageId));
    await writeFile(getPackagePath(packageId), '');
    await writeFile(getPackagePath(packageId), await readBytes());
  }

  return {
    openBaseMap: async () => openTestDatabase(BASE_MAP_PATH),
    openPackage: async (packageId) => openTestDatabase(getPackagePath(packageId)),
    copyPackage: (packageId, pickedFile) => writePackage(packageId, pickedFile.readBytes),
    downloadPackage: (packageId, url, options) =>
      writePackage(packageId, () => downloadBytes(url, options)),
    getPackageSizeBytes: async (packageId) => (await stat(getPackagePath(packageId))).size,
    listPackageIds: async () => (directory ? readdir(directory) : []),

    async deletePackage(packageId) {
      if (directory) await rm(path.join(directory, packageId), { recursive: true, force: true });
    },

    async getFreeBytes() {
      const { bavail: blockCount, bsize: blockSizeBytes } = await statfs(tmpdir());
      return blockCount * blockSizeBytes;
    },
  };
}
