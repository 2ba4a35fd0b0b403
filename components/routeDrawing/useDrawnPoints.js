import { useState } from 'react';

/** The waypoints of a route being drawn. Every addition and move can be undone. */
export function useDrawnPoints(initialPoints) {
  const [versions, setVersions] = useState([initialPoints]);

  function addVersion(getNextPoints) {
    setVersions((current) => [...current, getNextPoints(current.at(-1))]);
  }

  return {
    points: versions.at(-1),
    canUndo: versions.length > 1,
    addPoint: (point) => addVersion((points) => [...points, point]),
    movePoint: (movedIndex, movedPoint) =>
      addVersion((points) =>
        points.map((point, index) => (index === movedIndex ? movedPoint : point)),
      ),
    undoChange: () => setVersions((current) => current.slice(0, Math.max(1, current.length - 1))),
  };
}
