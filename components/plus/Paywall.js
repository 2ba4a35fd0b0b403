import { useServiceState } from '../../global/servicesContext.js';
import { Button } from '../ui/Button.js';
import { Columns } from '../ui/Columns.js';
import { FormScreen } from '../ui/FormScreen.js';
import { Notice } from '../ui/Notice.js';
import { useIsShort } from '../ui/useIsShort.js';
import { useIsWide } from '../ui/useIsWide.js';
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
  const isShort = useIsShort();
  const isWide = useIsWide();

  const offer = (
    <>
      {canBuy && <PlanPicker paywall={paywall} />}
      <Notice
        icon="shield-check"
        message="SOS, safety alerts and the team radar are always free."
      />
    </>
  );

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
      {/* The buy button is always in view, so the plans must not be below the fold. */}
      {isShort && !isWide ? (
        <Columns first={offer} second={<PlusFeatures />} />
      ) : (
        <Columns first={<PlusFeatures />} second={offer} />
      )}
    </FormScreen>
  );
}
