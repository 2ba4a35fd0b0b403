import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { AlertCard } from '../alerts/AlertCard.js';
import { BreakNotice } from '../breaks/BreakNotice.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { NotificationNotice } from '../status/NotificationNotice.js';
import { StorageNotice } from '../status/StorageNotice.js';
import { Notice } from '../ui/Notice.js';
import { SunsetNotice } from './SunsetNotice.js';

/** What this member should know about their own phone and status, most urgent first. */
export function LiveNotices({ trip, team }) {
  const now = useNow();
  const { self, openAlerts } = team;

  // The banner already shows an SOS.
  const ownAlert = openAlerts.find(
    ({ memberId, type }) => memberId === self.memberId && type === self.status && type !== 'sos',
  );

  return (
    <>
      <StorageNotice />
      <LocationNotices />
      {ownAlert && <AlertCard alert={ownAlert} />}
      <NotificationNotice />
      {self.position && !self.isFresh && (
        <Notice
          tone="warning"
          icon="crosshairs-question"
          title={`Your position is ${formatAge(now - self.position.recordedAt)} old`}
          message="Distances and bearings are measured from where you were then."
        />
      )}
      {trip.state === 'draft' && (
        <Notice
          title="Tracking on this phone only"
          message="Your positions are sent once this phone hears that the trip has started."
        />
      )}
      <SunsetNotice trip={trip} self={self} />
      <BreakNotice trip={trip} team={team} />
    </>
  );
}
