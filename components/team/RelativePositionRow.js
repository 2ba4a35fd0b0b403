import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { getRelativePosition } from '../../shared/domain/teamStatus.js';
import { isStale } from '../../shared/domain/trip.js';
import { ListRow } from '../ui/ListRow.js';
import { formatRelativePosition } from './teamText.js';
import { useNewestPosition } from './useNewestPosition.js';
import { useOwnMemberId } from './useOwnMemberId.js';

/** The distance and bearing from this phone to `position`. */
export function RelativePositionRow({ position }) {
  const units = useServiceState('settings', (state) => state.units);
  const ownPosition = useNewestPosition(useOwnMemberId());
  const now = useNow();
  const relativePosition = getRelativePosition({ position, ownPosition, now });

  if (!relativePosition) {
    return (
      <ListRow
        icon="compass-off-outline"
        iconColor="secondaryText"
        title="Distance unknown"
        subtitle="This phone has no position of its own"
      />
    );
  }

  return (
    <ListRow
      icon="compass-outline"
      iconColor={relativePosition.isApproximate ? 'warning' : 'action'}
      title={formatRelativePosition(relativePosition, units)}
      subtitle={
        isStale(ownPosition, now) &&
        `From where you were ${formatAge(now - ownPosition.recordedAt)} ago`
      }
    />
  );
}
