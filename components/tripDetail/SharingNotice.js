import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { isPastTrip, isTrackable } from '../../shared/domain/trip.js';
import { useIsTrackingBlocked } from '../status/useIsTrackingBlocked.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { Notice } from '../ui/Notice.js';

function getNoticeProps(trip, { isCurrent, isBlocked }) {
  if (trip.hasLostAccess) {
    return {
      tone: 'warning',
      title: trip.isRemoved
        ? 'The organizer removed you from this trip'
        : 'This trip is no longer on the server',
      message: 'Your position and your SOS no longer reach this team.',
    };
  }
  if (isTrackable(trip) && (!isCurrent || isBlocked)) {
    return {
      tone: 'warning',
      title: 'This team cannot see you',
      message: isCurrent ? 'This phone gets no location.' : 'This phone is on another trip.',
    };
  }
  if (trip.state !== 'draft' || trip.isOrganizer || isPastTrip(trip)) return null;
  if (isTrackable(trip)) {
    return {
      icon: 'map-marker-path',
      title: 'Tracking started on this phone',
      message: 'Your positions are sent once this phone learns that the trip has started.',
    };
  }
  return {
    icon: 'timer-sand',
    title: `Waiting for ${getMemberLabel(trip, trip.organizerId)} to start`,
    message: 'Open Trailkin when you set off. Sharing cannot begin while it is closed.',
  };
}

/** Says why this phone's position does not reach the team of `trip`. */
export function SharingNotice({ trip }) {
  const isCurrent = useIsCurrentTrip(trip.id);
  const isBlocked = useIsTrackingBlocked();
  const noticeProps = getNoticeProps(trip, { isCurrent, isBlocked });

  return noticeProps && <Notice {...noticeProps} />;
}
