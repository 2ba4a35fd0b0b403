import { getGridStep } from './scale.js';

test.each([
  ['metric', 14, '500 m'],
  ['metric', 12, '2 km'],
  ['imperial', 14, '2000 ft'],
  ['imperial', 12, '1 mi'],
])('picks a round %s distance at zoom %i', (units, zoom, expectedLabel) => {
  expect(getGridStep({ lat: 46.5, zoom, units }).label).toBe(expectedLabel);
});

test('draws a distance at 60° N as long as the equator does one zoom level deeper', () => {
  const northernStep = getGridStep({ lat: 60, zoom: 13, units: 'metric' });
  const equatorStep = getGridStep({ lat: 0, zoom: 14, units: 'metric' });

  expect(northernStep.lengthPx).toBeCloseTo(equatorStep.lengthPx);
});
