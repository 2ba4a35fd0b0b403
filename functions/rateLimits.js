import ipaddr from 'ipaddr.js';

import { createRefusal } from './callable.js';
import { REFUSALS } from './contract/refusals.js';
import { HOUR_MS, MINUTE_MS } from './contract/time.js';
import { collections, hashToDocumentId } from './firestore.js';

// A whole club can share one address in a hut or on a mobile network, hence the higher limits.
export const RATE_LIMITS = {
  codeGuess: { name: 'codeGuess', windowMs: 10 * MINUTE_MS, maxPerUid: 10, maxPerAddress: 100 },
  // Creating a trip reveals whether the proposed code was free, so it is a guess too.
  tripCreation: { name: 'tripCreation', windowMs: HOUR_MS, maxPerUid: 50, maxPerAddress: 500 },
};

const INTERNAL_ADDRESS_RANGES = ['linkLocal', 'loopback', 'private', 'uniqueLocal', 'unspecified'];

/**
 * Google's front end appends the client's address to X-Forwarded-For. The client can forge the
 * entries before it, and internal proxies may follow it.
 */
function getClientAddress(forwardedFor = '') {
  const address = forwardedFor
    .split(/[\s,]+/)
    .filter((entry) => ipaddr.isValid(entry))
    .map((entry) => ipaddr.process(entry))
    .findLast((entry) => !INTERNAL_ADDRESS_RANGES.includes(entry.range()));
  // An IPv6 subscriber controls a whole /64.
  return address?.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address?.toString();
}

async function readCounter(transaction, { key, maxCount, rateLimit, now }) {
  const ref = collections.rateLimits.doc(hashToDocumentId(`${rateLimit.name}/${key}`));
  const stored = (await transaction.get(ref)).data();
  const isCurrent = stored !== undefined && stored.expiresAt > now;
  return {
    ref,
    maxCount,
    ...(isCurrent ? stored : { count: 0, expiresAt: now + rateLimit.windowMs }),
  };
}

/**
 * Refuses a caller who has reached `rateLimit`. Otherwise returns a function that counts one
 * attempt, to be called after the transaction's last read.
 */
export async function checkRateLimit(transaction, rateLimit, { uid, forwardedFor, now }) {
  const subjects = [{ key: `uid/${uid}`, maxCount: rateLimit.maxPerUid }];
  const address = getClientAddress(forwardedFor);
  if (address) {
    subjects.push({ key: `address/${address}`, maxCount: rateLimit.maxPerAddress });
  }
  const counters = await Promise.all(
    subjects.map((subject) => readCounter(transaction, { ...subject, rateLimit, now })),
  );
  if (counters.some(({ count, maxCount }) => count >= maxCount)) {
    throw createRefusal(REFUSALS.rateLimited);
  }

  return function countAttempt() {
    for (const { ref, count, expiresAt } of counters) {
      transaction.set(ref, { count: count + 1, expiresAt });
    }
  };
}
