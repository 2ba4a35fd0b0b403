import { useState } from 'react';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { useCurrentTrip } from '../live/useCurrentTrip.js';
import { BottomPanelOverlay } from '../ui/BottomPanelOverlay.js';
import { Card } from '../ui/Card.js';
import { FieldError } from '../ui/FieldError.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { RouteThumbnail } from './RouteThumbnail.js';
import { useTrackableTrips } from './useTrackableTrips.js';

/**
 * Asks which trip to share with when another has started since the member's last choice. It can
 * appear at any time, so it is not a Modal: iOS cannot present one while another is open.
 */
export function TripChoicePanel() {
  const { membership } = useServices();
  const currentTrip = useCurrentTrip();
  const trips = useTrackableTrips();
  const [offeredTripIds, setOfferedTripIds] = useState([]);

  const closePanel = () => setOfferedTripIds(trips.map((trip) => trip.id));
  const selection = useAsyncAction(async (tripId) => {
    await membership.selectTrip(tripId);
    closePanel();
  });

  const hasNewTrip = trips.some(
    (trip) => !trip.isDeclined && trip.id !== currentTrip.id && !offeredTripIds.includes(trip.id),
  );
  if (!hasNewTrip) return null;

  return (
    <BottomPanelOverlay title="Which trip are you on?" onClose={closePanel}>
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
            subtitle={trip.id === currentTrip.id ? 'Stay with this trip' : 'Switch to this trip'}
            onPress={() => selection.run(trip.id)}
          />
        ))}
      </Card>
      <FieldError message={getUserMessage(selection.error)} />
    </BottomPanelOverlay>
  );
}
