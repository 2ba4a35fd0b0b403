import { useServices } from '../../global/servicesContext.js';
import { isPastTrip } from '../../shared/domain/trip.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { Notice } from '../ui/Notice.js';
import { ShareLinkNotice } from './ShareLinkNotice.js';
import { SharingNotice } from './SharingNotice.js';
import { SyncNotice } from './SyncNotice.js';

export function TripNotices({ trip }) {
  const { organizer } = useServices();

  return (
    <>
      <StorageNotice />
      <SharingNotice trip={trip} />
      <SyncNotice trip={trip} />
      {trip.hasCodeChanged && !isPastTrip(trip) && (
        <Notice
          tone="warning"
          title={`The join code is now ${trip.joinCode}`}
          message="The earlier code does not lead to this trip. Send the new one to anyone who has not joined."
          actionLabel="Got it"
          onAction={() => organizer.dismissCodeChange(trip.id)}
        />
      )}
      <ShareLinkNotice trip={trip} />
    </>
  );
}
