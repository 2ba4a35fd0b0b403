import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow.js';
import { PanelButton } from './PanelButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelSection } from './PanelSection.js';
import { PanelText } from './PanelText.js';

const BEHAVIOR_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'failing', label: 'Failing' },
  { value: 'cancelling', label: 'Buyer cancels' },
];

export function StoreControls({ billing, entitlement }) {
  const { behavior, purchase } = useStore(billing.store);

  // The app would otherwise notice the change only at its next refresh, hours later.
  async function changePurchase(applyChange) {
    applyChange();
    await entitlement.refreshEntitlement();
  }

  return (
    <PanelSection title="App store">
      <ChoiceRow
        label="Store behavior"
        value={behavior}
        options={BEHAVIOR_OPTIONS}
        onChange={billing.setBehavior}
      />
      <PanelText>Purchase on the store account: {purchase?.kind ?? 'none'}</PanelText>
      {purchase && (
        <PanelRow>
          <PanelButton
            label={purchase.kind === 'annual' ? 'Lapse subscription' : 'Refund purchase'}
            onPress={() => changePurchase(billing.lapsePurchase)}
          />
          {purchase.kind === 'annual' && (
            <PanelButton
              label="Renew subscription"
              onPress={() => changePurchase(billing.renewSubscription)}
            />
          )}
        </PanelRow>
      )}
    </PanelSection>
  );
}
