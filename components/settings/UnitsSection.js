import { useServices, useServiceState } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { FieldError } from '../ui/FieldError.js';
import { Section } from '../ui/Section.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

const OPTIONS = [
  { value: 'metric', label: 'Metric (km)' },
  { value: 'imperial', label: 'Imperial (mi)' },
];

export function UnitsSection() {
  const { settings } = useServices();
  const units = useServiceState('settings', (state) => state.units);
  const update = useAsyncAction((nextUnits) => settings.update({ units: nextUnits }));

  return (
    <Section title="Units">
      <SegmentedControl label="Units" options={OPTIONS} value={units} onChange={update.run} />
      <FieldError message={getUserMessage(update.error)} />
    </Section>
  );
}
