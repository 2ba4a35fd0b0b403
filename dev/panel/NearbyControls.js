import { useStore } from 'zustand';

import { formatPercent } from '../../shared/domain/format.js';
import { ChoiceRow } from './ChoiceRow.js';
import { PanelSection } from './PanelSection.js';

const RANGE_OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 100, label: '100 m' },
  { value: 1000, label: '1 km' },
];
const LOSS_OPTIONS = [0, 0.3, 0.8].map((value) => ({ value, label: formatPercent(value) }));

export function NearbyControls({ nearbyMedium }) {
  const { rangeM, lossRate } = useStore(nearbyMedium.store);

  return (
    <PanelSection title="Nearby">
      <ChoiceRow
        label="Range"
        value={rangeM}
        options={RANGE_OPTIONS}
        onChange={nearbyMedium.setRangeM}
      />
      <ChoiceRow
        label="Message loss"
        value={lossRate}
        options={LOSS_OPTIONS}
        onChange={nearbyMedium.setLossRate}
      />
    </PanelSection>
  );
}
