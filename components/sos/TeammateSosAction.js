import { useNavigation } from '@react-navigation/native';

import { canAcknowledge } from '../../shared/domain/alertDetails.js';
import { AcknowledgeButton } from '../alerts/AcknowledgeButton.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { useIsCurrentTrip } from '../trips/useIsCurrentTrip.js';
import { Button } from '../ui/Button.js';

/** The next step on a teammate's SOS. Only the current trip has a map. */
export function TeammateSosAction({ sos }) {
  const navigation = useNavigation();
  const ownMemberId = useOwnMemberId();
  const isCurrentTrip = useIsCurrentTrip(sos.tripId);

  if (canAcknowledge(sos, ownMemberId)) return <AcknowledgeButton alert={sos} />;
  if (!isCurrentTrip)
    return <Button label="Close" variant="secondary" onPress={navigation.goBack} />;

  return (
    <Button
      label="Show on map"
      icon="map-marker"
      onPress={() => navigation.popTo('Tabs', { screen: 'Live', params: { alertId: sos.id } })}
    />
  );
}
