// A spatial index over a route's edges, an edge being the line between two consecutive points.
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { getDistanceM, interpolatePoint, RADIANS_PER_DEGREE, wrapLongitude } from './geo.js';
import { getTotalLengthM, splitSegments } from './routeSegments.js';

/** CheapRuler treats an edge as flat, which is accurate to 0.2 m up to this length. */
const MAX_EDGE_LENGTH_M = 1000;
/** Bounds the index of a route whose points are continents apart. */
const MAX_ADDED_EDGE_COUNT = 50_000;
const MIN_METERS_PER_DEGREE = 110_574;

function createEdges(segments, maxEdgeLengthM) {
  const edges = [];
  let startM = 0;
  for (const segment of segments) {
    const firstEdgeIndex = edges.length;
    let start = [segment[0].lon, segment[0].lat];
    for (let index = 1; index < segment.length; index += 1) {
      const distanceM = getDistanceM(segment[index - 1], segment[index]);
      const edgeCount = Math.ceil(distanceM / maxEdgeLengthM);
      for (let edgeNumber = 1; edgeNumber <= edgeCount; edgeNumber += 1) {
        const { lat, lon } =
          edgeNumber === edgeCount
            ? segment[index]
            : interpolatePoint(segment[index - 1], segment[index], edgeNumber / edgeCount);
        const edge = { start, end: [lon, lat], startM, lengthM: distanceM / edgeCount };
        edges.push(edge);
        start = edge.end;
        startM += edge.lengthM;
      }
    }
    const isSinglePoint = edges.length === firstEdgeIndex;
    if (isSinglePoint) edges.push({ start, end: start, startM, lengthM: 0 });
  }
  return edges;
}

/** Scales longitude so that both axes of the tree are in degrees of latitude. */
function getTreeX({ referenceLon, lonScale }, lon) {
  return wrapLongitude(lon, referenceLon) * lonScale;
}

/**
 * Indexes a route. Distances along it are scaled to add up to the optional `lengthM`, because
 * simplified points measure less than the length that the user sees.
 */
export function createRouteIndex({ points, segmentStartIndexes, lengthM }) {
  const segments = splitSegments({ points, segmentStartIndexes });
  const measuredLengthM = getTotalLengthM(segments);
  const maxEdgeLengthM = Math.max(MAX_EDGE_LENGTH_M, measuredLengthM / MAX_ADDED_EDGE_COUNT);
  const edges = createEdges(segments, maxEdgeLengthM);

  const { lat, lon } = points[Math.floor(points.length / 2)];
  const projection = { referenceLon: lon, lonScale: Math.cos(lat * RADIANS_PER_DEGREE) };
  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    const startX = getTreeX(projection, start[0]);
    const endX = getTreeX(projection, end[0]);
    tree.add(
      Math.min(startX, endX),
      Math.min(start[1], end[1]),
      Math.max(startX, endX),
      Math.max(start[1], end[1]),
    );
  }
  tree.finish();

  const lengthScale = lengthM && measuredLengthM ? lengthM / measuredLengthM : 1;
  return { edges, tree, projection, lengthScale, lengthM: lengthM ?? measuredLengthM };
}

/** Returns the indexes of all edges within `radiusM`, and of some that are farther. */
function findEdgeIndexes({ tree, projection }, { lat, lon }, radiusM) {
  // Nearer to a pole than the route's middle, the tree overstates east-west distances.
  const distortion = Math.max(1, projection.lonScale / Math.cos(lat * RADIANS_PER_DEGREE));
  const radiusDeg = (radiusM * distortion) / MIN_METERS_PER_DEGREE;
  return tree.neighbors(getTreeX(projection, lon), lat, Infinity, radiusDeg);
}

export function getDistanceToRouteM(routeIndex, position) {
  const { edges, tree, projection } = routeIndex;
  const ruler = new CheapRuler(position.lat, 'meters');
  const coordinates = [position.lon, position.lat];
  const getEdgeDistanceM = (edgeIndex) =>
    ruler.pointToSegmentDistance(coordinates, edges[edgeIndex].start, edges[edgeIndex].end);

  // The nearest bounding box need not hold the nearest edge, but it gives an upper bound.
  const [firstEdgeIndex] = tree.neighbors(getTreeX(projection, position.lon), position.lat, 1);
  const upperBoundM = getEdgeDistanceM(firstEdgeIndex);
  return findEdgeIndexes(routeIndex, position, upperBoundM).reduce(
    (distanceM, edgeIndex) => Math.min(distanceM, getEdgeDistanceM(edgeIndex)),
    upperBoundM,
  );
}

/** Connected edges share one coordinate array. `ratio` is 0 at an edge's start and 1 at its end. */
function isLocalMinimum({ edge, ratio }, previousMatch, nextMatch) {
  if (ratio === 0) return previousMatch?.edge.end !== edge.start;
  if (ratio === 1) return nextMatch?.edge.start !== edge.end || nextMatch.ratio === 0;
  return true;
}

/**
 * Returns { progressM, distanceM } for each closest approach of the route to `position` within
 * `radiusM`, in route order. An out-and-back route has two: one per leg.
 */
export function findRouteMatches(routeIndex, position, radiusM) {
  const ruler = new CheapRuler(position.lat, 'meters');
  const coordinates = [position.lon, position.lat];
  return findEdgeIndexes(routeIndex, position, radiusM)
    .sort((first, second) => first - second)
    .map((edgeIndex) => {
      const edge = routeIndex.edges[edgeIndex];
      const { point, t: ratio } = ruler.pointOnLine([edge.start, edge.end], coordinates);
      return { edge, ratio, distanceM: ruler.distance(coordinates, point) };
    })
    .filter(({ distanceM }) => distanceM <= radiusM)
    .filter((match, index, matches) =>
      isLocalMinimum(match, matches[index - 1], matches[index + 1]),
    )
    .map(({ edge, ratio, distanceM }) => ({
      progressM: (edge.startM + edge.lengthM * ratio) * routeIndex.lengthScale,
      distanceM,
    }));
}
