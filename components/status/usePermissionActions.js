import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';

/** Returns, for each permission, the `{ actionLabel, onAction }` that lets the user turn it on. */
export function usePermissionActions() {
  const { device } = useServices();
  const { openSettings, openLocationSettings } = usePlatform();
  const location = useServiceState('device', (state) => state.location);
  const notificationPermission = useServiceState('device', (state) => state.notificationPermission);

  // The system settings list a permission only after the app has requested it once.
  function getAction(permission, requestPermission) {
    return permission === 'undetermined'
      ? { actionLabel: 'Allow', onAction: requestPermission }
      : { actionLabel: 'Open settings', onAction: openSettings };
  }

  return {
    location: location.areServicesEnabled
      ? getAction(location.permission, device.requestLocationPermission)
      : { actionLabel: 'Open settings', onAction: openLocationSettings },
    backgroundLocation: getAction(
      location.backgroundPermission,
      device.requestBackgroundPermission,
    ),
    notifications: getAction(notificationPermission, device.requestNotificationPermission),
  };
}
