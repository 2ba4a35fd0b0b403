import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow.js';
import { CONNECTION_PRESETS, findPresetLabel } from './connectionPresets.js';

const OPTIONS = Object.keys(CONNECTION_PRESETS).map((label) => ({ value: label, label }));

export function ConnectionChoice({ backend }) {
  const presetLabel = useStore(backend.store, findPresetLabel);
  return (
    <ChoiceRow
      label="Connection"
      value={presetLabel}
      options={OPTIONS}
      onChange={(label) => backend.store.setState(CONNECTION_PRESETS[label])}
    />
  );
}
