import { isPastTrip } from '../../shared/domain/trip.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { Notice } from '../ui/Notice.js';

export function MemberListNotice({ trip, statuses, style }) {
  const isOffline = useIsOffline();

  if (isOffline && !isPastTrip(trip)) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message="You are offline, so this list may be out of date."
        style={style}
      />
    );
  }

  if (!statuses.some(({ isSelf, contact }) => !isSelf && contact?.hasNoPosition)) return null;

  return (
    <Notice
      tone="neutral"
      message="Ask teammates with no position yet to open Trailkin, which starts their sharing."
      style={style}
    />
  );
}
