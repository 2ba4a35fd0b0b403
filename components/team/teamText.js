import { formatAge, formatDistance, formatPercent } from '../../shared/domain/format.js';
import { isLowBattery } from '../../shared/domain/readiness.js';
import { formatRelativeBearing, formatRelativeDistance } from '../../shared/domain/teamStatus.js';
import { isStale } from '../../shared/domain/trip.js';

/** The Badge props of each status that `getTeam` returns. */
export const STATUS_BADGES = {
  sos: { label: 'SOS', tone: 'danger' },
  no_movement: { label: 'No movement', tone: 'warning' },
  route_deviation: { label: 'Off route', tone: 'warning' },
  lost_contact: { label: 'Lost contact', tone: 'warning' },
  stale: { label: 'No update', tone: 'neutral' },
  no_position: { label: 'No position', tone: 'neutral' },
  on_break: { label: 'On a break', tone: 'info' },
  located: { label: 'Located', tone: 'neutral' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  moving: { label: 'Moving', tone: 'success' },
};

const PATH_LABELS = { online: 'Online', nearby: 'Nearby' };

// Positions are up to 30 s apart, so two people who walk together differ by about this much.
const MIN_LEAD_M = 50;

export function getPathLabel(position, now) {
  return isStale(position, now) ? 'Stale' : PATH_LABELS[position.path];
}

/** Returns 'Online · 40 s ago'. */
export function formatLastUpdate(position, now) {
  if (!position) return 'Nothing received yet';
  return `${getPathLabel(position, now)} · ${formatAge(now - position.recordedAt)} ago`;
}

export function formatBattery(level) {
  return isLowBattery(level) ? `${formatPercent(level)} low` : formatPercent(level);
}

/** Returns '300 m · E 90° from you' for a result of `getRelativePosition`. */
export function formatRelativePosition(relativePosition, units) {
  const distanceText = formatRelativeDistance(relativePosition, units);
  const bearingText = formatRelativeBearing(relativePosition);
  return bearingText ? `${distanceText} · ${bearingText} from you` : `${distanceText} from you`;
}

export function formatLead(leadM, units) {
  if (Math.abs(leadM) < MIN_LEAD_M) return 'With you';
  return `${formatDistance(Math.abs(leadM), units)} ${leadM > 0 ? 'ahead' : 'behind'}`;
}
