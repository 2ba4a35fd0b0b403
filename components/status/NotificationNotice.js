import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';

export function NotificationNotice() {
  const { device } = useServices();
  const { openSettings } = usePlatform();
  const permission = useServiceState('device', (state) => state.notificationPermission);

  if (permission === 'granted') return null;

  const canRequest = permission === 'undetermined';

  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title="Alerts cannot sound"
      message="Notifications are off, so you will miss an SOS while the app is closed."
      actionLabel={canRequest ? 'Allow notifications' : 'Open settings'}
      onAction={canRequest ? device.requestNotificationPermission : openSettings}
    />
  );
}
