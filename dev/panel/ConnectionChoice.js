import findKey from 'lodash/findKey.js';
import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow.js';

const STATES_BY_LABEL = {
  Online: { isReachable: true, latencyMs: 0 },
  Slow: { isReachable: true, latencyMs: 3000 },
  Offline: { isReachable: false, latencyMs: 0 },
};
const OPTIONS = Object.keys(STATES_BY_LABEL).map((label) => ({ value: label, label }));

export function ConnectionChoice({ backend }) {
  const state = useStore(backend.store);
  return (
    <ChoiceRow
      label="Connection"
      value={findKey(STATES_BY_LABEL, state)}
      options={OPTIONS}
      onChange={(label) => backend.store.setState(STATES_BY_LABEL[label])}
    />
  );
}
