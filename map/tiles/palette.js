// Tiles use pale, low-chroma colors, so that the route, the members and the alerts stand out.
import { colors } from '../../global/theme.js';

export const palette = {
  ground: colors.mapGround,
  water: '#C3DAEA',
  waterLine: '#8DB8D8',
  waterText: '#33658C',
  border: '#B3A9C4',
  forest: '#CFE0C1',
  grass: '#E2EACF',
  rock: '#E2DFDA',
  sand: '#F3EACB',
  ice: '#FAFDFF',
  settlement: '#E9E4DC',
  building: '#D3CBC0',
  majorRoad: '#FBEFC8',
  minorRoad: '#FFFFFF',
  roadCasing: '#BDB5A6',
  railway: '#8E8A96',
  path: '#6B3F2A',
  text: '#3F4356',
  secondaryText: colors.secondaryText,
};

export function getFont(sizePx) {
  return `600 ${sizePx}px "Inter Map", system-ui, sans-serif`;
}

/** The options of a protomaps-leaflet text symbolizer, with a halo in the ground color. */
export function getTextOptions(sizePx, fill) {
  return {
    labelProps: ['name:latin', 'name_en', 'name'],
    font: getFont(sizePx),
    fill,
    stroke: palette.ground,
    width: 1.5,
    lineHeight: 1.3,
  };
}
