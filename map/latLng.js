// Conversions from the app's points and bounds to Leaflet's.
import { wrapLongitude } from '../shared/domain/geo.js';

/** Places `point` on the copy of the world nearest to `referenceLon`, for the antimeridian. */
export function toLatLng({ lat, lon }, referenceLon) {
  return { lat, lng: wrapLongitude(lon, referenceLon ?? 0) };
}

export function toLatLngs(points, referenceLon) {
  return points.map((point) => toLatLng(point, referenceLon));
}

export function toLatLngBounds([west, south, east, north]) {
  return [
    [south, west],
    [north, east],
  ];
}
