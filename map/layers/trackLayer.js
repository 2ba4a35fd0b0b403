import * as L from 'leaflet';

import { splitIntoChunks } from '../../shared/domain/routeSegments.js';
import { getTrackPositionAt, splitTrackAtGaps } from '../../shared/domain/track.js';
import { toLatLngs } from '../latLng.js';

/** A frame redraws only the chunk that `timeMs` falls in, so its cost is the same on a long trip. */
const CHUNK_EDGE_COUNT = 400;

function createTrackLine(group, { positions, referenceLon }) {
  const addLine = (points) =>
    L.polyline(toLatLngs(points, referenceLon), {
      className: 'track-line',
      smoothFactor: 2,
      interactive: false,
    }).addTo(group);
  const chunks = splitTrackAtGaps(positions)
    .flatMap((segment) => splitIntoChunks(segment, CHUNK_EDGE_COUNT))
    .map((chunkPositions) => ({ positions: chunkPositions, line: addLine(chunkPositions) }));
  const partialLine = addLine([]);
  const lines = [...chunks.map((chunk) => chunk.line), partialLine];

  return function renderTrackLine({ timeMs, color }) {
    if (color !== partialLine.options.color) lines.forEach((line) => line.setStyle({ color }));

    let partialPositions = [];
    for (const chunk of chunks) {
      const isComplete = chunk.positions.at(-1).recordedAt <= timeMs;
      chunk.line.getElement().classList.toggle('is-upcoming', !isComplete);
      if (!isComplete && chunk.positions[0].recordedAt <= timeMs) {
        partialPositions = [
          ...chunk.positions.filter((position) => position.recordedAt <= timeMs),
          getTrackPositionAt(chunk.positions, timeMs),
        ];
      }
    }
    partialLine.setLatLngs(toLatLngs(partialPositions, referenceLon));
  };
}

/** Each member's track up to `timeMs`. Nothing is drawn across a gap. */
export function createTrackLayer(leafletMap) {
  const group = L.layerGroup().addTo(leafletMap);
  let trackLines = [];

  return {
    inputs: ['tracks', 'referenceLon', 'members', 'timeMs'],
    render({ tracks, members, timeMs, referenceLon }, changedKeys) {
      if (changedKeys.includes('tracks') || changedKeys.includes('referenceLon')) {
        group.clearLayers();
        trackLines = (tracks ?? []).map(({ memberId, positions }) => ({
          memberId,
          render: createTrackLine(group, { positions, referenceLon }),
        }));
        leafletMap.getContainer().classList.toggle('has-tracks', tracks !== null);
      }
      for (const { memberId, render } of trackLines) {
        render({ timeMs, color: members.find((member) => member.memberId === memberId)?.color });
      }
    },
  };
}
