import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getPendingAction, isPastTrip, isTrackable } from '../../shared/domain/trip.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { Notice } from '../ui/Notice.js';
import { ShareLinkNotice } from './ShareLinkNotice.js';

const PENDING_NOTICES = {
  create: {
    title: 'Saved on this phone',
    message: 'Teammates can join once the trip is online. Until then its code does not work.',
  },
  start: {
    title: 'Start not sent yet',
    message: 'Until you are online, ask teammates to tap “Start tracking on this phone”.',
  },
  end: {
    title: 'End not sent yet',
    message: 'This phone has stopped sharing. Your teammates are told once you are online.',
  },
  leave: {
    title: 'Your team does not know yet that you left',
    message:
      'This phone has stopped sharing. Until you are online, they may get an alert about you.',
  },
};

export function TripNotices({ trip }) {
  const { organizer } = useServices();
  const isCurrent = useServiceState('trips', (state) => state.currentTripId === trip.id);
  const isOffline = useIsOffline();
  const pendingAction = getPendingAction(trip);
  const isOpen = !isPastTrip(trip);

  return (
    <>
      <StorageNotice />
      {trip.hasLostAccess && (
        <Notice
          tone="warning"
          title={
            trip.isRemoved
              ? 'The organizer removed you from this trip'
              : 'This trip is no longer on the server'
          }
          message="Your position and your SOS no longer reach this team."
        />
      )}
      {pendingAction && (
        <Notice tone="warning" icon="cloud-off-outline" {...PENDING_NOTICES[pendingAction]} />
      )}
      {isOpen && isOffline && !pendingAction && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="You are offline. Changes to this trip are sent and received once you are back online."
        />
      )}
      {isOpen && trip.hasCodeChanged && (
        <Notice
          tone="warning"
          title={`The join code is now ${trip.joinCode}`}
          message="The earlier code does not lead to this trip. Send the new one to anyone who has not joined."
          actionLabel="Got it"
          onAction={() => organizer.dismissCodeChange(trip.id)}
        />
      )}
      {isTrackable(trip) && !isCurrent && (
        <Notice
          tone="warning"
          title="This team cannot see you"
          message="This phone is on another trip."
        />
      )}
      {isTrackable(trip) && trip.state === 'draft' && (
        <Notice
          icon="map-marker-path"
          title="Tracking started on this phone"
          message="Your positions are sent once this phone learns that the organizer has started the trip."
        />
      )}
      <ShareLinkNotice trip={trip} />
    </>
  );
}
