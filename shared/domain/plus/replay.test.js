import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createRoute, createWalk, START_MS } from '../../../tests/support/geoFixtures.js';
import { createRouteIndex } from '../routeIndex.js';
import { generateProgressSamples, getMemberFrame, getTimeline } from './replay.js';

const OUT_AND_BACK = createRouteIndex(createRoute([{ eastM: 0 }, { eastM: 3000 }, { eastM: 0 }]));

function getTimeMs(elapsedS) {
  return START_MS + elapsedS * SECOND_MS;
}

function getFrameAt(elapsedS, { positions, alerts = [], leftAt = null }) {
  const options = { routeIndex: OUT_AND_BACK, deviationM: 150 };
  const progressSamples = [...generateProgressSamples(positions, options)];
  return getMemberFrame({ leftAt }, { positions, progressSamples, alerts }, getTimeMs(elapsedS));
}

describe('a frame', () => {
  test('interpolates progress between positions', () => {
    const positions = createWalk({ toS: 600, speedMPerS: 1 });

    expect(getFrameAt(100, { positions }).progressM).toBeCloseTo(100, 0);
  });

  test('gives progress on the return leg of an out-and-back route', () => {
    const outbound = createWalk({ toS: 3000, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 3030, toS: 6000, eastM: 2970, speedMPerS: -1 });

    const frame = getFrameAt(4000, { positions: [...outbound, ...inbound] });

    expect(frame.progressM).toBeCloseTo(4000, 0);
  });

  test('in a gap is stale and keeps the last progress', () => {
    const beforeGap = createWalk({ toS: 570, speedMPerS: 1 });
    const afterGap = createWalk({ fromS: 2000, toS: 2600, eastM: 2000, speedMPerS: 1 });

    const frame = getFrameAt(1500, { positions: [...beforeGap, ...afterGap] });

    expect(frame).toEqual({ status: 'stale', isFresh: false, progressM: expect.closeTo(570, 0) });
  });

  test('before the first position has no progress', () => {
    const positions = createWalk({ fromS: 300, toS: 600, speedMPerS: 1 });

    expect(getFrameAt(100, { positions })).toMatchObject({
      status: 'no_position',
      progressM: null,
    });
  });

  test.each([
    [50, null],
    [150, 'route_deviation'],
    [250, 'sos'],
    [450, null],
  ])('at %d s has the status of the most urgent open alert: %s', (elapsedS, expected) => {
    const positions = createWalk({ toS: 600, speedMPerS: 1 });
    const alerts = [
      { type: 'route_deviation', raisedAt: getTimeMs(100), resolvedAt: getTimeMs(400) },
      { type: 'sos', raisedAt: getTimeMs(200), resolvedAt: getTimeMs(300) },
    ];

    expect(getFrameAt(elapsedS, { positions, alerts }).status).toBe(expected);
  });

  test('after a member left has the status left', () => {
    const positions = createWalk({ toS: 600, speedMPerS: 1 });

    expect(getFrameAt(2000, { positions, leftAt: getTimeMs(600) }).status).toBe('left');
  });
});

describe('the timeline', () => {
  const tracks = [{ positions: createWalk({ toS: 600, speedMPerS: 1 }) }, { positions: [] }];

  test('runs from the start of the trip to its end', () => {
    const trip = { startedAt: START_MS, endedAt: getTimeMs(700), leftAt: null };

    expect(getTimeline({ trip, tracks, alerts: [] })).toEqual({
      startAt: START_MS,
      endAt: getTimeMs(700),
    });
  });

  test('ends an hour after the last position of a trip that was ended days late', () => {
    const trip = { startedAt: START_MS, endedAt: START_MS + 30 * DAY_MS, leftAt: null };

    expect(getTimeline({ trip, tracks, alerts: [] }).endAt).toBe(getTimeMs(600) + HOUR_MS);
  });

  test('extends to an SOS that was raised after the end', () => {
    const trip = { startedAt: START_MS, endedAt: getTimeMs(700), leftAt: null };
    const alerts = [{ type: 'sos', raisedAt: getTimeMs(900) }];

    expect(getTimeline({ trip, tracks, alerts }).endAt).toBe(getTimeMs(900));
  });
});
