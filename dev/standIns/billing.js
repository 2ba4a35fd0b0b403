import { createStore } from 'zustand/vanilla';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { UserError } from '../../shared/domain/errors.js';
import { createFakeReceipt } from './fakeReceipt.js';

const SLOW_RESPONSE_MS = 4 * SECOND_MS;
const SUBSCRIPTION_PERIOD_MS = 365 * DAY_MS;
const PRODUCTS = [
  { id: 'plus_annual', kind: 'annual', priceText: '€19.99' },
  { id: 'plus_lifetime', kind: 'lifetime', priceText: '€49.99' },
];

/**
 * An app store. `store` is the customer's store account, so it outlives an install of the app.
 * `behavior` is 'normal', 'slow', 'failing' or 'cancelling' (the customer closes the payment sheet).
 */
export function createFakeBilling({ clock = Date } = {}) {
  const store = createStore(() => ({ behavior: 'normal', purchase: null }));

  async function simulateRequest() {
    const { behavior } = store.getState();
    if (behavior === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (behavior === 'failing') {
      throw new UserError('The store is not responding. Please try again later.');
    }
  }

  function getOwnedReceipt() {
    const { purchase } = store.getState();
    return purchase && { receipt: createFakeReceipt(purchase) };
  }

  async function getEntitlement() {
    await simulateRequest();
    return getOwnedReceipt();
  }

  function setExpiry(expiresAt) {
    store.setState(({ purchase }) => ({ purchase: purchase && { ...purchase, expiresAt } }));
  }

  return {
    store,
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },

    async purchase(productId) {
      await simulateRequest();
      if (store.getState().behavior === 'cancelling') {
        return null;
      }
      const { kind } = PRODUCTS.find(({ id }) => id === productId);
      const purchaseId = Math.random().toString(36).slice(2);
      const expiresAt = kind === 'annual' ? clock.now() + SUBSCRIPTION_PERIOD_MS : null;
      store.setState({ purchase: { purchaseId, kind, expiresAt } });
      return getOwnedReceipt();
    },

    setBehavior: (behavior) => store.setState({ behavior }),
    /** Ends a subscription, or refunds a lifetime purchase. */
    lapsePurchase: () => setExpiry(clock.now() - MINUTE_MS),
    renewSubscription: () => setExpiry(clock.now() + SUBSCRIPTION_PERIOD_MS),
  };
}
