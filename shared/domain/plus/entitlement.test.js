import { DAY_MS } from '../../../functions/contract/time.js';
import { getEntitlementStatus } from './entitlement.js';

test('is unpaid without an entitlement', () => {
  expect(getEntitlementStatus(null, 0)).toMatchObject({ isPaid: false, kind: 'none' });
});

test.each([
  [7 * DAY_MS - 1, true],
  [7 * DAY_MS, false],
])('%i ms after the last verification isPaid is %s', (now, expected) => {
  const entitlement = { kind: 'lifetime', expiresAt: null, lastVerifiedAt: 0 };

  expect(getEntitlementStatus(entitlement, now).isPaid).toBe(expected);
});

test('does not trust a subscription beyond its expiry', () => {
  const entitlement = { kind: 'annual', expiresAt: DAY_MS, lastVerifiedAt: 0 };

  expect(getEntitlementStatus(entitlement, DAY_MS)).toMatchObject({
    isPaid: false,
    hasLapsed: true,
    trustedUntil: DAY_MS,
  });
});

test('does not report an unverified subscription as lapsed', () => {
  const entitlement = { kind: 'annual', expiresAt: 365 * DAY_MS, lastVerifiedAt: 0 };

  expect(getEntitlementStatus(entitlement, 8 * DAY_MS).hasLapsed).toBe(false);
});
