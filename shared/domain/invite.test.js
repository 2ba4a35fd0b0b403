import { createInviteMessage, extractJoinCode, parseInviteLink } from './invite.js';

test.each([
  'k7m-4qx',
  'trailkin://join/K7M4QX',
  'TRAILKIN://JOIN/k7m4qx/?source=chat',
  'See you there! (trailkin://join/K7M4QX)',
  'The code is K7M4QX, see you Sunday',
])('extracts K7M4QX from %j', (text) => {
  expect(extractJoinCode(text)).toBe('K7M4QX');
});

test.each(['', 'See you Sunday', 'https://example.com/join/K7M4QX', 'trailkin://join/K7M4QXA'])(
  'finds no code in %j',
  (text) => {
    expect(extractJoinCode(text)).toBeNull();
  },
);

test.each(['Lake loop', 'Code: ABCDEF', 'trailkin://join/ABCDEF'])(
  'extracts the join code from the invite message of a trip named %j',
  (name) => {
    const message = createInviteMessage({ name, plannedStart: 0, joinCode: 'K7M4QX' });

    expect(extractJoinCode(message)).toBe('K7M4QX');
  },
);

test('ignores a link to another path of the app', () => {
  expect(parseInviteLink('trailkin://expo-development-client/?url=localhost')).toBeNull();
});
