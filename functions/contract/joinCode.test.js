import { createJoinCode, isJoinCode, normalizeJoinCode } from './joinCode.js';

test('creates a valid code from every byte value', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    createJoinCode((byteCount) => new Uint8Array(byteCount).fill(byte)),
  );

  expect(codes.filter((code) => !/^[A-HJ-NP-Z2-9]{6}$/.test(code))).toEqual([]);
});

test.each(['k7m4qx', ' K7M 4QX\n', 'K7M-4QX', 'K7M–4QX', '\u200eK7M\u00a04QX', 'Ｋ７Ｍ４ＱＸ'])(
  'normalizes %j to K7M4QX',
  (text) => {
    expect(normalizeJoinCode(text)).toBe('K7M4QX');
  },
);

test.each(['K7M4Q', 'K7M4QXA', 'K7M4QO', 'K7M4QI', 'K7M4Q0', 'K7M4Q1'])('rejects %s', (text) => {
  expect(isJoinCode(text)).toBe(false);
});
