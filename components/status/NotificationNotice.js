import { useServiceState } from '../../global/servicesContext.js';
import { Notice } from '../ui/Notice.js';
import { usePermissionActions } from './usePermissionActions.js';

export function NotificationNotice() {
  const permission = useServiceState('device', (state) => state.notificationPermission);
  const actions = usePermissionActions();

  if (permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title="Alerts cannot sound"
      message="Notifications are off or muted, so you will miss an SOS while the app is closed."
      {...actions.notifications}
    />
  );
}
