// Coordinates are in dp from the radar's center, with y pointing down.
import { METERS_PER_FOOT, METERS_PER_MILE } from './format.js';
import { RADIANS_PER_DEGREE } from './geo.js';

export const MARKER_SIZE = 32;
export const OWN_DOT_SIZE = 12;

const CORNER_SIZE = { width: 116, height: 30 };
const LABEL_HEIGHT = 18;
const RING_LABEL_WIDTH = 40;
const RING_COUNT = 3;

// The smallest step keeps GPS noise from spreading a resting group across the whole radar.
const RING_STEPS_M = {
  metric: [20, 30, 50, 100, 150, 200, 300, 400, 600, 800, 1000, 1500, 2000, 3000, 5000, 10_000],
  imperial: [
    ...[50, 100, 200, 300].map((feet) => feet * METERS_PER_FOOT),
    ...[0.1, 0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 3, 6].map((miles) => miles * METERS_PER_MILE),
  ],
};

/** Returns the smallest round ring distances that enclose `maxDistanceM`, or else the largest. */
export function getRingDistancesM(maxDistanceM, units) {
  const stepsM = RING_STEPS_M[units];
  const stepM = stepsM.find((candidateM) => candidateM * RING_COUNT >= maxDistanceM);
  return Array.from({ length: RING_COUNT }, (_, index) => (stepM ?? stepsM.at(-1)) * (index + 1));
}

/** Converts polar coordinates, with `angleDeg` clockwise from the top, to `{ x, y }`. */
export function getRadarPoint(radius, angleDeg) {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

/**
 * Projects `targets` ({ distanceM, bearingDeg }, most urgent first) and merges those whose markers
 * would overlap, because moving them apart would show a false bearing. A cluster stays at its
 * first target's point. A target beyond `rangeM` is clamped to the outer ring.
 */
export function clusterRadarTargets(targets, { radius, rangeM, headingDeg }) {
  const clusters = [];
  for (const target of targets) {
    const rangeRatio = Math.min(target.distanceM / rangeM, 1);
    const point = getRadarPoint(rangeRatio * radius, target.bearingDeg - headingDeg);
    const cluster = clusters.find(({ x, y }) => Math.hypot(x - point.x, y - point.y) < MARKER_SIZE);
    if (cluster) cluster.targets.push(target);
    else clusters.push({ ...point, targets: [target] });
  }
  return clusters;
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getMarkerBox({ x, y }) {
  return { x, y, width: MARKER_SIZE, height: MARKER_SIZE };
}

function listLabelCandidates({ x, y, labelWidth }) {
  const offsetX = (MARKER_SIZE + labelWidth) / 2 + 1;
  const offsetY = (MARKER_SIZE + LABEL_HEIGHT) / 2 + 1;
  return [
    { x, y: y + offsetY },
    { x, y: y - offsetY },
    { x: x + offsetX, y },
    { x: x - offsetX, y },
  ].map((center) => ({ ...center, width: labelWidth, height: LABEL_HEIGHT }));
}

/** The captions and the compass button are in the corners, and this phone's dot at the center. */
function listReservedBoxes({ width, height }) {
  const x = (width - CORNER_SIZE.width) / 2;
  const y = (height - CORNER_SIZE.height) / 2;
  return [
    { x: 0, y: 0, width: OWN_DOT_SIZE, height: OWN_DOT_SIZE },
    { x: -x, y: -y, ...CORNER_SIZE },
    { x, y: -y, ...CORNER_SIZE },
    { x: -x, y, ...CORNER_SIZE },
    { x, y, ...CORNER_SIZE },
  ];
}

/**
 * Returns a box ({ x, y } is its center) for each of `markers` ({ x, y, labelWidth }) that lies
 * inside the viewport and overlaps no caption, marker or earlier label, or null where none fits.
 */
export function layOutRadarLabels(markers, { width, height }) {
  const occupiedBoxes = [...listReservedBoxes({ width, height }), ...markers.map(getMarkerBox)];
  const isInViewport = (box) =>
    Math.abs(box.x) + box.width / 2 <= width / 2 && Math.abs(box.y) + box.height / 2 <= height / 2;
  const isFree = (box) => !occupiedBoxes.some((occupiedBox) => isOverlapping(box, occupiedBox));

  return markers.map((marker) => {
    const labelBox = listLabelCandidates(marker).find((box) => isInViewport(box) && isFree(box));
    if (labelBox) occupiedBoxes.push(labelBox);
    return labelBox ?? null;
  });
}

/**
 * Returns the box of a ring's distance label, or null if a marker or a label overlaps it, because
 * a partly covered "1.2 km" reads as "2 km".
 */
export function layOutRingLabel(ringRadius, { markers, labelBoxes }) {
  const box = {
    x: -RING_LABEL_WIDTH / 2 - 2,
    y: LABEL_HEIGHT / 2 + 2 - ringRadius,
    width: RING_LABEL_WIDTH,
    height: LABEL_HEIGHT,
  };
  const occupiedBoxes = [...markers.map(getMarkerBox), ...labelBoxes.filter(Boolean)];
  return occupiedBoxes.some((occupiedBox) => isOverlapping(box, occupiedBox)) ? null : box;
}
