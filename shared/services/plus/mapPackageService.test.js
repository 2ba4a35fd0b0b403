import { once } from 'node:events';
import { createServer } from 'node:http';

import Database from 'better-sqlite3';

import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createMbtiles, createPickedFile, PNG_BYTES } from '../../../tests/support/mapFixtures.js';
import { unlockPlus } from '../../../tests/support/unlockPlus.js';
import { waitUntil } from '../../../tests/support/waitUntil.js';

const MEGABYTE = 1024 * 1024;
const PACKAGE_BYTES = createMbtiles();
const WORLD_TILE = { z: 0, x: 0, y: 0 };
let httpServer = null;

afterEach(() => {
  httpServer?.close().closeAllConnections();
  httpServer = null;
});

async function startServer(sendResponse) {
  httpServer = createServer((request, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}/Berner%20Oberland.mbtiles`;
}

async function createPaidPhone(productId) {
  const { server, phones } = await createGroup({ names: ['Ana'], isStarted: false });
  await unlockPlus({ server, services: phones[0].services, productId });
  return phones[0];
}

function getPackages(phone) {
  return phone.services.mapPackages.store.getState().packages;
}

describe('importPackage', () => {
  test('lists the package with its name, size and bounds after a restart', async () => {
    const phone = await createPaidPhone();

    await phone.services.mapPackages.importPackage(createPickedFile(PACKAGE_BYTES, 'Alps.MBTILES'));
    await phone.restart();

    expect(getPackages(phone)).toMatchObject([
      {
        name: 'Alps',
        sizeBytes: PACKAGE_BYTES.length,
        bounds: [-180, expect.closeTo(-85.05), 180, expect.closeTo(85.05)],
      },
    ]);
  });

  test.each([
    ['a PNG', PNG_BYTES],
    ['an empty file', Buffer.alloc(0)],
    ['a package without its last page', PACKAGE_BYTES.subarray(0, -4096)],
    ['a package without its last byte', PACKAGE_BYTES.subarray(0, -1)],
    ['SQLite without tiles', new Database(':memory:').exec('CREATE TABLE notes (id)').serialize()],
  ])('rejects %s', async (_, bytes) => {
    const { services } = await createPaidPhone();

    await expect(services.mapPackages.importPackage(createPickedFile(bytes))).rejects.toThrow(
      'Not a compatible map package',
    );
  });

  test('leaves only the existing package after rejecting a file of the same name', async () => {
    const phone = await createPaidPhone();
    const { importPackage } = phone.services.mapPackages;
    await importPackage(createPickedFile(PACKAGE_BYTES, 'alps.mbtiles'));
    const [existingPackage] = getPackages(phone);

    await expect(importPackage(createPickedFile(PNG_BYTES, 'alps.mbtiles'))).rejects.toThrow();

    expect(await phone.mapFiles.listPackageIds()).toEqual([existingPackage.id]);
  });

  test('refuses a file that would leave less than 50 MB free', async () => {
    const { services, mapFiles } = await createPaidPhone();
    const pickedFile = { ...createPickedFile(PACKAGE_BYTES), sizeBytes: 100 * MEGABYTE };
    mapFiles.setFreeBytes(120 * MEGABYTE);

    await expect(services.mapPackages.importPackage(pickedFile)).rejects.toThrow(
      'Not enough storage on this phone. Free up 30 MB and try again.',
    );
  });

  test('names a disk that fills up during the copy', async () => {
    const { services } = await createPaidPhone();
    const readBytes = () => Promise.reject(new Error('write failed: ENOSPC'));

    await expect(
      services.mapPackages.importPackage({ ...createPickedFile(PACKAGE_BYTES), readBytes }),
    ).rejects.toThrow('Not enough storage on this phone');
  });

  test('deletes the copy when its row cannot be written', async () => {
    const { services, database, mapFiles } = await createPaidPhone();
    database.setIsDiskFull(true);

    await expect(
      services.mapPackages.importPackage(createPickedFile(PACKAGE_BYTES)),
    ).rejects.toThrow('Free up some storage');

    expect(await mapFiles.listPackageIds()).toEqual([]);
  });

  test('deletes the partial file of a killed process at the next start', async () => {
    const phone = await createPaidPhone();
    await phone.mapFiles.copyPackage('partial', createPickedFile(PACKAGE_BYTES.subarray(0, 100)));

    await phone.restart();

    expect(await phone.mapFiles.listPackageIds()).toEqual([]);
  });

  test('refuses an unpaid user', async () => {
    const { phones } = await createGroup({ names: ['Ana'] });

    await expect(
      phones[0].services.mapPackages.importPackage(createPickedFile(PACKAGE_BYTES)),
    ).rejects.toThrow('Offline maps need Trailkin Plus.');
  });
});

describe('downloadPackage', () => {
  test('names the package after the file in the link', async () => {
    const phone = await createPaidPhone();
    const link = await startServer((response) => response.end(PACKAGE_BYTES));

    await phone.services.mapPackages.downloadPackage(link);

    expect(getPackages(phone)).toMatchObject([{ name: 'Berner Oberland' }]);
  });

  test.each([
    [
      'an HTML page',
      (response) => response.end('<html>Log in</html>'),
      'Not a compatible map package',
    ],
    ['an HTTP error', (response) => response.writeHead(404).end(), 'answered with error 404'],
    [
      'a dropped connection',
      (response) => response.write(PACKAGE_BYTES.subarray(0, 100), () => response.destroy()),
      'The download did not finish',
    ],
    [
      'a file larger than the free space',
      (response) => response.writeHead(200, { 'Content-Length': 1e12 }).write(PACKAGE_BYTES),
      'Not enough storage on this phone',
    ],
  ])('names the cause of %s', async (_, sendResponse, expectedMessage) => {
    const { services } = await createPaidPhone();
    const link = await startServer(sendResponse);

    await expect(services.mapPackages.downloadPackage(link)).rejects.toThrow(expectedMessage);
  });

  test('deletes the partial file of a cancelled download', async () => {
    const { services, mapFiles } = await createPaidPhone();
    const link = await startServer((response) => response.write(PACKAGE_BYTES.subarray(0, 100)));
    const download = services.mapPackages.downloadPackage(link);
    await waitUntil(() => services.mapPackages.store.getState().transfer.bytesWritten === 100);

    await Promise.all([services.mapPackages.cancelTransfer(), download]);

    expect(await mapFiles.listPackageIds()).toEqual([]);
  });
});

describe('after the subscription lapses', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPaidPhone('plus_annual');
    await phone.services.mapPackages.importPackage(createPickedFile(PACKAGE_BYTES));
    phone.billing.lapsePurchase();
    await phone.services.entitlement.refreshEntitlement();
    await flushPromises();
  });

  test('serves no tile of a package', async () => {
    expect(await phone.services.tiles.readTile(getPackages(phone)[0].id, WORLD_TILE)).toBeNull();
  });

  test('serves the kept package again after a purchase', async () => {
    await phone.services.entitlement.purchaseProduct('plus_lifetime');

    const tileBytes = await phone.services.tiles.readTile(getPackages(phone)[0].id, WORLD_TILE);
    expect(tileBytes).toEqual(PNG_BYTES);
  });

  test('still deletes a package', async () => {
    await phone.services.mapPackages.deletePackage(getPackages(phone)[0].id);

    expect(await phone.mapFiles.listPackageIds()).toEqual([]);
  });
});

test('deletes every package file with all other data', async () => {
  const { services, mapFiles } = await createPaidPhone();
  await services.mapPackages.importPackage(createPickedFile(PACKAGE_BYTES));

  await services.deletion.deleteAllData();

  expect(await mapFiles.listPackageIds()).toEqual([]);
});
