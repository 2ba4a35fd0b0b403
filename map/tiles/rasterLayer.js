import * as L from 'leaflet';

import { createElement } from '../elements.js';

/** Many packages hold their deepest levels for only part of their area. */
const MAX_ANCESTOR_LEVEL_COUNT = 4;

async function decodeImage(bytes) {
  const image = new Image();
  image.alt = '';
  image.src = URL.createObjectURL(new Blob([bytes]));
  try {
    await image.decode();
    return image;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

/** Fills `tileElement` with the tile, or with the matching part of its nearest ancestor. */
async function drawTile(tileElement, { z, x, y }, readTile) {
  for (let levelCount = 0; levelCount <= Math.min(z, MAX_ANCESTOR_LEVEL_COUNT); levelCount += 1) {
    const scale = 2 ** levelCount;
    const ancestor = { z: z - levelCount, x: Math.floor(x / scale), y: Math.floor(y / scale) };
    const bytes = await readTile(ancestor);
    if (bytes) {
      const leftPercent = (100 * (x % scale)) / scale;
      const topPercent = (100 * (y % scale)) / scale;
      const image = await decodeImage(bytes);
      image.style.transform = `scale(${scale}) translate(${-leftPercent}%, ${-topPercent}%)`;
      tileElement.append(image);
      return;
    }
  }
}

export function createRasterLayer(readTile, options) {
  const RasterLayer = L.GridLayer.extend({
    createTile(coordinates, onDone) {
      const tileElement = createElement('div', 'raster-tile');
      drawTile(tileElement, coordinates, readTile).then(
        () => onDone(null, tileElement),
        (error) => onDone(error, tileElement),
      );
      return tileElement;
    },
  });
  return new RasterLayer(options);
}
