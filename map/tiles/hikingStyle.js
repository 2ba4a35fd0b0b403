import {
  CenteredTextSymbolizer,
  exp,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

import { TILE_SIZE_PX } from '../zoomLevels.js';
import { getTextOptions, palette } from './palette.js';
import { createPointSymbolizer } from './pointSymbolizer.js';

/** Covers the base map in every tile that has data, and leaves it visible in the others. */
const groundSymbolizer = {
  before(context) {
    context.fillStyle = palette.ground;
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  },
  draw() {},
};

function createRules(selectors, symbolizer, minzoom = 0) {
  return selectors.map((selector) => ({ ...selector, symbolizer, minzoom }));
}

function createGroundRules(schema) {
  const selectors = Object.values(schema).flat();
  const layerNames = [...new Set(selectors.map(({ dataLayer }) => dataLayer))];
  const emptySelectors = layerNames.map((dataLayer) => ({ dataLayer, filter: () => false }));
  return createRules(emptySelectors, groundSymbolizer);
}

function createArea(fill) {
  return new PolygonSymbolizer({ fill });
}

/** The width grows from `minWidthPx` at zoom 10 to `maxWidthPx` at zoom 18. */
function createLine(color, minWidthPx, maxWidthPx, options) {
  const width = exp(1.4, [
    [10, minWidthPx],
    [18, maxWidthPx],
  ]);
  return new LineSymbolizer({ color, width, lineJoin: 'round', ...options });
}

function createAreaLabel(sizePx, color) {
  return new Padding(6, new CenteredTextSymbolizer(getTextOptions(sizePx, color)));
}

function createLineLabel(color) {
  return new LineLabelSymbolizer({ ...getTextOptions(12, color), width: 3, offset: 4 });
}

/** A low-contrast topographic style in which footpaths are the darkest lines. */
export function createHikingStyle(schema) {
  return {
    paintRules: [
      createGroundRules(schema),
      createRules(schema.settlements, createArea(palette.settlement)),
      createRules(schema.grass, createArea(palette.grass)),
      createRules(schema.forests, createArea(palette.forest)),
      createRules(schema.rock, createArea(palette.rock)),
      createRules(schema.sand, createArea(palette.sand)),
      createRules(schema.waterways, createLine(palette.waterLine, 0.8, 3)),
      createRules(schema.water, createArea(palette.water)),
      createRules(schema.ice, createArea(palette.ice)),
      createRules(schema.buildings, createArea(palette.building)),
      createRules(schema.borders, createLine(palette.border, 1, 3)),
      createRules(schema.minorRoads, createLine(palette.roadCasing, 1, 11)),
      createRules(schema.majorRoads, createLine(palette.roadCasing, 2.5, 16)),
      createRules(schema.minorRoads, createLine(palette.minorRoad, 0.1, 9, { lineCap: 'round' })),
      createRules(schema.majorRoads, createLine(palette.majorRoad, 1.5, 14, { lineCap: 'round' })),
      createRules(schema.railways, createLine(palette.railway, 0.6, 2)),
      createRules([...schema.tracks, ...schema.paths], createLine(palette.minorRoad, 2.5, 6)),
      createRules(schema.tracks, createLine(palette.path, 1.2, 3, { dash: [10, 3] })),
      createRules(schema.paths, createLine(palette.path, 1.2, 3, { dash: [4, 3] })),
    ].flat(),
    labelRules: [
      createRules(schema.townLabels, createAreaLabel(15, palette.text)),
      createRules(schema.villageLabels, createAreaLabel(13, palette.text), 11),
      createRules(
        schema.landmarkLabels,
        createPointSymbolizer(getTextOptions(12, palette.path), 4),
        12,
      ),
      createRules(schema.waterLabels, createAreaLabel(12, palette.waterText), 12),
      createRules(schema.waterwayLabels, createLineLabel(palette.waterText), 14),
      createRules(schema.roadLabels, createLineLabel(palette.secondaryText), 15),
    ].flat(),
  };
}
