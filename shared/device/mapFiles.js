import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import baseMapAsset from '../../assets/generated/baseMap.mbtiles';

const COPY_CHUNK_BYTES = 1024 * 1024;

function getPackagesDirectory() {
  return new Directory(Paths.document, 'map-packages');
}

// Each package has its own directory, so deleting it also deletes SQLite's -wal and -shm files.
function getPackageFile(packageId) {
  return new File(getPackagesDirectory(), packageId, 'package.mbtiles');
}

function openDatabaseFile(file) {
  return openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
}

/** `File.copy` has neither progress nor cancellation, so this copies one chunk per macrotask. */
async function copyChunks(sourceHandle, destinationHandle, { onProgress, signal }) {
  const totalBytes = sourceHandle.size;
  let bytesWritten = 0;
  for (;;) {
    if (signal.aborted) throw new Error('The copy was aborted');
    const chunk = sourceHandle.readBytes(COPY_CHUNK_BYTES);
    if (chunk.length === 0) return;
    destinationHandle.writeBytes(chunk);
    bytesWritten += chunk.length;
    onProgress({ bytesWritten, totalBytes });
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Stores and opens MBTiles files. A failed transfer leaves a partial file for `deletePackage`. */
export function createMapFiles() {
  return {
    async openBaseMap() {
      // On Android this copies the asset to the cache. On iOS it resolves to the app bundle.
      const asset = await Asset.fromModule(baseMapAsset).downloadAsync();
      return openDatabaseFile(new File(asset.localUri));
    },

    async openPackage(packageId) {
      return openDatabaseFile(getPackageFile(packageId));
    },

    async copyPackage(packageId, pickedFile, { onProgress, signal }) {
      const destination = getPackageFile(packageId);
      destination.create({ intermediates: true });
      const sourceHandle = new File(pickedFile.uri).open(FileMode.ReadOnly);
      const destinationHandle = destination.open(FileMode.WriteOnly);
      try {
        await copyChunks(sourceHandle, destinationHandle, { onProgress, signal });
      } finally {
        sourceHandle.close();
        destinationHandle.close();
      }
    },

    async downloadPackage(packageId, url, { onProgress, signal }) {
      const destination = getPackageFile(packageId);
      destination.parentDirectory.create({ intermediates: true });
      await File.downloadFileAsync(url, destination, { onProgress, signal });
    },

    async getPackageSizeBytes(packageId) {
      return getPackageFile(packageId).size;
    },

    async listPackageIds() {
      const directory = getPackagesDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async deletePackage(packageId) {
      const directory = getPackageFile(packageId).parentDirectory;
      if (directory.exists) directory.delete();
    },

    async getFreeBytes() {
      return Paths.availableDiskSpace;
    },
  };
}
