import { readPackageMetadata } from '../../shared/data/mbtiles.js';
import { getVectorSchema } from '../../shared/domain/mapPackage.js';
import { createPickedFile } from '../support/mapFixtures.js';
import { createNodeMapFiles } from '../support/nodeMapFiles.js';
import { readTestFile, readTestJson } from './testData.js';

const manifest = readTestJson('mbtiles', 'manifest.json');

/** Reads a copy, because opening a package in WAL mode writes beside it. */
async function readCorpusMetadata(fileName) {
  const mapFiles = createNodeMapFiles();
  await mapFiles.copyPackage(fileName, createPickedFile(readTestFile('mbtiles', fileName)));
  const database = await mapFiles.openPackage(fileName);
  try {
    return await readPackageMetadata(database);
  } finally {
    await database.closeAsync();
    await mapFiles.deletePackage(fileName);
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
