import { useState } from 'react';

import { useServices } from '../../global/servicesContext.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';
import { useInitialLoad } from './useInitialLoad.js';

export function usePaywall() {
  const { entitlement } = useServices();
  const [products, setProducts] = useState([]);
  const [selectedProductId, selectProduct] = useState(null);
  const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products[0];

  const load = useInitialLoad(async () => setProducts(await entitlement.getProducts()));
  const purchase = useAsyncAction(() => entitlement.purchaseProduct(selectedProduct.id));
  const restore = useAsyncAction(entitlement.restorePurchase);
  const storeError = purchase.error ?? restore.error;

  function buySelectedProduct() {
    restore.clearError();
    purchase.run();
  }

  function restorePurchase() {
    purchase.clearError();
    restore.run();
  }

  return {
    products,
    selectedProduct,
    selectProduct,
    loadErrorMessage: load.errorMessage,
    reloadProducts: load.reload,
    buySelectedProduct,
    isBuying: purchase.isPending,
    restorePurchase,
    isRestoring: restore.isPending,
    storeErrorMessage: getUserMessage(storeError),
  };
}
