import {
  createPosition,
  createRoute,
  createWalk,
  reducePositions,
} from '../../tests/support/geoFixtures.js';
import { createRouteIndex } from './routeIndex.js';
import { reduceRouteProgress } from './routeProgress.js';

function getProgress(route, positions) {
  const options = { routeIndex: createRouteIndex(route), deviationM: 150 };
  return reducePositions(reduceRouteProgress, positions, options);
}

describe('on a route that is 5 km out and 5 km back', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 5000 }, { eastM: 0 }]);

  test('progress at departure is 0 km', () => {
    const state = getProgress(route, [createPosition({ eastM: 0 })]);

    expect(state).toMatchObject({ progressM: 0, remainingM: expect.closeTo(10_000, 0) });
  });

  test('progress is 6 km after turning at the far end and walking 1 km', () => {
    const outbound = createWalk({ toS: 4980, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 5010, toS: 6000, eastM: 4990, speedMPerS: -1 });

    expect(getProgress(route, [...outbound, ...inbound]).progressM).toBeCloseTo(6000, 0);
  });

  test('a state restored from JSON continues on the return leg', () => {
    const outbound = createWalk({ toS: 4980, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 5010, toS: 6000, eastM: 4990, speedMPerS: -1 });
    const restoredState = JSON.parse(JSON.stringify(getProgress(route, [...outbound, ...inbound])));
    const position = createPosition({ elapsedS: 6600, eastM: 4000 });
    const options = { routeIndex: createRouteIndex(route), deviationM: 150 };

    const state = reduceRouteProgress(restoredState, position, options);

    expect(state.progressM).toBeCloseTo(6000, 0);
  });

  test('a turn made during a gap selects the return leg', () => {
    const outbound = createWalk({ toS: 3990, speedMPerS: 1 });
    const afterGap = createPosition({ elapsedS: 7000, eastM: 3000 });

    expect(getProgress(route, [...outbound, afterGap]).progressM).toBeCloseTo(7000, 0);
  });

  test('a gap that fits either leg selects the one with more distance left', () => {
    const outbound = createWalk({ toS: 3000, speedMPerS: 1 });
    const afterGap = createPosition({ elapsedS: 6000, eastM: 4000 });

    expect(getProgress(route, [...outbound, afterGap]).progressM).toBeCloseTo(4000, 0);
  });

  test('the walking direction corrects the leg after such a gap', () => {
    const outbound = createWalk({ toS: 3000, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 6000, toS: 6120, eastM: 4000, speedMPerS: -1 });

    expect(getProgress(route, [...outbound, ...inbound]).progressM).toBeCloseTo(6120, 0);
  });

  test('walking back 150 m does not switch legs', () => {
    const outbound = createWalk({ toS: 1500, speedMPerS: 1 });
    const backtrack = createWalk({ fromS: 1530, toS: 1650, eastM: 1470, speedMPerS: -1 });

    expect(getProgress(route, [...outbound, ...backtrack]).progressM).toBeCloseTo(1350, 0);
  });

  test('after turning back early, the remaining distance is the distance to the start', () => {
    const outbound = createWalk({ toS: 3000, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 3030, toS: 3900, eastM: 2970, speedMPerS: -1 });

    expect(getProgress(route, [...outbound, ...inbound]).remainingM).toBeCloseTo(2100, 0);
  });

  test('waiting at the finish does not restart the route', () => {
    const outbound = createWalk({ toS: 4980, speedMPerS: 1 });
    const inbound = createWalk({ fromS: 5010, toS: 9990, eastM: 4990, speedMPerS: -1 });
    const stop = createWalk({ fromS: 10_020, toS: 13_000, eastM: 0, speedMPerS: 0 });

    expect(getProgress(route, [...outbound, ...inbound, ...stop]).remainingM).toBeCloseTo(0, 0);
  });
});

test('an hour of waiting on the last meters of a loop does not finish it', () => {
  const loop = createRoute([
    {},
    { eastM: 1000 },
    { eastM: 1000, northM: 1000 },
    { northM: 1000 },
    {},
  ]);
  const stop = createWalk({ toS: 3600, northM: 60, speedMPerS: 0 });

  expect(getProgress(loop, stop).progressM).toBeCloseTo(0, 0);
});

test('a loop that is walked in reverse counts from its finish', () => {
  const loop = createRoute([{}, { northM: 3000 }, { eastM: 4000 }, {}]);

  const state = getProgress(loop, createWalk({ toS: 300, speedMPerS: 1 }));

  expect(state).toMatchObject({ progressM: expect.closeTo(300, 0), isReversed: true });
});

test('turning back on a one-way route lowers progress', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 5000 }]);
  const outbound = createWalk({ toS: 3000, speedMPerS: 1 });
  const inbound = createWalk({ fromS: 3030, toS: 5400, eastM: 2970, speedMPerS: -1 });

  expect(getProgress(route, [...outbound, ...inbound]).progressM).toBeCloseTo(600, 0);
});

test('a fix that is nearer to the next switchback does not skip ahead', () => {
  const route = createRoute([{}, { eastM: 400 }, { eastM: 400, northM: 20 }, { northM: 20 }]);
  const walk = createWalk({ toS: 120, speedMPerS: 1 });
  const noisyPosition = createPosition({ elapsedS: 150, eastM: 150, northM: 18 });

  expect(getProgress(route, [...walk, noisyPosition]).progressM).toBeCloseTo(150, 0);
});

test('the distance between two segments does not count', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 500 }], [{ eastM: 1500 }, { eastM: 2000 }]);

  const state = getProgress(route, createWalk({ toS: 1800, speedMPerS: 1 }));

  expect(state.progressM).toBeCloseTo(800, 0);
});

test('progress is scaled to the length of the unsimplified route', () => {
  const route = { ...createRoute([{ eastM: 0 }, { eastM: 1000 }]), lengthM: 1100 };

  expect(getProgress(route, [createPosition({ eastM: 500 })]).progressM).toBeCloseTo(550, 0);
});

test('progress is null until a fix is near the route', () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 1000 }]);

  const state = getProgress(route, [createPosition({ northM: 200 })]);

  expect(state).toMatchObject({ progressM: null, remainingM: null, isOnRoute: false });
});

test.each([
  ['off the route', { northM: 200 }],
  ['too inaccurate', { accuracyM: 2000 }],
])('a fix that is %s keeps the last progress and clears isOnRoute', (_, fields) => {
  const route = createRoute([{ eastM: 0 }, { eastM: 1000 }]);
  const positions = [
    createPosition({ eastM: 300 }),
    createPosition({ elapsedS: 300, eastM: 600, ...fields }),
  ];

  const state = getProgress(route, positions);

  expect(state).toMatchObject({ progressM: expect.closeTo(300, 0), isOnRoute: false });
});
