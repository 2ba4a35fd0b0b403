import { Notice } from '../ui/Notice.js';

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

/** Phones listen in the background only while `trip` is active. */
export function InactiveTripNotice({ trip }) {
  const notice = NOTICES_BY_STATE[trip.state];
  return notice ? <Notice tone="danger" {...notice} /> : null;
}
