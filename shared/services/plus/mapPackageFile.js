// Writes a package's file and checks it. mapPackageService records the result.
import { ensureTileIndex, readPackageMetadata } from '../../data/mbtiles.js';
import { createIncompatiblePackageError } from '../../domain/mapPackage.js';
import { getFreeSpaceError } from '../../domain/mapPackageTransfer.js';

/**
 * Runs `writeFile(packageId, { onProgress, signal })`, and aborts `controller` as soon as the
 * announced or written size exceeds the free space.
 */
export async function writePackageFile(mapFiles, transfer, onProgress) {
  const { packageId, totalBytes, writeFile, controller } = transfer;
  const freeBytes = await mapFiles.getFreeBytes();
  let freeSpaceError = getFreeSpaceError({ sizeBytes: totalBytes, freeBytes });
  if (freeSpaceError) throw freeSpaceError;

  function checkProgress(progress) {
    if (controller.signal.aborted) return;
    onProgress(progress);
    const sizeBytes = Math.max(progress.bytesWritten, progress.totalBytes);
    freeSpaceError = getFreeSpaceError({ sizeBytes, freeBytes });
    if (freeSpaceError) controller.abort();
  }

  try {
    await writeFile(packageId, { onProgress: checkProgress, signal: controller.signal });
  } catch (error) {
    throw freeSpaceError ?? error;
  }
  if (freeSpaceError) throw freeSpaceError;
}

/** Indexes a complete, compatible file and resolves to its metadata. Rejects for any other file. */
export async function inspectPackageFile(mapFiles, packageId) {
  const sizeBytes = await mapFiles.getPackageSizeBytes(packageId);
  const database = await mapFiles.openPackage(packageId).catch((error) => {
    throw createIncompatiblePackageError(error);
  });
  try {
    const metadata = await readPackageMetadata(database);
    if (sizeBytes < metadata.sizeBytes) throw createIncompatiblePackageError();
    await ensureTileIndex(database);
    return metadata;
  } finally {
    await database.closeAsync();
  }
}
