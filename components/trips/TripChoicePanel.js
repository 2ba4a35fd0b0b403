import { useState } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { BottomPanel } from '../ui/BottomPanel.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { RouteThumbnail } from './RouteThumbnail.js';
import { useTrackableTrips } from './useTrackableTrips.js';

/** Asks which trip to share with, once per launch and whenever another trip starts. */
export function TripChoicePanel() {
  const { membership } = useServices();
  const currentTripId = useServiceState('trips', (state) => state.currentTripId);
  const trips = useTrackableTrips();
  const [offeredTripIds, setOfferedTripIds] = useState([]);

  const closePanel = () => setOfferedTripIds(trips.map((trip) => trip.id));
  const selection = useAsyncAction(async (tripId) => {
    await membership.selectTrip(tripId);
    closePanel();
  });

  return (
    <BottomPanel
      isVisible={trips.length > 1 && trips.some((trip) => !offeredTripIds.includes(trip.id))}
      title="Which trip are you on?"
      onClose={closePanel}
    >
      <Text color="secondaryText">
        Your position and your SOS go to one trip at a time, and you see only that team.
      </Text>
      <Card>
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            aria-label={`Share with ${trip.name}`}
            leading={<RouteThumbnail path={trip.routeSummary?.thumbnailPath} size={44} />}
            title={trip.name}
            subtitle={trip.id === currentTripId ? 'Stay with this trip' : 'Switch to this trip'}
            onPress={() => selection.run(trip.id)}
          />
        ))}
      </Card>
      <FieldError message={selection.error && getUserMessage(selection.error)} />
    </BottomPanel>
  );
}
