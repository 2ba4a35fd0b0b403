import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ensureTileIndex, readPackageMetadata } from '../../shared/data/mbtiles.js';
import { getVectorSchema } from '../../shared/domain/mapPackage.js';
import { openTestDatabase } from '../support/openTestDatabase.js';
import { readTestFile, readTestJson } from './testData.js';

const manifest = readTestJson('mbtiles', 'manifest.json');
const copyDirectory = mkdtempSync(path.join(tmpdir(), 'trailkin-corpus-'));

afterAll(() => rmSync(copyDirectory, { recursive: true }));

/** Inspects and indexes a copy, as an import does. */
async function readCorpusMetadata(fileName) {
  const copyPath = path.join(copyDirectory, fileName);
  writeFileSync(copyPath, readTestFile('mbtiles', fileName));
  const database = openTestDatabase(copyPath);
  try {
    const metadata = await readPackageMetadata(database);
    await ensureTileIndex(database);
    return metadata;
  } finally {
    await database.closeAsync();
  }
}

test.each(manifest.filter((entry) => entry.expected_accepted))(
  'reads the real format, zoom range and bounds of $file',
  async (entry) => {
    expect(await readCorpusMetadata(entry.file)).toMatchObject({
      format: entry.format.replace('+gzip', ''),
      minZoom: entry.min_zoom,
      maxZoom: entry.max_zoom,
      bounds: entry.computed_bounds.map((angleDeg) => expect.closeTo(angleDeg, 3)),
      sizeBytes: entry.bytes,
    });
  },
);

test.each(manifest.filter((entry) => !entry.expected_accepted))('rejects $file', async (entry) => {
  await expect(readCorpusMetadata(entry.file)).rejects.toThrow('Not a compatible map package');
});

test.each([
  ['pbf-openmaptiles-koh-samui.mbtiles', 'openMapTiles'],
  ['derived-shortbread.mbtiles', 'shortbread'],
  ['pbf-custom-trails.mbtiles', 'generic'],
])('identifies the schema of %s as %s', async (fileName, expectedSchema) => {
  const { layerNames } = await readCorpusMetadata(fileName);

  expect(getVectorSchema(layerNames)).toBe(expectedSchema);
});
