import { MINUTE_MS } from '../../functions/contract/time.js';
import { createPoint } from '../../tests/support/geoFixtures.js';
import { getRelativePosition, getTeam } from './teamStatus.js';

const NOW = Date.UTC(2025, 5, 14, 12);

function createPosition({ ageMin = 0, ...overrides } = {}) {
  const recordedAt = NOW - ageMin * MINUTE_MS;
  return createPoint({ accuracyM: 8, battery: 0.8, recordedAt, ...overrides });
}

/** Builds the input of getTeam. A member is moving and has a fresh position unless overridden. */
function createInput(overridesByName) {
  const members = Object.entries(overridesByName).map(([name, overrides]) => ({
    memberId: name,
    label: name,
    leftAt: null,
    breakEndsAt: null,
    position: createPosition(),
    isMoving: true,
    alertTypes: [],
    ...overrides,
  }));
  const mapByMemberId = (getValue) =>
    Object.fromEntries(members.map((member) => [member.memberId, getValue(member)]));

  return {
    trip: { id: 'trip', groupBreak: null, members },
    openAlerts: members.flatMap(({ memberId, alertTypes }) =>
      alertTypes.map((type) => ({ memberId, type })),
    ),
    newestByMemberId: mapByMemberId(({ position }) => position),
    tracksByMemberId: mapByMemberId(({ isMoving }) => ({ isMoving, progress: null })),
    now: NOW,
  };
}

describe('getTeam', () => {
  const breakEndsAt = NOW + 10 * MINUTE_MS;
  const stalePosition = createPosition({ ageMin: 6 });

  test.each([
    ['moving', 'who is walking', {}],
    ['stopped', 'who stands still', { isMoving: false }],
    ['located', 'whose movement is not known yet', { isMoving: null }],
    ['no_position', 'who has sent nothing', { position: undefined }],
    ['stale', 'who was moving 6 minutes ago', { position: stalePosition }],
    ['sos', 'with an SOS and another alert', { alertTypes: ['lost_contact', 'sos'] }],
    ['on_break', 'with no_movement on a break', { breakEndsAt, alertTypes: ['no_movement'] }],
    ['no_movement', 'whose break is over', { breakEndsAt: NOW, alertTypes: ['no_movement'] }],
    ['route_deviation', 'off route on a break', { breakEndsAt, alertTypes: ['route_deviation'] }],
    ['stale', 'with an old position on a break', { breakEndsAt, position: stalePosition }],
  ])('gives the status %s to a member %s', (expectedStatus, _, overrides) => {
    const [entry] = getTeam(createInput({ Ben: overrides }));

    expect(entry.status).toBe(expectedStatus);
  });

  test('sorts by urgency, then low battery, then name', () => {
    const input = createInput({
      Ben: {},
      ana: { isMoving: false },
      Chloe: { position: createPosition({ battery: 0.1 }) },
      Dev: { position: stalePosition },
      Eli: { alertTypes: ['route_deviation'] },
      Zoe: { alertTypes: ['sos'] },
    });

    const labels = getTeam(input).map((entry) => entry.label);

    expect(labels).toEqual(['Zoe', 'Eli', 'Dev', 'Chloe', 'ana', 'Ben']);
  });

  test('omits a member who has left', () => {
    const team = getTeam(createInput({ Ana: {}, Ben: { leftAt: NOW } }));

    expect(team.map((entry) => entry.label)).toEqual(['Ana']);
  });
});

describe('getRelativePosition', () => {
  test('returns 300 m and 90 degrees for a teammate due east', () => {
    const position = createPosition({ eastM: 300 });

    expect(getRelativePosition({ position, ownPosition: createPosition(), now: NOW })).toEqual({
      distanceM: expect.closeTo(300, 0),
      bearingDeg: expect.closeTo(90, 0),
      hasReliableBearing: true,
      isApproximate: false,
    });
  });

  test.each([
    ['the own position is stale', { ageMin: 6 }, {}],
    ['the own position is imprecise', { accuracyM: 2000 }, {}],
    ["the teammate's position is imprecise", {}, { accuracyM: 2000 }],
  ])('is approximate when %s', (_, ownOverrides, teammateOverrides) => {
    const ownPosition = createPosition(ownOverrides);
    const position = createPosition(teammateOverrides);

    expect(getRelativePosition({ position, ownPosition, now: NOW }).isApproximate).toBe(true);
  });

  test('has no reliable bearing within the accuracy of the fixes', () => {
    const position = createPosition({ eastM: 5, accuracyM: 8 });

    const relativePosition = getRelativePosition({
      position,
      ownPosition: createPosition(),
      now: NOW,
    });

    expect(relativePosition.hasReliableBearing).toBe(false);
  });

  test('returns null without an own position', () => {
    expect(
      getRelativePosition({ position: createPosition(), ownPosition: null, now: NOW }),
    ).toBeNull();
  });
});
