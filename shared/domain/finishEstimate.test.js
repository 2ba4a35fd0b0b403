import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { estimateFinishAt, getSunsetAt } from './finishEstimate.js';

test('the finish extrapolates the average pace', () => {
  const progress = { progressM: 6000, remainingM: 9000, isOnRoute: true };

  expect(estimateFinishAt({ progress, startedAt: 0, now: 2 * HOUR_MS })).toBe(5 * HOUR_MS);
});

test('the pace of a member who joined the route midway is limited to 5 km/h', () => {
  const progress = { progressM: 20_000, remainingM: 5000, isOnRoute: true };

  expect(estimateFinishAt({ progress, startedAt: 0, now: HOUR_MS })).toBe(2 * HOUR_MS);
});

test.each([
  ['without progress', null, HOUR_MS],
  ['off the route', { progressM: 3000, remainingM: 1000, isOnRoute: false }, HOUR_MS],
  ['in the first 300 m', { progressM: 299, remainingM: 1000, isOnRoute: true }, HOUR_MS],
  ['in the first 10 minutes', { progressM: 500, remainingM: 1000, isOnRoute: true }, 9 * MINUTE_MS],
])('there is no estimate %s', (_, progress, now) => {
  expect(estimateFinishAt({ progress, startedAt: 0, now })).toBeNull();
});

test.each(['05:00', '22:30'])(
  'at %s UTC on 21 June, sunset in London is at 20:21 UTC that day',
  (time) => {
    const sunsetAt = getSunsetAt({ lat: 51.5, lon: -0.12 }, Date.parse(`2026-06-21T${time}Z`));

    expect(Math.abs(sunsetAt - Date.parse('2026-06-21T20:21Z'))).toBeLessThan(2 * MINUTE_MS);
  },
);

test('there is no sunset during polar day', () => {
  expect(getSunsetAt({ lat: 78.2, lon: 15.6 }, Date.parse('2026-06-21T12:00Z'))).toBeNull();
});
