import { getCurrentMembers } from '../../shared/domain/trip.js';
import { Notice } from '../ui/Notice.js';

// Phones listen in the background only while a trip is active.
const NOTICES_BY_STATE = {
  draft: {
    title: 'The trip may not have started',
    message: 'Your teammates may not be listening yet. Call or text for help.',
  },
  ended: {
    title: 'The trip has ended',
    message:
      'Your teammates may no longer be listening. Keep the app open, and call or text for help.',
  },
};
const NO_TEAMMATE_NOTICE = {
  title: 'Nobody else is on this trip',
  message: 'An SOS alerts only teammates. Call or text for help.',
};

/** Warns when an SOS in `trip` may reach nobody, even with a connection. */
export function NoRecipientNotice({ trip }) {
  const hasTeammates = getCurrentMembers(trip).length > 1;
  const notice = hasTeammates ? NOTICES_BY_STATE[trip.state] : NO_TEAMMATE_NOTICE;
  return notice ? <Notice tone="danger" {...notice} /> : null;
}
