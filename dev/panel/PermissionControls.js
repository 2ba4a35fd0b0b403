import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow.js';
import { PanelSection } from './PanelSection.js';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
];
const SWITCH_OPTIONS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];
const LOCATION_SETTINGS = [
  { key: 'permission', label: 'Location', options: PERMISSION_OPTIONS },
  { key: 'backgroundPermission', label: 'Background location', options: PERMISSION_OPTIONS },
  { key: 'isPrecise', label: 'Precise location', options: SWITCH_OPTIONS },
  { key: 'areServicesEnabled', label: 'Location services', options: SWITCH_OPTIONS },
];

export function PermissionControls({ session }) {
  const { location, notifications, services } = session;
  const locationStatus = useStore(location.store, (state) => state.status);
  const notificationPermission = useStore(notifications.store, (state) => state.permission);

  async function setLocationStatus(changes) {
    location.setStatus(changes);
    await services.device.refreshStatus();
  }

  async function setNotificationPermission(permission) {
    notifications.setPermission(permission);
    await services.device.refreshStatus();
  }

  return (
    <PanelSection title="Permissions">
      {LOCATION_SETTINGS.map(({ key, label, options }) => (
        <ChoiceRow
          key={key}
          label={label}
          value={locationStatus[key]}
          options={options}
          onChange={(value) => setLocationStatus({ [key]: value })}
        />
      ))}
      {!session.hasRealNotifications && (
        <ChoiceRow
          label="Notifications"
          value={notificationPermission}
          options={PERMISSION_OPTIONS}
          onChange={setNotificationPermission}
        />
      )}
    </PanelSection>
  );
}
