import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow.js';

const MODE_OPTIONS = [
  { value: 'walking', label: 'On route' },
  { value: 'offRoute', label: 'Off route' },
  { value: 'stopped', label: 'Stopped' },
  { value: 'noFixes', label: 'No GPS' },
];

export function MovementChoice({ walker }) {
  const mode = useStore(walker.store, (state) => state.mode);
  return (
    <ChoiceRow label="Movement" value={mode} options={MODE_OPTIONS} onChange={walker.setMode} />
  );
}
