import {
  CenteredTextSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

import { MAX_BASE_TERRAIN_ZOOM, TILE_SIZE_PX } from '../zoomLevels.js';
import { getFont, getTextOptions, palette } from './palette.js';
import { createPointSymbolizer } from './pointSymbolizer.js';

/** The smallest place that is labeled at zoom 7, 8 and 9. Lower levels hold only large places. */
const MIN_POPULATIONS = { 7: 50_000, 8: 15_000, 9: 4000 };
const MIN_CITY_POPULATION = 100_000;
const MIN_LABELED_COUNTRY_RADIUS_PX = 13;

function isCountryLabeled(zoom, { props }) {
  const worldWidthPx = TILE_SIZE_PX * 2 ** zoom;
  return (props.radiusDeg / 360) * worldWidthPx >= MIN_LABELED_COUNTRY_RADIUS_PX;
}

function isCity({ props }) {
  return props.population >= MIN_CITY_POPULATION;
}

const terrainRules = [
  { dataLayer: 'land', symbolizer: new PolygonSymbolizer({ fill: palette.ground }) },
  {
    dataLayer: 'rivers',
    minzoom: 4,
    symbolizer: new LineSymbolizer({ color: palette.water, width: 1.5, lineJoin: 'round' }),
  },
  { dataLayer: 'lakes', symbolizer: new PolygonSymbolizer({ fill: palette.water }) },
  {
    dataLayer: 'borders',
    symbolizer: new LineSymbolizer({
      color: palette.border,
      width: (zoom) => (zoom < 4 ? 0.5 : 1),
      lineJoin: 'round',
    }),
  },
];

export const baseMapStyle = {
  paintRules: terrainRules.map((rule) => ({ ...rule, maxzoom: MAX_BASE_TERRAIN_ZOOM })),
  labelRules: [
    {
      dataLayer: 'countries',
      maxzoom: 6,
      filter: isCountryLabeled,
      symbolizer: new Padding(
        4,
        new CenteredTextSymbolizer({
          ...getTextOptions(12, palette.secondaryText),
          textTransform: 'uppercase',
        }),
      ),
    },
    {
      dataLayer: 'places',
      filter: (zoom, { props }) => props.population >= (MIN_POPULATIONS[zoom] ?? 0),
      symbolizer: createPointSymbolizer(
        {
          ...getTextOptions(13, palette.secondaryText),
          font: (zoom, feature) => getFont(zoom > 6 && isCity(feature) ? 15 : 13),
        },
        12,
      ),
    },
  ],
};
