import { createPosition, createWalk, reducePositions } from '../../../tests/support/geoFixtures.js';
import { reduceNoMovement } from './noMovement.js';

function isAlertingAfter(positions, noMovementMin = 20) {
  return reducePositions(reduceNoMovement, positions, { noMovementMin }).isAlerting;
}

test('raises after noMovementMin minutes without movement', () => {
  expect(isAlertingAfter(createWalk({ toS: 1200, speedMPerS: 0 }))).toBe(true);
});

test('does not raise before noMovementMin minutes', () => {
  expect(isAlertingAfter(createWalk({ toS: 1170, speedMPerS: 0 }))).toBe(false);
});

test('raises when a walker has stopped for noMovementMin minutes', () => {
  const walk = createWalk({ toS: 570, speedMPerS: 1 });
  const stop = createWalk({ fromS: 600, toS: 1800, eastM: 600, speedMPerS: 0 });

  expect(isAlertingAfter([...walk, ...stop])).toBe(true);
});

test('does not raise for a walker whose fixes have an accuracy of 150 m', () => {
  expect(isAlertingAfter(createWalk({ toS: 3600, speedMPerS: 0.5, accuracyM: 150 }))).toBe(false);
});

test('does not raise for a walker with only three fixes in the window', () => {
  expect(isAlertingAfter(createWalk({ toS: 360, intervalS: 180, speedMPerS: 1 }), 5)).toBe(false);
});

test('raises despite a single outlier', () => {
  const positions = createWalk({ toS: 1200, speedMPerS: 0 });
  positions[20] = createPosition({ elapsedS: 600, eastM: 300 });

  expect(isAlertingAfter(positions)).toBe(true);
});

test('does not count a gap over 5 minutes as standing still', () => {
  const beforeGap = createWalk({ toS: 600, speedMPerS: 0 });
  const afterGap = createWalk({ fromS: 930, toS: 1500, speedMPerS: 0 });

  expect(isAlertingAfter([...beforeGap, ...afterGap])).toBe(false);
});

test('does not count fixes with an accuracy over 200 m as standing still', () => {
  expect(isAlertingAfter(createWalk({ toS: 1800, speedMPerS: 0, accuracyM: 201 }))).toBe(false);
});

test('keeps only the fixes of the last noMovementMin minutes', () => {
  const positions = createWalk({ toS: 36_000, speedMPerS: 1 });

  const state = reducePositions(reduceNoMovement, positions, { noMovementMin: 20 });

  expect(state.fixes).toHaveLength(41);
});

describe('while alerting', () => {
  const stop = createWalk({ toS: 1200, speedMPerS: 0 });

  test('resolves on two consecutive fixes beyond 25 m plus twice their accuracy', () => {
    const moved = [1230, 1260].map((elapsedS) =>
      createPosition({ elapsedS, eastM: 46, accuracyM: 10 }),
    );

    expect(isAlertingAfter([...stop, ...moved])).toBe(false);
  });

  test('does not resolve on fixes within 25 m plus twice their accuracy', () => {
    const noise = [1230, 1260].map((elapsedS) =>
      createPosition({ elapsedS, eastM: 44, accuracyM: 10 }),
    );

    expect(isAlertingAfter([...stop, ...noise])).toBe(true);
  });

  test('does not resolve on one distant fix that is delivered twice', () => {
    const outlier = createPosition({ elapsedS: 1230, eastM: 300 });

    expect(isAlertingAfter([...stop, outlier, outlier])).toBe(true);
  });

  test('does not resolve because of a gap', () => {
    expect(isAlertingAfter([...stop, createPosition({ elapsedS: 4800 })])).toBe(true);
  });
});
