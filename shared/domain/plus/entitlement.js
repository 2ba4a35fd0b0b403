import { getExpiryTime, isEntitlementActive } from '../../../functions/contract/expiry.js';
import { DAY_MS } from '../../../functions/contract/time.js';

const OFFLINE_TRUST_MS = 7 * DAY_MS;

/**
 * `entitlement` is the server's last answer, `{ kind, expiresAt, lastVerifiedAt }`, or null.
 * `trustedUntil` is when the paid features lock unless the server is reached again.
 */
export function getEntitlementStatus(entitlement, now) {
  if (!entitlement) {
    return { isPaid: false, hasLapsed: false, kind: 'none', expiresAt: null, trustedUntil: null };
  }
  const { kind, expiresAt, lastVerifiedAt } = entitlement;
  const trustedUntil = Math.min(lastVerifiedAt + OFFLINE_TRUST_MS, getExpiryTime(entitlement));
  return {
    isPaid: now < trustedUntil,
    hasLapsed: !isEntitlementActive(entitlement, now),
    kind,
    expiresAt,
    trustedUntil,
  };
}
