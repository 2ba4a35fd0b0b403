/** The fields that end `trip` in place of its organizer. */
export function getTripEndFields(trip, now) {
  return {
    state: 'ended',
    endedAt: trip.endedAt ?? now,
    groupBreak: null,
    revision: trip.revision + 1,
  };
}
