import { logError } from '../tasks.js';

const LOST_MEMBERSHIP_TEXT = 'Your position and any SOS no longer reach the team.';

function describeStart(trip, { currentTrip, isForeground }) {
  const title = `${trip.name} has started`;
  if (trip !== currentTrip) {
    return { title, body: 'You are sharing with another trip. Open Trailkin to choose.' };
  }
  if (!isForeground) return { title, body: 'Open Trailkin to share your position.' };
  return { title, body: 'Find your team on the Live tab.', channel: 'silent' };
}

function describeEnd(trip, { currentTrip }) {
  if (trip.startedAt === null) {
    return { title: `${trip.name} was cancelled`, body: 'The trip will not take place.' };
  }
  return {
    title: `${trip.name} has ended`,
    body: currentTrip
      ? `You now share your position with ${currentTrip.name}.`
      : 'Position sharing and safety alerts have stopped.',
  };
}

function describeChange(trip, previous, context) {
  if (trip.isRemoved && !previous.isRemoved) {
    return { title: `You were removed from ${trip.name}`, body: LOST_MEMBERSHIP_TEXT };
  }
  const isOver = ({ state, hasLostAccess }) => state === 'ended' || hasLostAccess;
  if (isOver(trip) && !isOver(previous)) return describeEnd(trip, context);
  // A leave that timed out can still commit after this member has joined again.
  if (trip.isLeaveConfirmed && previous.leftAt === null) {
    return { title: `You are no longer in ${trip.name}`, body: LOST_MEMBERSHIP_TEXT };
  }
  if (trip.state === 'active' && previous.state === 'draft' && !trip.isOrganizer) {
    return describeStart(trip, context);
  }
  if (trip.hasCodeChanged && !previous.hasCodeChanged) {
    return {
      title: `${trip.name} has a new code`,
      body: `The first code was taken. Give your teammates ${trip.joinCode}.`,
    };
  }
  return null;
}

/** Notifies when a trip starts, ends or changes its code, and when this member is removed. */
export function createTripNotifier({ trips, device, notifications }) {
  function notifyChanges({ tripsById, currentTripId }, previousState) {
    const { isForeground } = device.store.getState();
    const currentTrip = tripsById[currentTripId];
    for (const trip of Object.values(tripsById)) {
      const previous = previousState.tripsById[trip.id] ?? trip;
      const content = describeChange(trip, previous, { currentTrip, isForeground });
      if (!content) continue;
      notifications
        .show({ id: `trip:${trip.id}`, channel: 'trip', data: { tripId: trip.id }, ...content })
        .catch(logError);
    }
  }

  return { subscribe: () => [trips.store.subscribe(notifyChanges)] };
}
