import { parseCoordinates } from './coordinates.js';
import { formatCoordinates } from './format.js';

test.each([
  '46.675, 8.0025',
  '46.675 8.0025',
  '46.675,8.0025',
  ' (46.675; 8.0025)\n',
  '+46.675 / +8.0025',
  '46,675 8,0025',
  '46,675, 8,0025',
  '46,675,8,0025',
  '４６．６７５，８．００２５',
  '46.675°N 8.0025°E',
  '46.675n8.0025e',
  'N 46.675, E 8.0025',
  'E8.0025 N46.675',
  `46°40'30"N 8°00'09"E`,
  '46°40′30″N, 8°0′9″E',
  '46º 40’ 30,0” N 8º 0’ 9,0” E',
  `N 46° 40.500' E 008° 00.150'`,
  '46 40 30 8 0 9',
  'Lat: 46.675 Lon: 8.0025',
  'longitude=8.0025, latitude=46.675',
  'geo:46.675,8.0025?z=15',
  'geo:0,0?q=46.675,8.0025(Hut)',
  'https://www.google.com/maps/@46.675,8.0025,15z',
  'https://www.google.com/maps/place/Hut/@46.1,8.9,9z/data=!3d46.675!4d8.0025',
  'https://maps.apple.com/?ll=46.675%2C8.0025',
  'https://www.openstreetmap.org/#map=15/46.675/8.0025',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(46.675, 6),
    lon: expect.closeTo(8.0025, 6),
  });
});

test.each(['-0.5, -78.25', '−0.5 –78.25', '0.5 S 78.25 W', `-0°30' -78°15'`, '-0.5 S, -78.25 W'])(
  'parses %j as south and west',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -0.5, lon: -78.25 });
  },
);

test('parses the coordinates that the app itself displays', () => {
  const point = { lat: -16.81234, lon: -179.98765 };

  expect(parseCoordinates(formatCoordinates(point))).toEqual(point);
});

test.each([
  '',
  'Grindelwald',
  'New',
  '46.675',
  '46,675',
  '46.675, 8.0025, 2681',
  '91, 8',
  '46, 181',
  '46°61′N 8°00′E',
  '46.5 30 N 8 0 E',
  '46 N 8 S',
  '-46 N 8 E',
  // "O" is east in German and west in French and Spanish.
  '46.675 N 8.0025 O',
  '32T 423700 5169500',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
