import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { FieldError } from '../ui/FieldError.js';
import { PLANS } from './plans.js';

function getBuyLabel({ kind, priceText }) {
  return `${PLANS[kind].buyLabel} · ${priceText} ${PLANS[kind].period}`;
}

export function PurchaseButtons({ paywall }) {
  const { selectedProduct, isBuying, isRestoring } = paywall;

  return (
    <>
      <FieldError message={paywall.storeErrorMessage} />
      <ButtonRow>
        {selectedProduct && (
          <Button
            label={getBuyLabel(selectedProduct)}
            isLoading={isBuying}
            isDisabled={isRestoring}
            onPress={paywall.buySelectedProduct}
          />
        )}
        <Button
          label="Restore"
          variant="secondary"
          isLoading={isRestoring}
          isDisabled={isBuying}
          onPress={paywall.restorePurchase}
        />
      </ButtonRow>
    </>
  );
}
