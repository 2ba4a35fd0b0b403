import { createPosition, createWalk, reducePositions } from '../../../tests/support/geoFixtures.js';
import { reduceDeparture } from './departure.js';

function hasDepartedAfter(offsetsEastM, accuracyM = 10) {
  const positions = offsetsEastM.map((eastM, index) =>
    createPosition({ elapsedS: index * 30, eastM, accuracyM }),
  );
  return reducePositions(reduceDeparture, positions).hasDeparted;
}

test('departs on two consecutive fixes beyond 25 m plus twice their accuracy', () => {
  expect(hasDepartedAfter([0, 0, 0, 46, 46])).toBe(true);
});

test('does not depart on a single outlier', () => {
  expect(hasDepartedAfter([0, 0, 0, 300, 0])).toBe(false);
});

test('does not depart when one of the first two fixes is an outlier', () => {
  expect(hasDepartedAfter([0, 300, 0, 0])).toBe(false);
});

test('does not depart on fixes with an accuracy over 200 m', () => {
  expect(hasDepartedAfter([0, 0, 0, 5000, 5000], 2000)).toBe(false);
});

test('departs when the member never stops walking', () => {
  expect(hasDepartedAfter([0, 35, 70, 105, 140, 175])).toBe(true);
});

test('stays departed after a return', () => {
  expect(hasDepartedAfter([0, 0, 0, 100, 100, 0, 0])).toBe(true);
});

test('keeps a bounded number of fixes during an overnight break', () => {
  const state = reducePositions(reduceDeparture, createWalk({ toS: 36_000, speedMPerS: 0 }));

  expect(state.fixes).toHaveLength(40);
});
