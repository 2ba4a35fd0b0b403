import { getDistanceM, interpolatePoint } from '../../shared/domain/geo.js';
import { getTotalLengthM, splitSegments } from '../../shared/domain/routeSegments.js';

const MAX_LOOP_OPENING_M = 100;

/** Returns the start and the finish, as one label when the route is a loop. */
export function getEndLabels({ points }) {
  const [start, finish] = [points[0], points.at(-1)];
  if (getDistanceM(start, finish) <= MAX_LOOP_OPENING_M) {
    return [{ kind: 'finish', text: 'Start · Finish', point: start }];
  }
  return [
    { kind: 'start', text: 'Start', point: start },
    { kind: 'finish', text: 'Finish', point: finish },
  ];
}

export function getWaypointLabels({ waypoints }) {
  return waypoints.map((waypoint) => ({ kind: 'waypoint', text: waypoint.name, point: waypoint }));
}

/** Returns a label at each multiple of `step`, with distances scaled to add up to `route.lengthM`. */
export function getDistanceLabels(route, step) {
  const segments = splitSegments(route);
  const lengthScale = route.lengthM / getTotalLengthM(segments);
  const labels = [];
  let startM = 0;

  for (const segment of segments) {
    for (let index = 1; index < segment.length; index += 1) {
      const edgeLengthM = getDistanceM(segment[index - 1], segment[index]) * lengthScale;
      const endM = Math.min(startM + edgeLengthM, route.lengthM);
      while ((labels.length + 1) * step.distanceM < endM) {
        const stepCount = labels.length + 1;
        const ratio = (stepCount * step.distanceM - startM) / edgeLengthM;
        labels.push({
          kind: 'distance',
          text: `${stepCount * step.value} ${step.symbol}`,
          point: interpolatePoint(segment[index - 1], segment[index], ratio),
        });
      }
      startM = endM;
    }
  }
  return labels;
}
