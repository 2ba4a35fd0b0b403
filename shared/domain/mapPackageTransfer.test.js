import { getPackageName, parsePackageUrl } from './mapPackageTransfer.js';

test.each([
  ' https://example.com/alps.mbtiles\n',
  'Https://Example.com/alps.mbtiles',
  'example.com/alps.mbtiles',
])('normalizes the link %j', (link) => {
  expect(parsePackageUrl(link).href).toBe('https://example.com/alps.mbtiles');
});

test.each([
  '',
  'alps',
  'my alps.mbtiles',
  'file:///data/trailkin.db',
  'ftp://example.com/a.mbtiles',
])('rejects the link %j', (link) => {
  expect(() => parsePackageUrl(link)).toThrow('Enter a link such as');
});

test.each([
  ['koh-samui.mbtiles', 'OpenMapTiles', 'koh-samui'],
  ['download.php', 'Swiss Alps', 'Swiss Alps'],
  ['', '', 'Map package'],
])('names the file %j, declared as %j, %j', (fileName, declaredName, expectedName) => {
  expect(getPackageName({ fileName, declaredName })).toBe(expectedName);
});
