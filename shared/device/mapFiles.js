import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import baseMapAsset from '../../assets/generated/baseMap.mbtiles';

const PROGRESS_INTERVAL_MS = 250;

function getPackagesDirectory() {
  return new Directory(Paths.document, 'map-packages');
}

// Each package has its own directory, so deleting it also deletes SQLite's -wal and -shm files.
function getPackageFile(packageId) {
  return new File(getPackagesDirectory(), packageId, 'package.mbtiles');
}

function preparePackageFile(packageId) {
  const file = getPackageFile(packageId);
  file.parentDirectory.create({ intermediates: true });
  return file;
}

function openDatabaseFile(file) {
  return openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
}

/**
 * `File.copy` has neither progress nor cancellation: after an abort, it runs to its end in a file
 * that the caller has deleted. Copying in chunks is no alternative, because Android's garbage
 * collector closes the descriptor of a content:// URI while its FileHandle is in use.
 */
async function copyFile({ uri, sizeBytes }, destination, { onProgress, signal }) {
  const timerId = setInterval(
    () => onProgress({ bytesWritten: destination.size ?? 0, totalBytes: sizeBytes ?? -1 }),
    PROGRESS_INTERVAL_MS,
  );
  try {
    await pTimeout(new File(uri).copy(destination), { milliseconds: Infinity, signal });
  } finally {
    clearInterval(timerId);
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

    async copyPackage(packageId, pickedFile, options) {
      const destination = preparePackageFile(packageId);
      // The iOS picker returns the app's own temporary copy, which would otherwise stay on disk.
      if (Platform.OS === 'ios') await new File(pickedFile.uri).move(destination);
      else await copyFile(pickedFile, destination, options);
    },

    async downloadPackage(packageId, url, { onProgress, signal }) {
      await File.downloadFileAsync(url, preparePackageFile(packageId), { onProgress, signal });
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
