/** The text for each result of `getLinkStatus` that is not 'connected'. */
export const LINK_STATUS_TEXTS = {
  connecting: 'Finding phone…',
  unreachable: 'Phone out of reach',
};
