import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

/** Says why this phone's position is not shared, is imprecise, or stops in the background. */
export function LocationNotices() {
  const { device } = useServices();
  const { openSettings } = usePlatform();
  const location = useServiceState('device', (state) => state.location);
  const trackingMode = useServiceState('tracking', (state) => state.mode);

  const settingsAction = { actionLabel: 'Open settings', onAction: openSettings };

  // The system settings list a permission only after the app has requested it once.
  function getPermissionAction(permission, requestPermission) {
    return permission === 'undetermined'
      ? { actionLabel: 'Allow location', onAction: requestPermission }
      : settingsAction;
  }

  if (location.permission !== 'granted' || !location.areServicesEnabled) {
    return (
      <Notice
        tone="danger"
        icon="map-marker-off"
        title={
          location.areServicesEnabled ? 'Location is not allowed' : 'Location services are off'
        }
        message={
          trackingMode === 'off'
            ? 'Your position will not be shared with your team.'
            : 'Your position is not shared. Keep the app open, or alerts and SOS stop too.'
        }
        {...getPermissionAction(location.permission, device.requestLocationPermission)}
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
          {...settingsAction}
        />
      )}
      {(location.backgroundPermission !== 'granted' || trackingMode === 'foreground') && (
        <Notice
          tone="warning"
          icon="cellphone-lock"
          title="Keep the app open"
          message="Updates stop when the app is closed or the phone is locked. Allow location at all times."
          {...getPermissionAction(
            location.backgroundPermission,
            device.requestBackgroundPermission,
          )}
        />
      )}
    </>
  );
}
