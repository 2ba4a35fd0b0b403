import { useServiceState } from '../../global/servicesContext.js';
import { getResolutionText } from '../../shared/domain/alertDetails.js';
import { OfflineNotice } from '../alerts/OfflineNotice.js';
import { useCurrentTrip } from '../live/useCurrentTrip.js';
import { LocationNotices } from '../status/LocationNotices.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { NoRecipientNotice } from './NoRecipientNotice.js';
import { SosHoldBar } from './SosHoldBar.js';
import { SosLayout } from './SosLayout.js';

/** The SOS screen while this member has no open SOS. It is not red, which would suggest one. */
export function SendSosView({ onBack }) {
  const currentTrip = useCurrentTrip();
  const ownMemberId = useOwnMemberId();
  const previousSos = useServiceState('alerts', (state) =>
    state.alerts.find(
      (alert) =>
        alert.type === 'sos' &&
        alert.memberId === ownMemberId &&
        (currentTrip === null || alert.tripId === currentTrip.id),
    ),
  );
  const previousTrip = useServiceState('trips', (state) => state.tripsById[previousSos?.tripId]);
  // Someone whose SOS was closed by the end of the trip may still need help.
  const trip = currentTrip ?? (previousSos?.resolution === 'trip_ended' ? previousTrip : null);

  return (
    <SosLayout
      trip={trip}
      sos={previousSos}
      title="Need help?"
      subtitle="Your SOS is off"
      onBack={onBack}
      footer={trip && <SosHoldBar />}
    >
      {previousSos && (
        <Notice tone="neutral" title="Your last SOS" message={getResolutionText(previousSos)} />
      )}
      {trip ? (
        <>
          <NoRecipientNotice trip={trip} />
          <Text>
            Hold the red button for 3 seconds to alert your team. It does not call a rescue service.
          </Text>
          <OfflineNotice message="An SOS keeps trying until it gets through. A call or a text may work sooner." />
          <LocationNotices />
        </>
      ) : (
        <Text>No trip is under way, so an SOS would reach nobody. Call or text for help.</Text>
      )}
    </SosLayout>
  );
}
