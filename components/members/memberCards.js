import sortBy from 'lodash/sortBy.js';

import { formatDateTime, formatPercent } from '../../shared/domain/format.js';
import { isPastTrip } from '../../shared/domain/trip.js';
import { STATUS_BADGES } from '../team/teamText.js';
import { formatReadinessKeys } from './memberStatus.js';

const TONES_BY_URGENCY = ['danger', 'warning', 'neutral', 'success'];

function getBadge({ alerts, contact, isReady, readinessRatio }) {
  const alert = alerts.find(({ type }) => type === 'sos') ?? alerts[0];
  if (alert) return STATUS_BADGES[alert.type];
  if (contact?.isSharing) return { label: 'Sharing', tone: 'success' };
  if (contact) return { label: 'No update', tone: 'warning' };
  if (readinessRatio === null) return { label: 'Not checked', tone: 'neutral' };
  if (isReady) return { label: 'Ready', tone: 'success' };
  if (readinessRatio === 1) return { label: 'Not ready', tone: 'warning' };
  return { label: `${formatPercent(readinessRatio)} ready`, tone: 'warning' };
}

function sortByUrgency(statuses) {
  return sortBy(statuses, [
    (status) => TONES_BY_URGENCY.indexOf(getBadge(status).tone),
    (status) => status.alerts.length === 0,
  ]);
}

function getStatusCard(status) {
  const { member, isSelf, contact, checkedAt, missingKeys } = status;
  return {
    member,
    badge: getBadge(status),
    warning: missingKeys.length > 0 && `Needs ${formatReadinessKeys(missingKeys)}`,
    detail: contact ? contact.text : !isSelf && checkedAt && `As of ${formatDateTime(checkedAt)}`,
    isHollow: contact?.isSharing === false,
  };
}

function getFormerMemberCard(member) {
  return {
    member,
    badge: { label: member.isRemoved ? 'Removed' : 'Left' },
    detail: formatDateTime(member.leftAt),
    isHollow: true,
  };
}

/** Returns the props of each MemberCard: problems first, former members last. */
export function getMemberCards(trip, statuses) {
  const currentCards = isPastTrip(trip)
    ? statuses.map(({ member }) => ({ member }))
    : sortByUrgency(statuses).map(getStatusCard);
  const formerMembers = trip.members.filter((member) => member.leftAt !== null);
  return [...currentCards, ...formerMembers.map(getFormerMemberCard)];
}
