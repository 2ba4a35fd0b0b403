import { statSync } from 'node:fs';

import { mapPageHtml } from '../components/map/generated/mapPage.js';
import { readPackageMetadata } from '../shared/data/mbtiles.js';
import { createNodeMapFiles } from '../tests/support/nodeMapFiles.js';

test('builds a map page of less than 500 kB', () => {
  expect(Buffer.byteLength(mapPageHtml)).toBeLessThan(500_000);
});

test('builds a base map of less than 8 MB', () => {
  expect(statSync('assets/generated/baseMap.mbtiles').size).toBeLessThan(8_000_000);
});

test('builds the base map as a vector package of zoom 0 to 6', async () => {
  const metadata = await readPackageMetadata(await createNodeMapFiles().openBaseMap());

  expect(metadata).toMatchObject({ format: 'pbf', minZoom: 0, maxZoom: 6 });
});
