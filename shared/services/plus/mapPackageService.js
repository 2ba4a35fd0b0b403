import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';

import {
  deleteMapPackage,
  insertMapPackage,
  listMapPackages,
} from '../../data/mapPackageRepository.js';
import { UserError } from '../../domain/errors.js';
import {
  getPackageName,
  getUrlFileName,
  parsePackageUrl,
  toTransferError,
} from '../../domain/mapPackageTransfer.js';
import { coalesceTask, logError } from '../tasks.js';
import { getRouteRevisionsByTripId, isTripCovered } from './mapCoverage.js';
import { inspectPackageFile, writePackageFile } from './mapPackageFile.js';

/** The `totalBytes` that `mapFiles` reports for a file of unknown size. */
const UNKNOWN_TOTAL_BYTES = -1;

/**
 * Imports, downloads and deletes map packages, and hands them to `tiles` while the user is paid.
 * A package's row is written last, so a file without a row is from an interrupted transfer.
 */
export function createMapPackageService({
  storage,
  mapFiles,
  random,
  tiles,
  entitlement,
  trips,
  routes,
}) {
  const store = createStore(() => ({
    packages: [],
    transfer: null,
    // Kept here, because a long download can fail after the user has left the screen.
    transferError: null,
    isCoveredByTripId: {},
  }));
  let activeTransfer = null;

  const refreshCoverage = coalesceTask(async () => {
    const isCoveredByTripId = {};
    for (const tripId of Object.keys(getRouteRevisionsByTripId(trips.store.getState()))) {
      isCoveredByTripId[tripId] = await isTripCovered({ tiles, routes }, tripId);
    }
    store.setState({ isCoveredByTripId });
  });

  async function publishPackages() {
    await tiles.setPackages(entitlement.store.getState().isPaid ? store.getState().packages : []);
    await refreshCoverage();
  }

  async function loadPackages() {
    store.setState({ packages: await storage.read(listMapPackages) });
  }

  async function deleteOrphanFiles() {
    const knownIds = store.getState().packages.map(({ id }) => id);
    for (const packageId of await mapFiles.listPackageIds()) {
      if (!knownIds.includes(packageId)) await mapFiles.deletePackage(packageId);
    }
  }

  function publishProgress({ bytesWritten, totalBytes }) {
    store.setState(({ transfer }) => ({ transfer: { ...transfer, bytesWritten, totalBytes } }));
  }

  async function runTransfer(transfer) {
    const { packageId, fileName, url } = transfer;
    try {
      await writePackageFile(mapFiles, transfer, publishProgress);
      const metadata = await inspectPackageFile(mapFiles, packageId);
      if (transfer.isCancelled) throw new Error('The transfer was cancelled');
      const name = getPackageName({ fileName, declaredName: metadata.name });
      await storage.write((database) =>
        insertMapPackage(database, { ...metadata, id: packageId, name }),
      );
    } catch (error) {
      await mapFiles.deletePackage(packageId);
      if (transfer.isCancelled) return;
      const transferError = toTransferError(error, url);
      store.setState({ transferError });
      throw transferError;
    }
    await loadPackages();
    await publishPackages();
  }

  /** A cancelled transfer resolves and adds nothing. */
  async function addPackage({ fileName, url, totalBytes, writeFile }) {
    if (!entitlement.store.getState().isPaid) {
      throw new UserError('Offline maps need Trailkin Plus.');
    }
    if (activeTransfer) throw new UserError('Wait for the other map to finish, or cancel it.');

    store.setState({
      transfer: { fileName, isDownload: Boolean(url), bytesWritten: 0, totalBytes },
      transferError: null,
    });
    activeTransfer = {
      packageId: random.createUuid(),
      fileName,
      url,
      totalBytes,
      writeFile,
      controller: new AbortController(),
      isCancelled: false,
    };
    activeTransfer.promise = runTransfer(activeTransfer);
    try {
      await activeTransfer.promise;
    } finally {
      activeTransfer = null;
      store.setState({ transfer: null });
    }
  }

  async function cancelTransfer() {
    if (!activeTransfer) return;
    activeTransfer.isCancelled = true;
    activeTransfer.controller.abort();
    await Promise.allSettled([activeTransfer.promise]);
  }

  return {
    store,
    cancelTransfer,
    clearTransferError: () => store.setState({ transferError: null }),

    async load() {
      await loadPackages();
      // A file system error must not keep tracking and SOS from starting.
      await deleteOrphanFiles().catch(logError);
    },

    subscribe() {
      // The entitlement has loaded by now. The app starts without waiting for the coverage.
      publishPackages();
      return [
        entitlement.store.subscribe((state, previousState) => {
          if (state.isPaid !== previousState.isPaid) publishPackages();
        }),
        trips.store.subscribe((state, previousState) => {
          const revisions = getRouteRevisionsByTripId(state);
          if (!isEqual(revisions, getRouteRevisionsByTripId(previousState))) refreshCoverage();
        }),
      ];
    },

    importPackage(pickedFile) {
      return addPackage({
        fileName: pickedFile.name,
        totalBytes: pickedFile.sizeBytes ?? UNKNOWN_TOTAL_BYTES,
        writeFile: (packageId, options) => mapFiles.copyPackage(packageId, pickedFile, options),
      });
    },

    async downloadPackage(link) {
      const url = parsePackageUrl(link);
      await addPackage({
        fileName: getUrlFileName(url),
        url,
        totalBytes: UNKNOWN_TOTAL_BYTES,
        writeFile: (packageId, options) => mapFiles.downloadPackage(packageId, url.href, options),
      });
    },

    /** The file goes first, so that deleting works when the disk is too full to write a row. */
    async deletePackage(packageId) {
      store.setState(({ packages }) => ({
        packages: packages.filter(({ id }) => id !== packageId),
        transferError: null,
      }));
      await publishPackages();
      try {
        await mapFiles.deletePackage(packageId);
        await storage.write((database) => deleteMapPackage(database, packageId));
      } finally {
        await loadPackages();
      }
    },

    async eraseData() {
      await cancelTransfer();
      store.setState({ packages: [], transferError: null });
      await publishPackages();
      await deleteOrphanFiles();
    },
  };
}
