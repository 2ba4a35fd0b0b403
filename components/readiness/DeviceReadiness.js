import { usePlatform } from '../../global/platformContext.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { getDeviceChecks } from './deviceChecks.js';
import { ReadinessRow } from './ReadinessRow.js';
import { TestAlertRow } from './TestAlertRow.js';

export function DeviceReadiness() {
  const { device } = useServices();
  const { openSettings, openBatterySettings } = usePlatform();
  const deviceState = useServiceState('device', (state) => state);

  const actionsByFix = {
    openSettings: { label: 'Open settings', onPress: openSettings },
    requestLocation: { label: 'Allow', onPress: device.requestLocationPermission },
    requestBackground: { label: 'Allow', onPress: device.requestBackgroundPermission },
    requestNotifications: { label: 'Allow', onPress: device.requestNotificationPermission },
  };

  return (
    <Section title="Device">
      <Card>
        {getDeviceChecks(deviceState).map(({ fix, ...check }) => (
          <ReadinessRow key={check.title} {...check} action={actionsByFix[fix]} />
        ))}
        {deviceState.notificationPermission === 'granted' && <TestAlertRow />}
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
