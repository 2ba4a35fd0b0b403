import {
  canAcknowledge,
  createHelpMessage,
  getAcknowledgementText,
  getAlertPosition,
  getResolutionText,
} from './alertDetails.js';

const TIME_MS = Date.parse('2025-06-14T11:42');
const NAMES = ['Ana', 'Ben', 'Chloe', 'Dev', 'Eli'];
const trip = { members: NAMES.map((name) => ({ memberId: name, label: name })) };

function createAlert({ acknowledgedBy = [], ...overrides }) {
  return {
    memberId: 'Ben',
    state: acknowledgedBy.length > 0 ? 'acknowledged' : 'active',
    resolvedAt: null,
    acknowledgements: acknowledgedBy.map((memberId) => ({ memberId })),
    ...overrides,
  };
}

test.each([
  [true, 'an SOS that only others acknowledged', { type: 'sos', acknowledgedBy: ['Chloe'] }],
  [false, 'an SOS that this member acknowledged', { type: 'sos', acknowledgedBy: ['Ana'] }],
  [false, 'the own SOS', { type: 'sos', memberId: 'Ana' }],
  [false, 'a cancelled SOS', { type: 'sos', state: 'resolved', resolvedAt: TIME_MS }],
  [true, 'an own automatic alert', { type: 'no_movement', memberId: 'Ana' }],
  [false, 'an acknowledged automatic alert', { type: 'no_movement', acknowledgedBy: ['Chloe'] }],
])('canAcknowledge returns %s for %s', (expected, _, overrides) => {
  expect(canAcknowledge(createAlert(overrides), 'Ana')).toBe(expected);
});

test('getAcknowledgementText lists three names and counts the rest', () => {
  const alert = createAlert({ acknowledgedBy: NAMES });

  expect(getAcknowledgementText(alert, { trip, ownMemberId: 'Ben' })).toBe(
    'Acknowledged by Ana, you, Chloe and 2 others',
  );
});

test.each([
  ['recovered', 'Moving again at 11:42'],
  ['trip_ended', 'Trip ended at 11:42'],
  ['member_left', 'Left the trip at 11:42'],
  ['unmonitored', 'This phone stopped checking at 11:42'],
])(
  'getResolutionText describes no_movement resolved as %s with "%s"',
  (resolution, expectedText) => {
    expect(getResolutionText({ type: 'no_movement', resolution, resolvedAt: TIME_MS })).toBe(
      expectedText,
    );
  },
);

test('getAlertPosition accepts a fix at latitude and longitude 0', () => {
  const position = getAlertPosition({ lat: 0, lon: 0, accuracyM: 5, fixRecordedAt: TIME_MS });

  expect(position).toEqual({ lat: 0, lon: 0, accuracyM: 5, recordedAt: TIME_MS });
});

describe('createHelpMessage', () => {
  test('states the coordinates, their accuracy and their time', () => {
    const position = { lat: 46.67492, lon: -8.00321, accuracyM: 8, recordedAt: TIME_MS };

    expect(createHelpMessage({ memberLabel: 'Ana', position, units: 'metric' })).toBe(
      'SOS: Ana needs help. Position 46.67492, -8.00321 (within 8 m) on Sat 14 Jun, 11:42.',
    );
  });

  test('says that the position is unknown without a fix', () => {
    expect(createHelpMessage({ memberLabel: 'Ana', position: undefined, units: 'metric' })).toBe(
      'SOS: Ana needs help. Position unknown.',
    );
  });
});
