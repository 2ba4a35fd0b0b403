// Each check is { status, title, subtitle?, fix? }. `fix` names the action that resolves it.
import { formatPercent } from '../../shared/domain/format.js';
import { isBatteryReady, isLowBattery } from '../../shared/domain/readiness.js';

const NOT_SHARED = 'Your position is not shared.';

function checkLocation({ permission, areServicesEnabled, isPrecise }) {
  const problem = { status: 'problem', fix: 'openSettings' };
  if (permission === 'undetermined') {
    return { ...problem, title: 'Location is off', subtitle: NOT_SHARED, fix: 'requestLocation' };
  }
  if (permission === 'denied')
    return { ...problem, title: 'Location is off', subtitle: NOT_SHARED };
  if (!areServicesEnabled) {
    return { ...problem, title: 'Location services are off', subtitle: NOT_SHARED };
  }
  if (!isPrecise) {
    return {
      ...problem,
      title: 'Precise location is off',
      subtitle: 'Off-route alerts cannot work.',
    };
  }
  return { status: 'done', title: 'Location on' };
}

function checkBackgroundLocation({ permission, backgroundPermission }) {
  if (permission !== 'granted' || backgroundPermission === 'granted') return null;
  return {
    status: 'warning',
    title: 'Background location is off',
    subtitle: 'Updates stop when the app is closed.',
    fix: backgroundPermission === 'undetermined' ? 'requestBackground' : 'openSettings',
  };
}

function checkNotifications(permission) {
  if (permission === 'granted') return { status: 'done', title: 'Notifications on' };
  return {
    status: 'problem',
    title: 'Notifications are off',
    subtitle: 'You will not hear an SOS.',
    fix: permission === 'undetermined' ? 'requestNotifications' : 'openSettings',
  };
}

function checkBattery(battery) {
  const { level, isCharging } = battery;
  const title = level === null ? 'Battery level unknown' : `Battery ${formatPercent(level)}`;
  if (isBatteryReady(battery)) {
    return { status: 'done', title: isCharging ? `${title}, charging` : title };
  }
  return {
    status: isLowBattery(level) ? 'problem' : 'warning',
    title,
    subtitle: 'Charge it to 50% or more.',
  };
}

export function getDeviceChecks({ location, notificationPermission, battery }) {
  return [
    checkLocation(location),
    checkBackgroundLocation(location),
    checkNotifications(notificationPermission),
    checkBattery(battery),
  ].filter(Boolean);
}
