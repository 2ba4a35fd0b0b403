import { formatTimeOrDateTime, getNextOccurrence } from './timeOfDay.js';

const SATURDAY_EVENING = Date.parse('2025-06-14T19:30');

describe('getNextOccurrence', () => {
  test('returns tomorrow for a time of day that has passed', () => {
    const timeMs = getNextOccurrence(Date.parse('2025-06-14T07:00'), SATURDAY_EVENING);

    expect(timeMs).toBe(Date.parse('2025-06-15T07:00'));
  });

  test('returns today for a time of day that is still to come, whatever its date', () => {
    const timeMs = getNextOccurrence(Date.parse('2025-06-15T21:00'), SATURDAY_EVENING);

    expect(timeMs).toBe(Date.parse('2025-06-14T21:00'));
  });
});

test.each([
  ['2025-06-14T21:00', '21:00'],
  ['2025-06-15T07:00', 'Sun 15 Jun, 07:00'],
])('formatTimeOrDateTime formats %s as "%s" on Saturday evening', (time, expectedText) => {
  expect(formatTimeOrDateTime(Date.parse(time), SATURDAY_EVENING)).toBe(expectedText);
});
