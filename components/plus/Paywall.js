import { useServiceState } from '../../global/servicesContext.js';
import { Button } from '../ui/Button.js';
import { Columns } from '../ui/Columns.js';
import { FormScreen } from '../ui/FormScreen.js';
import { Notice } from '../ui/Notice.js';
import { EntitlementNotice } from './EntitlementNotice.js';
import { PlanPicker } from './PlanPicker.js';
import { PlusFeatures } from './PlusFeatures.js';
import { PurchaseButtons } from './PurchaseButtons.js';
import { usePaywall } from './usePaywall.js';

/** Someone whose purchase only awaits a connection must not be invited to pay again. */
function selectCanBuy({ kind, hasLapsed, isAwaitingConnection }) {
  return (kind === 'none' || hasLapsed) && !isAwaitingConnection;
}

export function Paywall({ onClose }) {
  const canBuy = useServiceState('entitlement', selectCanBuy);
  const paywall = usePaywall();

  return (
    <FormScreen
      title="Trailkin Plus"
      onClose={onClose}
      isFullWidth
      footer={
        canBuy ? <PurchaseButtons paywall={paywall} /> : <Button label="Done" onPress={onClose} />
      }
    >
      <EntitlementNotice />
      <Columns
        first={<PlusFeatures />}
        second={
          <>
            {canBuy && <PlanPicker paywall={paywall} />}
            <Notice
              icon="shield-check"
              message="SOS, safety alerts and the team radar are always free."
            />
          </>
        }
      />
    </FormScreen>
  );
}
