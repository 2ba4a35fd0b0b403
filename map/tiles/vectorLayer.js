import { leafletLayer } from 'protomaps-leaflet';

import { decompressVectorTile } from '../../shared/domain/tileFormat.js';
import { getFont } from './palette.js';

/** Each tile is a canvas, and at a higher ratio their memory gets the WebView's process killed. */
const MAX_PIXEL_RATIO = 2;

export function createVectorLayer(readTile, options) {
  const source = {
    async getZxy(z, x, y) {
      const bytes = await readTile({ z, x, y });
      return bytes && { data: decompressVectorTile(bytes) };
    },
  };
  return leafletLayer({
    url: source,
    // The delay grows with a tile's column distance, which is huge across the antimeridian. The
    // library replaces 0 with its default.
    tileDelay: Number.EPSILON,
    devicePixelRatio: Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO),
    // A canvas does not wait for its font. The sample text has a letter from each font file.
    tasks: [document.fonts.load(getFont(12), 'aā')],
    ...options,
  });
}
