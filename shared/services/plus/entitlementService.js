import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { entitlementSchema } from '../../../functions/contract/plusSchemas.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { HOUR_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { UnavailableError, UserError } from '../../domain/errors.js';
import { getEntitlementStatus } from '../../domain/plus/entitlement.js';

const STORAGE_KEY = 'entitlement';
const EMPTY_RECORD = { entitlement: null, hasUnredeemedPurchase: false };
const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const BILLING_TIMEOUT_MS = 5 * SECOND_MS;

/** Buys through `billing`, lets the server verify the receipt, and caches the server's answer. */
export function createEntitlementService({ billing, backend, connection, secureStore, clock }) {
  const store = createStore(() => ({
    ...getEntitlementStatus(null, clock.now()),
    isAwaitingConnection: false,
  }));
  const runExclusively = pLimit(1);
  let record = EMPTY_RECORD;
  let nextRefreshAt = 0;

  function publishStatus() {
    store.setState(getEntitlementStatus(record.entitlement, clock.now()));
  }

  async function saveRecord(changes) {
    record = { ...record, ...changes };
    publishStatus();
    await secureStore.setItem(STORAGE_KEY, JSON.stringify(record));
  }

  async function saveVerifiedEntitlement(document) {
    const now = clock.now();
    const entitlement = document && {
      ...v.parse(entitlementSchema, document),
      lastVerifiedAt: now,
    };
    store.setState({ isAwaitingConnection: false });
    await saveRecord({ entitlement, hasUnredeemedPurchase: false });
    // A subscription renews at its expiry, so the next refresh is no later than that.
    const { isPaid, trustedUntil } = store.getState();
    nextRefreshAt = Math.min(now + REFRESH_INTERVAL_MS, isPaid ? trustedUntil : Infinity);
  }

  /** Resolves to the caller's entitlement, or to null if the server refuses the receipt. */
  async function redeemReceipt(receipt) {
    try {
      return (await connection.callFunction('redeemPurchase', { receipt })).entitlement;
    } catch (error) {
      if (error.reason === REFUSALS.invalidReceipt) {
        return null;
      }
      store.setState({ isAwaitingConnection: record.hasUnredeemedPurchase });
      throw error;
    }
  }

  async function refreshEntitlement() {
    nextRefreshAt = clock.now() + RETRY_INTERVAL_MS;
    const document = await connection.request(() => backend.fetchEntitlement());
    if (!record.hasUnredeemedPurchase) {
      await saveVerifiedEntitlement(document);
      // Redeeming without being asked would let a sixth phone evict the other five in turn.
      if (!document) {
        return;
      }
    }
    // The current receipt tells the server of a renewal or a refund.
    nextRefreshAt = clock.now() + RETRY_INTERVAL_MS;
    const owned = await pTimeout(billing.getEntitlement(), { milliseconds: BILLING_TIMEOUT_MS });
    const redeemed = owned && (await redeemReceipt(owned.receipt));
    await saveVerifiedEntitlement(redeemed ?? document);
  }

  /** Resolves to whether `requestReceipt` gave a receipt. */
  async function acquireEntitlement(requestReceipt) {
    // Saved before the store is asked, so a purchase survives the process being killed.
    await saveRecord({ hasUnredeemedPurchase: true });
    nextRefreshAt = 0;
    const owned = await requestReceipt();
    if (!owned) {
      return false;
    }
    try {
      const entitlement = await redeemReceipt(owned.receipt);
      if (!entitlement) {
        throw new UserError('The store could not confirm this purchase. Try Restore later.');
      }
      await saveVerifiedEntitlement(entitlement);
    } catch (error) {
      // runTick redeems the purchase once the server is reachable.
      if (!(error instanceof UnavailableError)) {
        throw error;
      }
    }
    return true;
  }

  return {
    store,
    getProducts: () => billing.getProducts(),
    refreshEntitlement: () => runExclusively(refreshEntitlement),

    async start() {
      record = JSON.parse(await secureStore.getItem(STORAGE_KEY)) ?? EMPTY_RECORD;
      publishStatus();
    },

    async purchaseProduct(productId) {
      await runExclusively(acquireEntitlement, () => billing.purchase(productId));
    },

    async restorePurchase() {
      const hasReceipt = await runExclusively(acquireEntitlement, () => billing.restore());
      const { isPaid, isAwaitingConnection } = store.getState();
      if (!hasReceipt || !(isPaid || isAwaitingConnection)) {
        throw new UserError('This store account has no active Trailkin Plus purchase.');
      }
    },

    async runTick() {
      publishStatus();
      const hasPurchase = record.entitlement !== null || record.hasUnredeemedPurchase;
      if (hasPurchase && clock.now() >= nextRefreshAt && runExclusively.activeCount === 0) {
        // After a failure the entitlement stays as last verified, and nextRefreshAt is the retry.
        await runExclusively(refreshEntitlement).catch(() => {});
      }
    },

    eraseData: () =>
      runExclusively(async () => {
        record = EMPTY_RECORD;
        store.setState(store.getInitialState());
        await secureStore.deleteItem(STORAGE_KEY);
      }),
  };
}
