import { UserError } from '../../domain/errors.js';
import { isPastTrip } from '../../domain/trip.js';
import { logError } from '../tasks.js';

/** The reminder at each trip's planned start, and the test alert of Readiness. */
export function createReminderService({ trips, notifications, clock }) {
  function isAwaitingStart(trip) {
    return trip.state === 'draft' && !isPastTrip(trip);
  }

  function scheduleReminder(trip) {
    const id = `start:${trip.id}`;
    const delayMs = trip.plannedStart - clock.now();
    if (!isAwaitingStart(trip) || delayMs <= 0) return notifications.cancel(id);
    return notifications.schedule({
      id,
      delayMs,
      channel: 'trip',
      title: `Time for ${trip.name}`,
      body: trip.isOrganizer
        ? 'Open Trailkin to start the trip.'
        : 'Open Trailkin before you set off.',
      data: { tripId: trip.id },
    });
  }

  function getReminderKey(trip) {
    return trip && isAwaitingStart(trip) ? `${trip.plannedStart} ${trip.name}` : null;
  }

  function updateReminders({ tripsById }, previousState) {
    for (const trip of Object.values(tripsById)) {
      const hasChanged = getReminderKey(trip) !== getReminderKey(previousState.tripsById[trip.id]);
      if (hasChanged) scheduleReminder(trip).catch(logError);
    }
  }

  async function sendTestAlert() {
    if ((await notifications.getPermission()) !== 'granted') {
      throw new UserError('Notifications are off, so you would not hear an alert.');
    }
    await notifications.show({
      id: 'test-alert',
      channel: 'sos',
      title: 'Test alert',
      body: 'An SOS sounds like this. If you heard nothing, check your volume and Do Not Disturb.',
      data: {},
    });
  }

  return {
    sendTestAlert,
    subscribe: () => [trips.store.subscribe(updateReminders)],
    eraseData: () => notifications.cancelAll(),
  };
}
