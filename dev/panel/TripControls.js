import { useStore } from 'zustand';

import { ConnectionChoice } from './ConnectionChoice.js';
import { HikerControls } from './HikerControls.js';
import { MovementChoice } from './MovementChoice.js';
import { PanelButton } from './PanelButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelSection } from './PanelSection.js';
import { PanelText } from './PanelText.js';
import { showToast } from './toast.js';

export function TripControls({ session }) {
  const hikers = useStore(session.hikers.store, (state) => state.hikers);
  const trip = useStore(
    session.services.trips.store,
    (state) => state.tripsById[state.currentTripId],
  );
  const nearbyRangeM = useStore(session.nearbyMedium.store, (state) => state.rangeM);

  async function createInvitation() {
    const joinCode = await session.scenarios.createInvitation();
    showToast({ title: `Join code ${joinCode}`, body: 'Enter it under Join with code' });
  }

  return (
    <>
      <PanelSection title="This phone">
        {!session.hasRealSensors && <MovementChoice walker={session.walker} />}
        <ConnectionChoice backend={session.backend} />
      </PanelSection>
      <PanelSection title="Simulated hikers">
        {trip && (
          <PanelText>
            On this trip, Off route raises an alert in about 1 min, Stopped in {trip.noMovementMin}{' '}
            min, and No GPS or Offline in {trip.lostContactMin} min. The organizer sets these times
            under Edit trip.
          </PanelText>
        )}
        <PanelRow>
          <PanelButton label="Add a hiker" onPress={session.scenarios.addHiker} />
          {!trip && <PanelButton label="Get invited to a trip" onPress={createInvitation} />}
        </PanelRow>
      </PanelSection>
      {hikers.map((hiker) => (
        <HikerControls
          key={hiker.memberId}
          hiker={hiker}
          nearbyRangeM={nearbyRangeM}
          onLeft={session.hikers.removeHiker}
        />
      ))}
    </>
  );
}
