import { useNavigation } from '@react-navigation/native';

import { useServiceState } from '../../global/servicesContext.js';
import { getAlertHeading } from '../../shared/domain/alertDetails.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { useOpenSosAlerts } from './useOpenSosAlerts.js';

/** Switches the SOS screen from `sos` to any other SOS that is open. */
export function OtherSosLinks({ sos }) {
  const navigation = useNavigation();
  const ownMemberId = useOwnMemberId();
  const tripsById = useServiceState('trips', (state) => state.tripsById);
  const otherSosAlerts = useOpenSosAlerts().filter(({ id }) => id !== sos.id);

  if (otherSosAlerts.length === 0) return null;

  return (
    <Card>
      {otherSosAlerts.map((alert) => (
        <ListRow
          key={alert.id}
          icon="alarm-light"
          iconColor="danger"
          title={`Also: ${getAlertHeading(alert, { trip: tripsById[alert.tripId], ownMemberId })}`}
          titleColor="danger"
          onPress={() => navigation.setParams({ alertId: alert.id })}
        />
      ))}
    </Card>
  );
}
