import { getGroupSpread, getLeadM } from './groupSpread.js';

function createMember(memberId, progressM, { isOnRoute = true, isStale = false } = {}) {
  return { memberId, progress: { progressM, isOnRoute }, isStale };
}

test('the spread is the distance along the route from first to last', () => {
  const members = [createMember('ana', 2500), createMember('ben', 3000), createMember('cy', 1000)];

  expect(getGroupSpread(members)).toEqual({
    firstMemberId: 'ben',
    lastMemberId: 'cy',
    spreadM: 2000,
    uncertainCount: 0,
  });
});

test.each([
  ['a stale', { isStale: true }],
  ['an off-route', { isOnRoute: false }],
])('%s member counts where last seen and is uncertain', (_, overrides) => {
  const members = [createMember('ana', 3000), createMember('ben', 1000, overrides)];

  expect(getGroupSpread(members)).toMatchObject({ spreadM: 2000, uncertainCount: 1 });
});

test('there is no spread while only one member has progress', () => {
  const members = [createMember('ana', 3000), { memberId: 'ben', progress: null, isStale: false }];

  expect(getGroupSpread(members)).toBeNull();
});

test('the lead of a teammate who is behind is negative', () => {
  const leadM = getLeadM({ progressM: 700, isOnRoute: true }, { progressM: 1000, isOnRoute: true });

  expect(leadM).toBe(-300);
});

test('the lead of a teammate who is off the route is unknown', () => {
  const leadM = getLeadM(
    { progressM: 700, isOnRoute: false },
    { progressM: 1000, isOnRoute: true },
  );

  expect(leadM).toBeNull();
});

test('two members who set off opposite ways are not counted as together', () => {
  const progress = { progressM: 2000, remainingM: 8000, isOnRoute: true };
  const members = [
    { memberId: 'ana', progress: { ...progress, isReversed: false } },
    { memberId: 'ben', progress: { ...progress, isReversed: true } },
  ];

  expect(getGroupSpread(members).spreadM).toBe(6000);
});

test('the lead of a teammate who walks the other way is counted in my direction', () => {
  const ownProgress = { progressM: 2000, remainingM: 8000, isOnRoute: true, isReversed: false };

  expect(getLeadM({ ...ownProgress, isReversed: true }, ownProgress)).toBe(6000);
});
