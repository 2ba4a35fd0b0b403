import { getGroupSpread, getLeadM, orderAlongRoute } from './groupSpread.js';

const ROUTE_LENGTH_M = 10_000;

function createEntry(progressM, { isOnRoute = true, isReversed = false, isFresh = true } = {}) {
  const remainingM = ROUTE_LENGTH_M - progressM;
  return { progress: { progressM, remainingM, isOnRoute, isReversed }, isFresh };
}

describe('getGroupSpread', () => {
  test('returns the distance along the route from first to last', () => {
    const entries = [createEntry(2500), createEntry(3000), createEntry(1000)];

    expect(getGroupSpread(entries)).toEqual({ spreadM: 2000, uncertainCount: 0 });
  });

  test.each([
    ['a stale', { isFresh: false }],
    ['an off-route', { isOnRoute: false }],
  ])('counts %s member where last seen, as uncertain', (_, overrides) => {
    const entries = [createEntry(3000), createEntry(1000, overrides)];

    expect(getGroupSpread(entries)).toEqual({ spreadM: 2000, uncertainCount: 1 });
  });

  test('returns null while only one member has progress', () => {
    expect(getGroupSpread([createEntry(3000), { progress: null, isFresh: true }])).toBeNull();
  });

  test('does not count two members who set off from opposite ends as together', () => {
    const entries = [createEntry(2000), createEntry(2000, { isReversed: true })];

    expect(getGroupSpread(entries).spreadM).toBe(6000);
  });
});

test('orderAlongRoute puts a member who is walking back to the start last', () => {
  const entries = [createEntry(9500, { isReversed: true }), createEntry(2000), createEntry(3000)];

  expect(orderAlongRoute(entries).map((entry) => entry.groupProgressM)).toEqual([3000, 2000, 500]);
});

describe('getLeadM', () => {
  test('is negative for a teammate who is behind', () => {
    expect(getLeadM(createEntry(700), createEntry(1000))).toBe(-300);
  });

  test.each([
    ['the teammate is off the route', { isOnRoute: false }, {}],
    ["the teammate's position is stale", { isFresh: false }, {}],
    ['the own position is stale', {}, { isFresh: false }],
  ])('is null when %s', (_, teammateOverrides, ownOverrides) => {
    expect(
      getLeadM(createEntry(700, teammateOverrides), createEntry(700, ownOverrides)),
    ).toBeNull();
  });

  test('counts a teammate who walks the other way in the own direction', () => {
    expect(getLeadM(createEntry(2000, { isReversed: true }), createEntry(2000))).toBe(6000);
  });
});
