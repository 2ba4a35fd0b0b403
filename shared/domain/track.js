// A track is one member's positions in `recordedAt` order.
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';

import { isGap } from './fixes.js';
import { interpolatePoint } from './geo.js';

/** Returns the runs of positions that have no gap between them. */
export function splitTrackAtGaps(positions) {
  const segments = [];
  positions.forEach((position, index) => {
    if (index === 0 || isGap(positions[index - 1], position)) segments.push([]);
    segments.at(-1).push(position);
  });
  return segments;
}

/** Returns the index of the last position recorded at or before `timeMs`, or -1. */
export function findPositionIndexAt(positions, timeMs) {
  return sortedLastIndexBy(positions, { recordedAt: timeMs }, ({ recordedAt }) => recordedAt) - 1;
}

/**
 * Returns the last position at `timeMs`, moved toward the next one unless a gap separates them,
 * or null before the first.
 */
export function getTrackPositionAt(positions, timeMs) {
  const index = findPositionIndexAt(positions, timeMs);
  if (index === -1) return null;

  const previous = positions[index];
  const next = positions[index + 1];
  if (!next || isGap(previous, next)) return previous;
  const ratio = (timeMs - previous.recordedAt) / (next.recordedAt - previous.recordedAt);
  return { ...previous, ...interpolatePoint(previous, next, ratio) };
}
