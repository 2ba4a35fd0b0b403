import { logError } from '../tasks.js';

function describeStart(trip, { isCurrent, isForeground }) {
  const title = `${trip.name} has started`;
  if (!isCurrent) {
    return { title, body: 'You are sharing with another trip. Open Trailkin to choose.' };
  }
  if (!isForeground) return { title, body: 'Open Trailkin to share your position.' };
  return { title, body: 'Find your team on the Live tab.', channel: 'silent' };
}

function describeChange(trip, previous, context) {
  if (trip.isRemoved && !previous.isRemoved) {
    return {
      title: `You were removed from ${trip.name}`,
      body: 'Your position is no longer shared.',
    };
  }
  const isOver = ({ state, hasLostAccess }) => state === 'ended' || hasLostAccess;
  if (isOver(trip) && !isOver(previous)) {
    return trip.startedAt === null
      ? { title: `${trip.name} was cancelled`, body: 'The trip will not take place.' }
      : {
          title: `${trip.name} has ended`,
          body: 'Position sharing and safety alerts have stopped.',
        };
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
    for (const trip of Object.values(tripsById)) {
      const previous = previousState.tripsById[trip.id] ?? trip;
      const content = describeChange(trip, previous, {
        isCurrent: trip.id === currentTripId,
        isForeground,
      });
      if (!content) continue;
      notifications
        .show({ id: `trip:${trip.id}`, channel: 'trip', data: { tripId: trip.id }, ...content })
        .catch(logError);
    }
  }

  return { subscribe: () => [trips.store.subscribe(notifyChanges)] };
}
