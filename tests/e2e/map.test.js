import { ORIGIN } from '../support/geoFixtures.js';
import {
  createMbtiles,
  createVectorTile,
  getTilesAround,
  PNG_BYTES,
} from '../support/mapFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { createPhone } from './support/phone.js';
import { createActiveTrip } from './support/trip.js';

const WATER_RGBA = [0xc3, 0xda, 0xea, 0xff];

async function openOfflineMaps(phone) {
  await phone.unlockPlus();
  await phone.openTab('Settings');
  await phone.getButton(/^Offline maps/).click();
}

function importFile(phone, name, buffer) {
  const file = { name, mimeType: 'application/octet-stream', buffer };
  return phone.pickFile(phone.getButton('Import file'), file);
}

function readFirstPixels(canvases) {
  return canvases.map((canvas) => [...canvas.getContext('2d').getImageData(1, 1, 1, 1).data]);
}

test('creates a trip from a route drawn near a searched place', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  await ana.getButton('New trip').click();
  await ana.getField('Trip name').fill('Fjord walk');
  await ana.getButton('Draw route').click();
  await ana.getButton('Search').click();
  await ana.getField('Town or coordinates').fill('tromso');
  await ana.getButton(/^Tromsø/).click();

  // 200 px are 333 m at the zoom level and latitude of the search result.
  const map = ana.getMap().getByRole('main');
  await map.click({ position: { x: 80, y: 120 } });
  await map.click({ position: { x: 280, y: 120 } });
  await ana.getButton('Use this route').click();
  await ana.getButton('Create trip').click();

  await expect(ana.getText('333 m · no elevation data')).toBeVisible();
});

test('makes no request from the map page', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  await createActiveTrip([ana]);
  const attempts = [];
  ana.page.on('request', (request) => {
    if (request.frame() !== ana.page.mainFrame()) attempts.push(request.url());
  });
  // The browser logs a request that the page's policy blocks, and never starts it.
  ana.page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) attempts.push(message.text());
  });

  await ana.openTab('Live');
  await expect(ana.getMap().locator('.leaflet-tile-loaded').first()).toBeVisible();

  expect(attempts).toEqual([]);
});

test('rejects a PNG with "Not a compatible map package"', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  await openOfflineMaps(ana);

  await importFile(ana, 'photo.png', PNG_BYTES);

  await expect(ana.getText('Not a compatible map package')).toBeVisible();
});

test('renders imported raster and vector packages after an offline restart', async () => {
  const ana = await createPhone({ displayName: 'Ana' });
  const tiles = [12, 13].flatMap((zoom) => getTilesAround(ORIGIN, { zoom }));
  const tileData = createVectorTile(['water', 'landcover', 'transportation']);
  await createActiveTrip([ana]);
  await openOfflineMaps(ana);
  await importFile(ana, 'Raster.mbtiles', createMbtiles({ tiles, isView: true }));
  await expect(ana.getButton('Delete Raster')).toBeVisible();
  await importFile(ana, 'Vector.mbtiles', createMbtiles({ tiles, tileData }));
  await expect(ana.getButton('Delete Vector')).toBeVisible();

  await ana.setIsOnline(false);
  await ana.restartApp();
  await ana.openTab('Live');

  await expect(ana.getMap().locator('.raster-tile img').first()).toBeVisible();
  await waitUntil(async () => {
    const pixels = await ana.getMap().locator('canvas').evaluateAll(readFirstPixels);
    expect(pixels).toContainEqual(WATER_RGBA);
  });
});
