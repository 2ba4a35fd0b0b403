import { useStore } from 'zustand';

import { formatPercent } from '../../shared/domain/format.js';
import { ChoiceRow } from './ChoiceRow.js';
import { PanelSection } from './PanelSection.js';

const LEVEL_OPTIONS = [0.9, 0.45, 0.12].map((value) => ({ value, label: formatPercent(value) }));
const CHARGER_OPTIONS = [
  { value: false, label: 'Unplugged' },
  { value: true, label: 'Charging' },
];
const HEALTH_PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'unavailable', label: 'Unavailable' },
];
const HEALTH_BEHAVIOR_OPTIONS = [
  { value: 'normal', label: 'Succeed' },
  { value: 'failing', label: 'Fail' },
  { value: 'hanging', label: 'Hang' },
];

export function SensorControls({ battery, health }) {
  const batteryStatus = useStore(battery.store);
  const { permission, behavior } = useStore(health.store);

  return (
    <>
      <PanelSection title="Battery">
        <ChoiceRow
          label="Level"
          value={batteryStatus.level}
          options={LEVEL_OPTIONS}
          onChange={(level) => battery.setStatus({ level })}
        />
        <ChoiceRow
          label="Charger"
          value={batteryStatus.isCharging}
          options={CHARGER_OPTIONS}
          onChange={(isCharging) => battery.setStatus({ isCharging })}
        />
      </PanelSection>
      <PanelSection title="Health">
        <ChoiceRow
          label="Permission"
          value={permission}
          options={HEALTH_PERMISSION_OPTIONS}
          onChange={health.setPermission}
        />
        <ChoiceRow
          label="Reads"
          value={behavior}
          options={HEALTH_BEHAVIOR_OPTIONS}
          onChange={health.setBehavior}
        />
      </PanelSection>
    </>
  );
}
