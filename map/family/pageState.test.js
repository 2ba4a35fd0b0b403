import { MINUTE_MS } from '../../functions/contract/time.js';
import { getMemberRow, getMembers, getNotice, getSummary } from './pageState.js';

const SERVER_TIME = Date.UTC(2026, 5, 1, 12);

function createMember({ displayName = 'Ana', ageMs = 0 } = {}) {
  return {
    displayName,
    color: '#3D4FE6',
    position: { lat: 46.5, lon: 8, recordedAt: SERVER_TIME - ageMs },
  };
}

function createView(members, state = 'active') {
  return { trip: { name: 'Lake loop', state }, members, serverTime: SERVER_TIME };
}

test('marks only the member whose position is stale', () => {
  const view = createView([
    createMember({ ageMs: 2 * MINUTE_MS }),
    createMember({ ageMs: 40 * MINUTE_MS }),
  ]);

  const badges = view.members.map((member) => getMemberRow(member, view, SERVER_TIME).badge);

  expect(badges).toEqual(['', 'No recent update']);
});

test('keeps increasing the age without a new response', () => {
  const member = createMember({ ageMs: 2 * MINUTE_MS });

  const row = getMemberRow(member, createView([member]), SERVER_TIME + 5 * MINUTE_MS);

  expect(row).toMatchObject({ age: '7 min ago', isHollow: true });
});

test('does not attribute the page’s own outage to a member', () => {
  const member = createMember();

  const row = getMemberRow(member, createView([member]), SERVER_TIME + 30 * MINUTE_MS);

  expect(row.badge).toBe('');
});

test('counts a member without a position as having no recent update', () => {
  const view = createView([createMember(), { ...createMember(), position: null }]);

  expect(getSummary({ view })).toBe('Under way · 2 hikers · 1 with no recent update');
});

test('does not claim that the trip is under way during a connection failure', () => {
  const view = createView([createMember()]);

  expect(getSummary({ view, hasConnectionFailure: true })).toBe('No connection · 1 hiker');
});

test('reports a connection failure that precedes the first response', () => {
  const notice = getNotice({ view: null, hasConnectionFailure: true });

  expect(notice.title).toBe('This page has lost its connection');
});

test.each([
  ['draft', 'This trip has not started'],
  ['ended', 'This trip has ended'],
])('explains why positions do not update in state %s', (state, expectedTitle) => {
  expect(getNotice({ view: createView([], state) }).title).toBe(expectedTitle);
});

test('gives members with the same name different ids', () => {
  const view = createView([
    createMember({ displayName: 'Ana' }),
    createMember({ displayName: 'Ana' }),
  ]);

  expect(getMembers(view).map(({ memberId }) => memberId)).toEqual(['Ana', 'Ana (2)']);
});
