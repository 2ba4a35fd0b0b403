import { getPendingAction, isPastTrip } from '../../shared/domain/trip.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { Notice } from '../ui/Notice.js';

const TEXTS_BY_PENDING_ACTION = {
  create: {
    title: 'Saved on this phone',
    message: 'Teammates can join once the trip is online. Until then its code does not work.',
  },
  start: {
    title: 'Start not sent yet',
    message: 'Until it is, ask teammates to tap “Start tracking on this phone”.',
  },
  end: {
    title: 'End not sent yet',
    message: 'The trip is over on this phone. For your teammates it goes on until the end is sent.',
  },
  leave: {
    title: 'Your team does not know yet that you left',
    message: 'This phone has stopped sharing. Until they know, they may get an alert about you.',
  },
};

/** Says what the server does not have yet, or that the trip may be out of date. */
export function SyncNotice({ trip }) {
  const isOffline = useIsOffline();
  const pendingAction = getPendingAction(trip);

  if (pendingAction) {
    return (
      <Notice
        tone={isOffline ? 'warning' : 'neutral'}
        icon={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        {...TEXTS_BY_PENDING_ACTION[pendingAction]}
      />
    );
  }

  if (!isOffline || isPastTrip(trip)) return null;

  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message="You are offline. Changes to this trip are sent and received once you are back online."
    />
  );
}
