import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { getAlertPosition } from '../../shared/domain/alertDetails.js';
import { getRelativePosition } from '../../shared/domain/teamStatus.js';
import { isStale } from '../../shared/domain/trip.js';
import { formatRelativePosition } from '../team/teamText.js';
import { useNewestPosition } from '../team/useNewestPosition.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Text } from '../ui/Text.js';

/** The distance and bearing to the teammate of the open `alert`, if both positions are known. */
export function AlertDistance({ alert }) {
  const units = useServiceState('settings', (state) => state.units);
  const ownPosition = useNewestPosition(useOwnMemberId());
  const position = getAlertPosition(alert, useNewestPosition(alert.memberId));
  const now = useNow();
  const relativePosition = getRelativePosition({ position, ownPosition, now });

  if (!relativePosition) return null;

  const text = formatRelativePosition(relativePosition, units);
  return <Text variant="metadata">{isStale(position, now) ? `Last seen ${text}` : text}</Text>;
}
