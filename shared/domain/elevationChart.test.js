import { getElevationChart } from './elevationChart.js';

const SIZE = { width: 100, height: 50 };

function createProfile(elevationsM) {
  return elevationsM.map((elevationM, index) => ({ distanceM: index * 1000, elevationM }));
}

test('draws the lowest point at the bottom and the highest at the top', () => {
  const { points } = getElevationChart(createProfile([1000, 2000, 1500]), SIZE);

  expect(points).toEqual([
    { x: 0, y: 50 },
    { x: 50, y: 0 },
    { x: 100, y: 25 },
  ]);
});

test('does not stretch a 15 m rise to the full height', () => {
  const { points } = getElevationChart(createProfile([0, 15]), SIZE);

  expect(points[1].y).toBe(45);
});
