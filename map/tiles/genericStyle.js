import {
  CircleSymbolizer,
  GeomType,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

import { getTextOptions, palette } from './palette.js';
import { createPointSymbolizer } from './pointSymbolizer.js';

const NAME_PROPERTY_PATTERN = /name|label|title/i;

function getNameProperties(zoom, { props }) {
  return ['name', ...Object.keys(props).filter((key) => NAME_PROPERTY_PATTERN.test(key))];
}

/** Draws the layers of an unknown schema by geometry type, over whatever lies below. */
export function createGenericStyle(layerNames) {
  const createRules = (geomType, symbolizer) =>
    layerNames.map((dataLayer) => ({
      dataLayer,
      filter: (zoom, feature) => feature.geomType === geomType,
      symbolizer,
    }));
  const textOptions = { ...getTextOptions(12, palette.text), labelProps: getNameProperties };

  return {
    paintRules: [
      createRules(
        GeomType.Polygon,
        new PolygonSymbolizer({
          fill: palette.building,
          stroke: palette.text,
          width: 1,
          opacity: 0.3,
        }),
      ),
      createRules(
        GeomType.Line,
        new LineSymbolizer({ color: palette.minorRoad, width: 4, lineJoin: 'round' }),
      ),
      createRules(
        GeomType.Line,
        new LineSymbolizer({ color: palette.path, width: 1.75, lineJoin: 'round' }),
      ),
      createRules(GeomType.Point, new CircleSymbolizer({ radius: 2.5, fill: palette.text })),
    ].flat(),
    labelRules: [
      createRules(GeomType.Point, createPointSymbolizer(textOptions, 4)),
      createRules(GeomType.Line, new LineLabelSymbolizer({ ...textOptions, width: 3, offset: 4 })),
    ].flat(),
  };
}
