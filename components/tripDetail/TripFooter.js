import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { FieldError } from '../ui/FieldError.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { EarlyTrackingButton } from './EarlyTrackingButton.js';
import { EndTripButton } from './EndTripButton.js';
import { StartTripButton } from './StartTripButton.js';

/** The main action of a trip that has not ended. */
export function TripFooter({ trip }) {
  const navigation = useNavigation();
  const { membership } = useServices();
  const isCurrent = useIsCurrentTrip(trip.id);
  const selection = useAsyncAction(() => membership.selectTrip(trip.id));
  const openLiveView = () => navigation.popTo('Tabs', { screen: 'Live' });

  if (trip.state === 'draft') {
    return trip.isOrganizer ? (
      <StartTripButton trip={trip} onStarted={openLiveView} />
    ) : (
      <EarlyTrackingButton trip={trip} />
    );
  }

  return (
    <>
      <FieldError message={getUserMessage(selection.error)} />
      <ButtonRow>
        {trip.isOrganizer && <EndTripButton trip={trip} />}
        {isCurrent ? (
          <Button label="Open live view" onPress={openLiveView} />
        ) : (
          <Button label="Switch to this trip" onPress={selection.run} />
        )}
      </ButtonRow>
    </>
  );
}
