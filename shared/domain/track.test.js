import { MINUTE_MS } from '../../functions/contract/time.js';
import { getTrackPositionAt, splitTrackAtGaps } from './track.js';

function createPosition(minute, lon) {
  return { lat: 0, lon, recordedAt: minute * MINUTE_MS };
}

test('splits a track where more than 5 minutes separate two positions', () => {
  const positions = [createPosition(0, 8), createPosition(5, 8), createPosition(11, 8)];

  expect(splitTrackAtGaps(positions)).toEqual([[positions[0], positions[1]], [positions[2]]]);
});

test('has no position before the first one', () => {
  expect(getTrackPositionAt([createPosition(1, 8)], 0)).toBeNull();
});

test('interpolates between two positions', () => {
  const positions = [createPosition(0, 8), createPosition(2, 8.002)];

  expect(getTrackPositionAt(positions, MINUTE_MS).lon).toBeCloseTo(8.001, 6);
});

test('interpolates the short way across the antimeridian', () => {
  const positions = [createPosition(0, 179.999), createPosition(4, -179.999)];

  expect(getTrackPositionAt(positions, MINUTE_MS).lon).toBeCloseTo(179.9995, 6);
});

test('stays at the last position during a gap', () => {
  const positions = [createPosition(0, 8), createPosition(40, 8.02)];

  expect(getTrackPositionAt(positions, 39 * MINUTE_MS)).toEqual(positions[0]);
});
