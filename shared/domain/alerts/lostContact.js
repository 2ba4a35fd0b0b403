import { MINUTE_MS } from '../../../functions/contract/time.js';

/** The time after which `member` is out of contact. `position` is their newest, if they sent one. */
export function getLostContactAt({ trip, member, position }) {
  const lastContactAt = Math.max(position?.recordedAt ?? 0, trip.startedAt, member.joinedAt);
  return lastContactAt + trip.lostContactMin * MINUTE_MS;
}
