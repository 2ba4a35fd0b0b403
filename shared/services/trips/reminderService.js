import { MINUTE_MS } from '../../../functions/contract/time.js';
import { UserError } from '../../domain/errors.js';
import { getPendingAction, isPastTrip } from '../../domain/trip.js';
import { logError } from '../tasks.js';

const UNSENT_EXIT_DELAY_MS = 2 * MINUTE_MS;
const UNSENT_EXIT_TITLES = {
  leave: 'Your team does not know that you left',
  end: 'Your team does not know that the trip has ended',
};

function getUnsentExitTitle(trip) {
  return trip && UNSENT_EXIT_TITLES[getPendingAction(trip)];
}

/** Reminders of a planned start and of an unsent leave or end, and the test alert of Readiness. */
export function createReminderService({ trips, notifications, clock }) {
  function isAwaitingStart(trip) {
    return trip.state === 'draft' && !isPastTrip(trip);
  }

  function scheduleStartReminder(trip) {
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

  /** Leaving and ending stop the location task, and with it all sending from a locked phone. */
  function scheduleExitReminder(trip) {
    const id = `exit:${trip.id}`;
    const title = getUnsentExitTitle(trip);
    if (!title) return notifications.cancel(id);
    return notifications.schedule({
      id,
      delayMs: UNSENT_EXIT_DELAY_MS,
      channel: 'trip',
      title,
      body: 'Open Trailkin when you have a signal.',
      data: { tripId: trip.id },
    });
  }

  function getStartKey(trip) {
    return trip && isAwaitingStart(trip) ? `${trip.plannedStart} ${trip.name}` : null;
  }

  function updateReminders({ tripsById }, previousState) {
    for (const trip of Object.values(tripsById)) {
      const hasChanged = (getKey) => getKey(trip) !== getKey(previousState.tripsById[trip.id]);
      if (hasChanged(getStartKey)) scheduleStartReminder(trip).catch(logError);
      if (hasChanged(getUnsentExitTitle)) scheduleExitReminder(trip).catch(logError);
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
