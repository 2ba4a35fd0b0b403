import { createPosition, createWalk } from '../../../tests/support/geoFixtures.js';
import { getRecordedDistanceM, hasHistory, listTripEvents } from './history.js';

test.each([
  ['that ended', { state: 'ended', startedAt: 10, endedAt: 20, leftAt: null }, true],
  ['that was left midway', { state: 'active', startedAt: 10, endedAt: null, leftAt: 15 }, true],
  ['that is running', { state: 'active', startedAt: 10, endedAt: null, leftAt: null }, false],
  ['that never started', { state: 'ended', startedAt: null, endedAt: 20, leftAt: null }, false],
  ['left before its start', { state: 'active', startedAt: 10, endedAt: null, leftAt: 5 }, false],
])('hasHistory classifies a trip %s', (_, trip, expected) => {
  expect(hasHistory(trip)).toBe(expected);
});

test('the recorded distance excludes a gap', () => {
  const beforeGap = createWalk({ toS: 600, speedMPerS: 1 });
  const afterGap = createWalk({ fromS: 2000, toS: 2600, eastM: 2000, speedMPerS: 1 });

  expect(getRecordedDistanceM([...beforeGap, ...afterGap])).toBeCloseTo(1200, 0);
});

test('GPS noise during a stop adds no distance', () => {
  const positions = [0, 20, -15, 25, -10].map((eastM, index) =>
    createPosition({ elapsedS: index * 120, eastM }),
  );

  expect(getRecordedDistanceM(positions)).toBe(0);
});

test('events are listed in the order in which they occurred', () => {
  const members = [
    { memberId: 'ana', role: 'organizer', joinedAt: 1, leftAt: null },
    { memberId: 'ben', role: 'teammate', joinedAt: 2, leftAt: 7 },
    { memberId: 'cy', role: 'teammate', joinedAt: 4, leftAt: 5, isRemoved: true },
  ];

  const events = listTripEvents({ members, startedAt: 3, endedAt: 8 }, [{ id: 'a', raisedAt: 6 }]);

  expect(events.map(({ kind }) => kind)).toEqual([
    'created',
    'joined',
    'started',
    'joined',
    'removed',
    'alert',
    'left',
    'ended',
  ]);
});
