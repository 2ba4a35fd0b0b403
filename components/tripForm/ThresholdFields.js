import { useServiceState } from '../../global/servicesContext.js';
import { UNIT_SYSTEMS } from '../../shared/domain/format.js';
import { Section } from '../ui/Section.js';
import { TextField } from '../ui/TextField.js';
import { getThresholdRanges } from './tripFormValues.js';

/** `form` is the result of `useTripForm`. */
export function ThresholdFields({ form }) {
  const units = useServiceState('settings', (state) => state.units);
  const ranges = getThresholdRanges(units);
  const fields = [
    { name: 'noMovementMin', label: 'No movement', suffix: 'min' },
    { name: 'deviationM', label: 'Off route', suffix: UNIT_SYSTEMS[units].short.symbol },
    { name: 'lostContactMin', label: 'Lost contact', suffix: 'min' },
  ];

  return (
    <Section title="Alert the team after">
      {fields.map(({ name, label, suffix }) => (
        <TextField
          key={name}
          {...form.getFieldProps(name)}
          isInline
          label={label}
          hint={`${ranges[name].min} to ${ranges[name].max} ${suffix}`}
          suffix={suffix}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      ))}
    </Section>
  );
}
