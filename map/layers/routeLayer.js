import { splitSegments } from '../../shared/domain/routeSegments.js';
import { addPolyline } from '../elements.js';
import { toLatLngs } from '../latLng.js';
import { getMetersPerPixel } from '../scale.js';

/** The route line, inside a corridor that reaches `deviationM` to each side of it. */
export function createRouteLayer(leafletMap) {
  // The corridor is not clipped, because it is visible when its center line is far outside the view.
  const corridor = addPolyline(leafletMap, { className: 'route-corridor', noClip: true });
  const casing = addPolyline(leafletMap, { className: 'route-casing' });
  const line = addPolyline(leafletMap, { className: 'route-line' });

  return {
    inputs: ['route', 'deviationM', 'viewBounds'],
    render({ route, deviationM, zoom, referenceLon }, changedKeys) {
      const metersPerPixel = getMetersPerPixel(leafletMap.getCenter().lat, zoom);
      corridor.setStyle({ weight: (2 * (deviationM ?? 0)) / metersPerPixel });

      if (changedKeys.includes('route')) {
        const segments = (route ? splitSegments(route) : []).map((segment) =>
          toLatLngs(segment, referenceLon),
        );
        [corridor, casing, line].forEach((polyline) => polyline.setLatLngs(segments));
      }
    },
  };
}
