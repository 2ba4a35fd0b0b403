import { randomUUID } from 'node:crypto';

import { firestore } from '../../functions/firestore.js';
import { checkRateLimit, RATE_LIMITS } from '../../functions/rateLimits.js';
import { createCaller, getRefusal, setUpTrip } from './support/callers.js';

async function repeatCall(callCount, sendCall) {
  for (let index = 0; index < callCount; index++) await getRefusal(sendCall());
}

test('too many failed joins block even the correct code', async () => {
  const { joinCode } = await setUpTrip();
  const caller = createCaller();

  await repeatCall(RATE_LIMITS.codeGuess.maxPerUid, () => caller.joinTrip('ZZZZZZ'));

  expect(await getRefusal(caller.joinTrip(joinCode))).toBe('rate_limited');
});

test('successful joins are not counted', async () => {
  const { joinCode, teammate } = await setUpTrip();

  await repeatCall(RATE_LIMITS.codeGuess.maxPerUid, () => teammate.joinTrip(joinCode));

  expect(await getRefusal(teammate.joinTrip(joinCode))).toBeNull();
});

test('code collisions count as failed joins', async () => {
  const { joinCode } = await setUpTrip();
  const caller = createCaller();

  await repeatCall(RATE_LIMITS.codeGuess.maxPerUid, () => caller.createTrip({ joinCode }));

  expect(await getRefusal(caller.joinTrip(joinCode))).toBe('rate_limited');
});

test('a new uid does not reset the failed joins of an address', async () => {
  const forwardedFor = `2001:db8:${randomUUID().slice(0, 4)}:${randomUUID().slice(0, 4)}::1`;

  await repeatCall(RATE_LIMITS.codeGuess.maxPerAddress, () =>
    createCaller({ forwardedFor }).joinTrip(''),
  );

  expect(await getRefusal(createCaller({ forwardedFor }).joinTrip('ZZZZZZ'))).toBe('rate_limited');
});

describe('a limit of one attempt per second', () => {
  function createRateLimit() {
    return { name: randomUUID(), windowMs: 1000, maxPerUid: 1, maxPerAddress: 1 };
  }

  function makeAttempt(rateLimit, context) {
    return firestore.runTransaction(async (transaction) => {
      const countAttempt = await checkRateLimit(transaction, rateLimit, {
        uid: randomUUID(),
        now: 0,
        ...context,
      });
      countAttempt();
    });
  }

  test.each([
    [999, 'rate_limited'],
    [1000, null],
  ])('a second attempt after %i ms has refusal %p', async (now, expectedRefusal) => {
    const rateLimit = createRateLimit();
    await makeAttempt(rateLimit, { uid: 'ana', now: 0 });

    expect(await getRefusal(makeAttempt(rateLimit, { uid: 'ana', now }))).toBe(expectedRefusal);
  });

  test.each([
    ['192.0.2.1', '198.51.100.7, 192.0.2.1'],
    ['192.0.2.1', '192.0.2.1,10.0.0.1'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8::1', '2001:db8:0:0:ffff::2'],
  ])('X-Forwarded-For %p and %p share a counter', async (firstHeader, secondHeader) => {
    const rateLimit = createRateLimit();
    await makeAttempt(rateLimit, { forwardedFor: firstHeader });

    expect(await getRefusal(makeAttempt(rateLimit, { forwardedFor: secondHeader }))).toBe(
      'rate_limited',
    );
  });

  test.each([
    ['192.0.2.1', '192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1'],
    [undefined, undefined],
  ])('X-Forwarded-For %p and %p share no counter', async (firstHeader, secondHeader) => {
    const rateLimit = createRateLimit();
    await makeAttempt(rateLimit, { forwardedFor: firstHeader });

    expect(await getRefusal(makeAttempt(rateLimit, { forwardedFor: secondHeader }))).toBeNull();
  });
});
