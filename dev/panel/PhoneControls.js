import { ChoiceRow } from './ChoiceRow.js';
import { NearbyControls } from './NearbyControls.js';
import { PanelSection } from './PanelSection.js';
import { PermissionControls } from './PermissionControls.js';
import { SensorControls } from './SensorControls.js';

const SOURCE_OPTIONS = [
  { value: true, label: 'This phone' },
  { value: false, label: 'Stand-ins' },
];

export function PhoneControls({ session }) {
  return (
    <>
      {session.setHasRealSensors && (
        <PanelSection title="Sensors">
          <ChoiceRow
            label="Location, battery, health and watch link (reloads the app)"
            value={session.hasRealSensors}
            options={SOURCE_OPTIONS}
            onChange={session.setHasRealSensors}
          />
        </PanelSection>
      )}
      {!session.hasRealSensors && (
        <>
          <PermissionControls session={session} />
          <SensorControls battery={session.battery} health={session.health} />
        </>
      )}
      <NearbyControls nearbyMedium={session.nearbyMedium} />
    </>
  );
}
