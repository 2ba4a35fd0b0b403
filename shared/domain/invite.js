import { isJoinCode, normalizeJoinCode } from '../../functions/contract/joinCode.js';
import { formatDateTime } from './format.js';

const LINK_PATTERN = /trailkin:\/\/\/?join\/(\w+)/gi;
const LABELLED_CODE_PATTERN = /\bcode(?: is|:)\s*(\w+)/gi;

export function createInviteLink(joinCode) {
  return `trailkin://join/${joinCode}`;
}

export function createInviteMessage({ name, plannedStart, joinCode }) {
  return [
    `Join “${name}” on Trailkin, ${formatDateTime(plannedStart)}.`,
    `Code: ${joinCode}`,
    createInviteLink(joinCode),
  ].join('\n');
}

// The last match wins, because a message starts with the trip's name, which can be any text.
function findLastCode(text, pattern) {
  const codes = Array.from(text.matchAll(pattern), (match) => normalizeJoinCode(match[1]));
  return codes.filter(isJoinCode).at(-1) ?? null;
}

/** Returns the join code of an invite link, or null for any other URL. */
export function parseInviteLink(url) {
  return findLastCode(url, LINK_PATTERN);
}

/** Returns the join code in a bare code, an invite link or an invite message, or null. */
export function extractJoinCode(text) {
  const bareCode = normalizeJoinCode(text);
  if (isJoinCode(bareCode)) return bareCode;
  return parseInviteLink(text) ?? findLastCode(text, LABELLED_CODE_PATTERN);
}
