import { getDisplayZoomRange } from './displayZoomRange.js';

test('overzooms a package with hiking detail to the last level of the map', () => {
  expect(getDisplayZoomRange({ format: 'pbf', minZoom: 0, maxZoom: 12 }).maxZoom).toBe(18);
});

test('overzooms a coarser package by only three levels', () => {
  expect(getDisplayZoomRange({ format: 'png', minZoom: 0, maxZoom: 4 }).maxZoom).toBe(7);
});

test('draws a raster package of only zoom 16 at zoom 14, where Live opens', () => {
  expect(getDisplayZoomRange({ format: 'png', minZoom: 16, maxZoom: 16 }).minZoom).toBe(14);
});
