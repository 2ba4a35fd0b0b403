// Each check returns the `{ status, title, subtitle }` of a ReadinessRow.
import { formatPercent } from '../../shared/domain/format.js';
import { isBatteryReady, isLowBattery } from '../../shared/domain/readiness.js';

const NOT_SHARED = { status: 'problem', subtitle: 'Your position is not shared.' };

export function checkLocation({ permission, areServicesEnabled, isPrecise }) {
  // iOS also reports the permission as denied while location services are off.
  if (!areServicesEnabled) return { ...NOT_SHARED, title: 'Location services are off' };
  if (permission !== 'granted') return { ...NOT_SHARED, title: 'Location is off' };
  if (!isPrecise) {
    return {
      status: 'problem',
      title: 'Precise location is off',
      subtitle: 'Off-route alerts cannot work.',
    };
  }
  return { status: 'done', title: 'Location on' };
}

export function checkNotifications(permission) {
  if (permission === 'granted') return { status: 'done', title: 'Notifications on' };
  return {
    status: 'problem',
    title: 'Notifications are off or muted',
    subtitle: 'You will not hear an SOS.',
  };
}

export function checkBattery(battery) {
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
