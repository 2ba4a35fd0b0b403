import escape from 'lodash/escape.js';

import { getMemberLabel } from '../alerts/alertText.js';
import { UserError } from '../errors.js';
import { splitTrackAtGaps } from '../track.js';

/** Control characters, lone surrogates and noncharacters, which XML cannot carry even escaped. */
const NON_XML_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function formatName(name) {
  return `<name>${escape(name.replace(NON_XML_CHARACTER_PATTERN, ' '))}</name>`;
}

function formatPoint({ lat, lon, recordedAt }) {
  const time = new Date(recordedAt).toISOString();
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${time}</time></trkpt>`;
}

function formatSegment(positions) {
  return ['    <trkseg>', ...positions.map(formatPoint), '    </trkseg>'].join('\n');
}

function formatTrack(label, positions) {
  const segments = splitTrackAtGaps(positions).map(formatSegment);
  return ['  <trk>', `    ${formatName(label)}`, ...segments, '  </trk>'].join('\n');
}

/** Returns a GPX 1.1 file with a track per member and a new segment after each gap. */
export function createTripGpxFile(trip, tracks) {
  const recordedTracks = tracks.filter(({ positions }) => positions.length > 0);
  if (recordedTracks.length === 0) throw new UserError('This trip has no tracks to export.');

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Trailkin" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${formatName(trip.name)}</metadata>`,
    ...recordedTracks.map(({ memberId, positions }) =>
      formatTrack(getMemberLabel(trip, memberId), positions),
    ),
    '</gpx>',
  ];
  const baseName = trip.name.match(WORD_PATTERN)?.join('-') ?? 'Trip';
  return {
    name: `${baseName}.gpx`,
    mimeType: 'application/gpx+xml',
    text: `${lines.join('\n')}\n`,
  };
}
