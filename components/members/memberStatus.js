import { formatAge } from '../../shared/domain/format.js';
import { getMissingReadinessKeys, getReadinessRatio } from '../../shared/domain/readiness.js';
import { getCurrentMembers, isStale } from '../../shared/domain/trip.js';

const READINESS_LABELS = {
  location_perm: 'location',
  background_location: 'background location',
  notif_perm: 'notifications',
  battery_ok: 'battery',
  route_loaded: 'route',
  map_offline: 'offline map',
  emergency_note: 'emergency note',
};

export function formatReadinessKeys(keys) {
  return keys.map((key) => READINESS_LABELS[key]).join(', ');
}

function getContact(position, { isSelf, isBlocked, isOffline, now }) {
  // A fresh own position proves nothing while this phone cannot record or send the next one.
  if (isSelf && isBlocked) return { isSharing: false, text: 'Location is off' };
  if (isSelf && isOffline) return { isSharing: false, text: 'No connection' };
  if (!position) return { isSharing: false, hasNoPosition: true, text: 'No position yet' };
  return {
    isSharing: !isStale(position, now),
    text: `Last position ${formatAge(now - position.recordedAt)} ago`,
  };
}

/** `newestByMemberId` is null for a trip that this phone does not follow; `contact` is then null. */
export function getMemberStatuses({ trip, newestByMemberId, openAlerts, ownMemberId, ...phone }) {
  return getCurrentMembers(trip).map((member) => {
    const isSelf = member.memberId === ownMemberId;
    const readiness = trip.readinessByMemberId[member.memberId];
    const missingKeys = readiness ? getMissingReadinessKeys(readiness) : [];
    return {
      member,
      isSelf,
      readinessRatio: readiness ? getReadinessRatio(readiness) : null,
      isReady: readiness !== undefined && missingKeys.length === 0,
      checkedAt: readiness?.checkedAt,
      missingKeys,
      alerts: openAlerts.filter((alert) => alert.memberId === member.memberId),
      contact:
        newestByMemberId && getContact(newestByMemberId[member.memberId], { isSelf, ...phone }),
    };
  });
}
