import { useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';
import { useIsForegroundOnly } from './useIsForegroundOnly.js';
import { useIsTrackingBlocked } from './useIsTrackingBlocked.js';
import { usePermissionActions } from './usePermissionActions.js';

function getBlockedTitle({ areServicesEnabled, permission }, isBlocked) {
  if (!areServicesEnabled) return 'Location services are off';
  if (permission !== 'granted') return 'Location is not allowed';
  return isBlocked ? 'Location could not be started' : null;
}

/** During a trip, says why the position is not shared, is imprecise, or stops in the background. */
export function LocationNotices() {
  const location = useServiceState('device', (state) => state.location);
  const isBlocked = useIsTrackingBlocked();
  const isForegroundOnly = useIsForegroundOnly();
  const actions = usePermissionActions();
  const blockedTitle = getBlockedTitle(location, isBlocked);

  if (blockedTitle) {
    return (
      <Notice
        tone="danger"
        icon="map-marker-off"
        title={blockedTitle}
        message="Your position is not shared. Keep the app open, or alerts and SOS stop too."
        {...actions.location}
      />
    );
  }

  return (
    <>
      {!location.isPrecise && (
        <Notice
          tone="warning"
          icon="map-marker-radius"
          title="Your location is approximate"
          message="Off-route alerts cannot work for you until you turn on precise location."
          {...actions.location}
        />
      )}
      {isForegroundOnly && (
        <Notice
          tone="warning"
          icon="cellphone-lock"
          title="Keep the app open"
          message="Updates stop when the app is closed or the phone is locked. Allow location at all times."
          {...actions.backgroundLocation}
        />
      )}
    </>
  );
}
