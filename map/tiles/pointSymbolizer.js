import {
  CircleSymbolizer,
  GroupSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  TextPlacements,
} from 'protomaps-leaflet';

import { palette } from './palette.js';

/** A dot with a name above it, which keeps `paddingPx` clear of other labels. */
export function createPointSymbolizer(textOptions, paddingPx) {
  const dot = new CircleSymbolizer({
    radius: 2.5,
    fill: textOptions.fill,
    stroke: palette.ground,
    width: 1,
  });
  const name = new OffsetTextSymbolizer({
    ...textOptions,
    offsetY: -6,
    placements: [TextPlacements.N],
  });
  return new Padding(paddingPx, new GroupSymbolizer([dot, name]));
}
