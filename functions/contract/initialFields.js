// The fields that are the same in every new trip and in every new member document.

export const INITIAL_TRIP_FIELDS = {
  state: 'draft',
  startedAt: null,
  endedAt: null,
  groupBreak: null,
  sharedUntil: null,
  revision: 0,
};

export const INITIAL_MEMBER_FIELDS = {
  leftAt: null,
  isRemoved: false,
  breakEndsAt: null,
  revision: 0,
};
