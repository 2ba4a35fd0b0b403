import { DAY_MS, MAX_DATE_MS } from './time.js';

const SHARE_WINDOW_AFTER_END_MS = DAY_MS;

/** The expiry of an entitlement or share link as a number, also when `expiresAt` is null. */
export function getExpiryTime({ expiresAt }) {
  return expiresAt ?? MAX_DATE_MS;
}

export function isEntitlementActive(entitlement, now) {
  return Boolean(entitlement) && now < getExpiryTime(entitlement);
}

export function isShareWindowOpen(trip, now) {
  return trip.endedAt === null || now < trip.endedAt + SHARE_WINDOW_AFTER_END_MS;
}

export function isShareLinkActive(link, trip, now) {
  return link.revokedAt === null && now < getExpiryTime(link) && isShareWindowOpen(trip, now);
}

export function isTripShared(trip, now) {
  return trip.sharedUntil !== null && now < trip.sharedUntil && isShareWindowOpen(trip, now);
}
