import isEqual from 'lodash/isEqual.js';
import times from 'lodash/times.js';
import { useState } from 'react';

/** The waypoints of a route being drawn. Every move and waypoint, initial ones too, can be undone. */
export function useDrawnPoints(initialPoints) {
  const [versions, setVersions] = useState(() =>
    times(initialPoints.length + 1, (pointCount) => initialPoints.slice(0, pointCount)),
  );

  function addVersion(getNextPoints) {
    setVersions((current) => [...current, getNextPoints(current.at(-1))]);
  }

  return {
    points: versions.at(-1),
    isDirty: !isEqual(versions.at(-1), initialPoints),
    canUndo: versions.length > 1,
    addPoint: (point) => addVersion((points) => [...points, point]),
    movePoint: (movedIndex, movedPoint) =>
      addVersion((points) =>
        points.map((point, index) => (index === movedIndex ? movedPoint : point)),
      ),
    undoChange: () => setVersions((current) => current.slice(0, Math.max(1, current.length - 1))),
  };
}
