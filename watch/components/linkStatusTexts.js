/** The text for each result of `getLinkStatus` that is not 'connected'. */
export const LINK_STATUS_TEXTS = {
  connecting: 'Finding phone…',
  unreachable: 'Phone out of reach',
};

/** Returns why `summary` may be out of date, or null. */
export function getConnectionWarning(summary, linkStatus) {
  if (linkStatus !== 'connected') return LINK_STATUS_TEXTS[linkStatus];
  return summary.isOnline ? null : 'Phone is offline';
}
