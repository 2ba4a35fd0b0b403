import { useState } from 'react';

import { createDrawnRoute } from '../../shared/domain/route.js';
import { RouteEditor } from './RouteEditor.js';

/**
 * `onDone` receives a Route. While that is still the form's `route`, the next opening continues
 * with its waypoints. Otherwise it starts empty.
 */
export function RouteDrawingModal({ isVisible, route, onDone, onClose }) {
  const [lastDrawing, setLastDrawing] = useState({ route: null, points: [] });
  if (!isVisible) return null;

  function acceptPoints(points) {
    const drawnRoute = createDrawnRoute(points);
    setLastDrawing({ route: drawnRoute, points });
    onDone(drawnRoute);
  }

  return (
    <RouteEditor
      initialPoints={route === lastDrawing.route ? lastDrawing.points : []}
      onDone={acceptPoints}
      onClose={onClose}
    />
  );
}
