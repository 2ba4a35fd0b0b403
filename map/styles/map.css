/* Other scripts use the system font, which keeps the page small. */
@font-face {
  font-family: 'Inter Map';
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: 'Inter Map';
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F;
}

/* createMap defines a custom property for each color of the theme. */
.map.leaflet-container {
  container-type: size;
  isolation: isolate;
  background-color: var(--mapGround);
  color: var(--text);
  font:
    600 12px/16px 'Inter Map',
    system-ui,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.map [hidden] {
  display: none !important;
}

:where(.map) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.map button:active {
  opacity: 0.7;
}

.map-icon {
  display: block;
  width: 1em;
  height: 1em;
  fill: currentColor;
}

.raster-tile {
  overflow: hidden;
}

.map.leaflet-container .raster-tile img {
  display: block;
  width: 100%;
  height: 100%;
  transform-origin: 0 0;
}

.map .leaflet-routeLabels-pane {
  z-index: 450;
}

.distance-grid {
  stroke: #5a5030;
  stroke-opacity: 0.11;
  stroke-width: 1;
  shape-rendering: crispEdges;
}

.bounds-outline {
  stroke: var(--action);
  stroke-dasharray: 6 6;
  stroke-width: 2;
}

.route-corridor {
  stroke: var(--action);
  stroke-opacity: 0.12;
}

.route-casing {
  stroke: var(--surface);
  stroke-opacity: 0.85;
  stroke-width: 7;
}

.route-line {
  stroke: var(--action);
  stroke-width: 4;
}

.long-line-dashes {
  stroke: var(--surface);
  stroke-dasharray: 6 8;
  stroke-linecap: butt;
  stroke-width: 5;
}

/* In a replay the tracks are the subject, and the planned route is their background. */
.has-tracks .route-line {
  stroke-opacity: 0.3;
}

.track-line {
  stroke-width: 2.5;
}

.track-line.is-upcoming {
  visibility: hidden;
}

.accuracy-circle {
  fill-opacity: 0.07;
  stroke-opacity: 0.35;
  stroke-width: 1;
}
