import { READINESS_KEYS } from '../../functions/contract/schemas.js';

const READY_BATTERY_LEVEL = 0.5;
const LOW_BATTERY_LEVEL = 0.2;

export function isLowBattery(level) {
  return level !== null && level <= LOW_BATTERY_LEVEL;
}

export function isBatteryReady({ level, isCharging }) {
  return isCharging || (level !== null && level >= READY_BATTERY_LEVEL);
}

/** Whether positions and alerts stop when the phone is locked. */
export function isForegroundOnly({ permission, backgroundPermission }) {
  return permission === 'granted' && backgroundPermission !== 'granted';
}

export function getReadinessItems({ trip, device, isRouteCovered }) {
  const { location, notificationPermission, battery } = device;
  return {
    location_perm:
      location.permission === 'granted' && location.isPrecise && location.areServicesEnabled,
    notif_perm: notificationPermission === 'granted',
    battery_ok: isBatteryReady(battery),
    route_loaded: trip.routeSummary !== null,
    map_offline: isRouteCovered,
    emergency_note: trip.emergencyNote !== '',
  };
}

function getRequiredKeys({ isMapRequired }) {
  return READINESS_KEYS.filter((key) => key !== 'map_offline' || isMapRequired);
}

function getMissingItemKeys(readiness) {
  return getRequiredKeys(readiness).filter((key) => !readiness.items[key]);
}

/** Background location is outside the percentage, but a member without it is not ready. */
export function getMissingReadinessKeys(readiness) {
  const itemKeys = getMissingItemKeys(readiness);
  return readiness.isForegroundOnly ? ['background_location', ...itemKeys] : itemKeys;
}

export function getReadinessRatio(readiness) {
  const requiredCount = getRequiredKeys(readiness).length;
  return (requiredCount - getMissingItemKeys(readiness).length) / requiredCount;
}
