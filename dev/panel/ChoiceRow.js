import { PanelButton } from './PanelButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelText } from './PanelText.js';

export function ChoiceRow({ label, value, options, onChange }) {
  return (
    <>
      <PanelText>{label}</PanelText>
      <PanelRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <PanelButton
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </PanelRow>
    </>
  );
}
