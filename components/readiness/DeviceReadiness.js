import { usePlatform } from '../../global/platformContext.js';
import { useServiceState } from '../../global/servicesContext.js';
import { useIsForegroundOnly } from '../status/useIsForegroundOnly.js';
import { usePermissionActions } from '../status/usePermissionActions.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { checkBattery, checkLocation, checkNotifications } from './deviceChecks.js';
import { ReadinessRow } from './ReadinessRow.js';
import { TestAlertRow } from './TestAlertRow.js';

export function DeviceReadiness() {
  const { openBatterySettings } = usePlatform();
  const { location, notificationPermission, battery } = useServiceState('device', (state) => state);
  const isForegroundOnly = useIsForegroundOnly();
  const actions = usePermissionActions();

  return (
    <Section title="Device">
      <Card>
        <ReadinessRow {...checkLocation(location)} {...actions.location} />
        {isForegroundOnly && (
          <ReadinessRow
            status="warning"
            title="Background location is off"
            subtitle="Updates stop when the app is closed."
            {...actions.backgroundLocation}
          />
        )}
        <ReadinessRow {...checkNotifications(notificationPermission)} {...actions.notifications} />
        <ReadinessRow {...checkBattery(battery)} />
        {notificationPermission === 'granted' && <TestAlertRow />}
        {openBatterySettings && (
          <ListRow
            icon="battery-lock-open"
            title="Battery settings"
            subtitle="Set Trailkin to “Unrestricted”, or Android may stop it in your pocket."
            onPress={openBatterySettings}
          />
        )}
      </Card>
    </Section>
  );
}
