import { useStore } from 'zustand';

import { isOpenSos } from '../../shared/domain/alertDetails.js';
import { isPastTrip } from '../../shared/domain/trip.js';
import { waitUntilConfirmed } from '../simulation/sampleTrip.js';
import { ConnectionChoice } from './ConnectionChoice.js';
import { MovementChoice } from './MovementChoice.js';
import { PanelButton } from './PanelButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelSection } from './PanelSection.js';
import { PanelText } from './PanelText.js';

export function HikerControls({ hiker, nearbyRangeM, onLeft }) {
  const { alertActions, membership, organizer } = hiker.services;
  const trip = useStore(hiker.services.trips.store, (state) => state.tripsById[hiker.tripId]);
  const alerts = useStore(hiker.services.alerts.store, (state) => state.alerts);
  const isReachable = useStore(hiker.backend.store, (state) => state.isReachable);
  if (isPastTrip(trip)) return null;

  const isOwn = (alert) => alert.memberId === hiker.memberId;
  const ownSos = alerts.find((alert) => isOwn(alert) && isOpenSos(alert));
  const teammateAlerts = alerts.filter((alert) => !isOwn(alert) && alert.state === 'active');

  function acknowledgeAlerts() {
    return Promise.all(teammateAlerts.map((alert) => alertActions.acknowledgeAlert(alert.id)));
  }

  async function leaveTrip() {
    await membership.leaveTrip(trip.id);
    await waitUntilConfirmed(hiker.services, trip.id);
    await onLeft(hiker);
  }

  return (
    <PanelSection title={hiker.profile.displayName}>
      {trip.isOrganizer && <PanelText>Organizer. Join code {trip.joinCode}</PanelText>}
      <MovementChoice walker={hiker.walker} />
      <ConnectionChoice backend={hiker.backend} />
      {!isReachable && nearbyRangeM > 0 && (
        <PanelText>
          Still in contact within {nearbyRangeM} m, unless Phone › Nearby › Range is Off.
        </PanelText>
      )}
      <PanelRow>
        {trip.state === 'active' && !ownSos && (
          <PanelButton label="Raise SOS" onPress={alertActions.raiseSos} />
        )}
        {ownSos && (
          <PanelButton label="Cancel SOS" onPress={() => alertActions.cancelSos(ownSos.id)} />
        )}
        {teammateAlerts.length > 0 && (
          <PanelButton label="Acknowledge alerts" onPress={acknowledgeAlerts} />
        )}
        {trip.isOrganizer && trip.state === 'draft' && (
          <PanelButton label="Start trip" onPress={() => organizer.startTrip(trip.id)} />
        )}
        {trip.isOrganizer ? (
          <PanelButton label="End trip" onPress={() => organizer.endTrip(trip.id)} />
        ) : (
          <PanelButton label="Leave trip" onPress={leaveTrip} />
        )}
      </PanelRow>
    </PanelSection>
  );
}
