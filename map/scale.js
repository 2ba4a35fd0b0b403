import { UNIT_SYSTEMS } from '../shared/domain/format.js';
import { RADIANS_PER_DEGREE } from '../shared/domain/geo.js';

const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 156_543.034;
const MAX_MERCATOR_LAT = 85.05;
const MIN_GRID_STEP_PX = 56;
const ROUND_VALUES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];

function createSteps(values, { symbol, sizeM }) {
  return values.map((value) => ({ distanceM: value * sizeM, value, symbol }));
}

const LONG_STEPS = {
  metric: createSteps(ROUND_VALUES, UNIT_SYSTEMS.metric.long),
  imperial: createSteps(ROUND_VALUES, UNIT_SYSTEMS.imperial.long),
};
const SHORT_STEPS = {
  metric: createSteps([10, 20, 50, 100, 200, 500], UNIT_SYSTEMS.metric.short),
  imperial: createSteps([20, 50, 100, 200, 500, 1000, 2000], UNIT_SYSTEMS.imperial.short),
};

function findStep(steps, minDistanceM) {
  return steps.find((step) => step.distanceM >= minDistanceM) ?? steps.at(-1);
}

export function getMetersPerPixel(lat, zoom) {
  const latRad = Math.min(Math.abs(lat), MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return (EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos(latRad)) / 2 ** zoom;
}

/** Returns the smallest round number of kilometers or miles that is at least `minDistanceM`. */
export function getDistanceMarkStep(minDistanceM, units) {
  return findStep(LONG_STEPS[units], minDistanceM);
}

/** Returns the length of the scale bar, which is also the side of a grid square. */
export function getGridStep({ lat, zoom, units }) {
  // Rounding the latitude keeps the grid fixed to the ground while the map pans.
  const metersPerPixel = getMetersPerPixel(Math.round(lat * 2) / 2, zoom);
  const steps = [...SHORT_STEPS[units], ...LONG_STEPS[units]];
  const { distanceM, value, symbol } = findStep(steps, MIN_GRID_STEP_PX * metersPerPixel);
  return { label: `${value} ${symbol}`, lengthPx: distanceM / metersPerPixel };
}
