export function createGpxBytes(content) {
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1">${content}</gpx>`);
}

/** Each argument is a segment: an array of { lat, lon, ele? }. */
export function createTrackXml(...segments) {
  const formatPoint = ({ lat, lon, ele }) =>
    `<trkpt lat="${lat}" lon="${lon}">${ele === undefined ? '' : `<ele>${ele}</ele>`}</trkpt>`;
  const formatSegment = (points) => `<trkseg>${points.map(formatPoint).join('')}</trkseg>`;
  return `<trk>${segments.map(formatSegment).join('')}</trk>`;
}
