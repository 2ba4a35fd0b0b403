import { MAX_GPX_BYTES } from '../../functions/contract/limits.js';
import { createGpxBytes } from '../../tests/support/gpxFixtures.js';
import { UserError } from './errors.js';
import { parseGpx } from './gpx.js';

const TRACK = '<trk><trkseg><trkpt lat="0" lon="1"/><trkpt lat="0" lon="2"/></trkseg></trk>';
const ROUTE = '<rte><rtept lat="0" lon="3"/><rtept lat="0" lon="4"/></rte>';
const WAYPOINTS = '<wpt lat="0" lon="5"><name>Hut</name></wpt><wpt lat="0" lon="6"/>';

const FILE = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>Höhenweg</name>
    <trkseg>
      <trkpt lat="46.67" lon="8.01"><ele>2100.5</ele></trkpt>
      <trkpt lat="46.68" lon="8.02"><ele>2200</ele></trkpt>
    </trkseg>
  </trk>
</gpx>`;

function parseLongitudes(content) {
  return parseGpx(createGpxBytes(content)).points.map(({ lon }) => lon);
}

describe('geometry', () => {
  test('prefers tracks to routes and waypoints', () => {
    expect(parseLongitudes(WAYPOINTS + ROUTE + TRACK)).toEqual([1, 2]);
  });

  test('uses routes when no track has two connected points', () => {
    const track = '<trk><trkseg><trkpt lat="0" lon="1"/></trkseg></trk>';

    expect(parseLongitudes(WAYPOINTS + ROUTE + track)).toEqual([3, 4]);
  });

  test('uses waypoints in order when there is nothing else', () => {
    expect(parseLongitudes(WAYPOINTS)).toEqual([5, 6]);
  });

  test('inserts Garmin shaping points after their route point', () => {
    const route = `<rte>
      <rtept lat="0" lon="1"><extensions><gpxx:rpt lat="0" lon="2"/></extensions></rtept>
      <rtept lat="0" lon="3"/>
    </rte>`;

    expect(parseLongitudes(route)).toEqual([1, 2, 3]);
  });

  test('keeps segments separate and omits empty ones', () => {
    const gpx = parseGpx(createGpxBytes(`${TRACK}<trk><trkseg/></trk>${TRACK}`));

    expect(gpx.segmentStartIndexes).toEqual([0, 2]);
  });

  test('excludes the distance between segments from lengthM', () => {
    expect(parseGpx(createGpxBytes(TRACK + TRACK)).lengthM).toBeCloseTo(2 * 111_319.5, 0);
  });

  test('skips a point that has neither coordinate', () => {
    expect(parseLongitudes(TRACK.replace('<trkseg>', '<trkseg><trkpt></trkpt>'))).toEqual([1, 2]);
  });

  test.each(['', 'NaN', '-32768'])('treats the elevation "%s" as unknown', (elevationText) => {
    const gpx = parseGpx(Buffer.from(FILE.replace('2100.5', elevationText)));

    expect(gpx.points[0]).toEqual({ lat: 46.67, lon: 8.01 });
  });

  test('keeps only named waypoints as labels', () => {
    const gpx = parseGpx(createGpxBytes(WAYPOINTS + TRACK));

    expect(gpx.waypoints).toEqual([{ name: 'Hut', lat: 0, lon: 5 }]);
  });
});

describe('name', () => {
  test.each([
    ['007', '007'],
    ['Up &amp; down &#337;', 'Up & down ő'],
    ['Devil&apos;s &quot;path&quot;', 'Devil\'s "path"'],
    ['<![CDATA[Devil\'s "path"]]>', 'Devil\'s "path"'],
    ['<![CDATA[\n<b>A &amp; B</b>\n]]>', '<b>A &amp; B</b>'],
  ])('reads %j as %j in a track and in a route', (nameXml, expected) => {
    const elements = [TRACK, ROUTE].map((xml) => xml.replace('>', `><name>${nameXml}</name>`));

    const names = elements.map((xml) => parseGpx(createGpxBytes(xml)).name);

    expect(names).toEqual([expected, expected]);
  });

  test('falls back to the name in the metadata', () => {
    const gpx = parseGpx(createGpxBytes(`<metadata><name>Lake loop</name></metadata>${TRACK}`));

    expect(gpx.name).toBe('Lake loop');
  });

  test('is not taken from a route point', () => {
    const route = ROUTE.replace('/>', '><name>Turn left</name></rtept>');

    expect(parseGpx(createGpxBytes(route)).name).toBeNull();
  });
});

test.each([
  ['a UTF-8 byte order mark', `\uFEFF${FILE}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${FILE.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${FILE.replace('UTF-8', 'UTF-16')}`, 'utf16le').swap16()],
  ['ISO-8859-1', Buffer.from(FILE.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-8 that is declared as UTF-16', FILE.replace('UTF-8', 'UTF-16')],
  ['no XML declaration', FILE.replace(/<\?.*\?>/, '')],
  ['surrounding blank lines', `\n\n${FILE}\n\n`],
  ['CRLF line ends', FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', FILE.replaceAll('\n', '\r')],
  ['no whitespace between tags', FILE.replace(/>\s+</g, '><')],
  ['namespace prefixes', FILE.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
  ['lon before lat', FILE.replace(/(lat="[^"]*") (lon="[^"]*")/g, '$2 $1')],
  ['single quotes', FILE.replaceAll('"', "'")],
  ['attributes on their own lines', FILE.replace(/ (lat|lon)=/g, '\n\t$1 = ')],
  ['an attribute that contains >', FILE.replaceAll('<trkpt ', '<trkpt note="a > b" ')],
  ['decimal commas', FILE.replace(/(46|8|2100)\./g, '$1,')],
  ['an elevation in CDATA', FILE.replace('2200', '<![CDATA[2200]]>')],
  ['a commented-out point', FILE.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')],
  [
    'markup in CDATA',
    FILE.replace('</ele>', '</ele><cmt><![CDATA[<trkpt lat="1" lon="1"/>]]></cmt>'),
  ],
  ['a comment after the root element', `${FILE}<!-- Exported today -->`],
])('reads the same route from a file with %s', (_, content) => {
  expect(parseGpx(Buffer.from(content))).toMatchObject({
    name: 'Höhenweg',
    points: [
      { lat: 46.67, lon: 8.01, ele: 2100.5 },
      { lat: 46.68, lon: 8.02, ele: 2200 },
    ],
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'This file is empty'],
    ['a PNG', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a], 'not a GPX file'],
    ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'not a GPX file'],
    ['a file without points', '<gpx version="1.1"/>', 'has no route'],
    ['a single waypoint', '<gpx><wpt lat="1" lon="1"/></gpx>', 'has no route'],
    ['a file without its closing tag', FILE.replace('</gpx>', ''), 'incomplete'],
    ['an unclosed segment', FILE.replace('</trkseg>', ''), 'damaged'],
    ['an unclosed track', createGpxBytes(TRACK.replace('</trk>', '') + TRACK), 'damaged'],
    ['a point tag that is cut short', FILE.replace('"8.01">', '"8.01"'), 'damaged'],
    ['a latitude out of range', FILE.replace('46.68', '146.68'), 'latitude "146.68"'],
    ['a longitude that is not a number', FILE.replace('8.02', '8°1E'), 'longitude "8°1E"'],
    ['a point with one coordinate', FILE.replace(' lon="8.02"', ''), 'longitude ""'],
    ['deep nesting', createGpxBytes('<a>'.repeat(100_000) + TRACK), 'more than 100 levels'],
    ['entity definitions', `<!DOCTYPE gpx [<!ENTITY a "&b;&b;">]><gpx>&a;</gpx>`, 'XML entities'],
    ['too many elements', createGpxBytes('<a/>'.repeat(200_001)), '200,000 entries'],
    ['an oversized text', createGpxBytes('a'.repeat(2_000_001)), '2,000,000 characters'],
    [
      'an oversized CDATA section',
      createGpxBytes(`<![CDATA[${'<'.repeat(2_000_001)}]]>`),
      '2,000,000 characters',
    ],
    [
      'CDATA that expands when escaped',
      createGpxBytes(`<a><![CDATA[${'"'.repeat(300_000)}]]></a>`.repeat(18)),
      'The limit is 30 MB',
    ],
  ])('names the cause for %s', (_, content, expectedMessage) => {
    expect(() => parseGpx(Buffer.from(content))).toThrow(expectedMessage);
  });

  test('names the limit for a file over 30 MB', () => {
    expect(() => parseGpx(new Uint8Array(MAX_GPX_BYTES + 1))).toThrow('The limit is 30 MB');
  });

  test('refuses a file that is truncated at any byte', () => {
    const bytes = Buffer.from(FILE);

    for (let length = 0; length < bytes.length; length += 1) {
      expect(() => parseGpx(bytes.subarray(0, length))).toThrow(UserError);
    }
  });
});
