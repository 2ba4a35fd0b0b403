import { formatCount, formatDistance } from '../../shared/domain/format.js';
import { getLeadM } from '../../shared/domain/groupSpread.js';
import { isLowBattery } from '../../shared/domain/readiness.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { formatBattery, formatLead, getPathLabel } from './teamText.js';

/** Returns the FactGrid facts that are known about the team entry `entry`. */
export function listMemberFacts(entry, { self, units, now }) {
  const { position, progress, breakEndsAt } = entry;
  const { battery = null, heartRate = null, steps = null } = position ?? {};
  const { progressM = null, remainingM = null } = progress ?? {};
  const isSelf = entry.memberId === self.memberId;
  const leadM = isSelf ? null : getLeadM(entry, self);

  return [
    breakEndsAt !== null && { label: 'Break ends', value: formatTimeOrDateTime(breakEndsAt, now) },
    battery !== null && {
      label: 'Battery',
      value: formatBattery(battery),
      isWarning: isLowBattery(battery),
    },
    position !== null && !isSelf && { label: 'Connection', value: getPathLabel(position, now) },
    progressM !== null && { label: 'Route progress', value: formatDistance(progressM, units) },
    remainingM !== null && { label: 'Distance left', value: formatDistance(remainingM, units) },
    heartRate !== null && { label: 'Heart rate', value: `${heartRate} bpm` },
    steps !== null && { label: 'Walked', value: formatCount(steps, 'step') },
    leadM !== null && { label: 'Along the route', value: formatLead(leadM, units) },
  ].filter(Boolean);
}
