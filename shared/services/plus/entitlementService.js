import isEqual from 'lodash/isEqual.js';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { entitlementSchema } from '../../../functions/contract/plusSchemas.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { isDue } from '../../domain/backoff.js';
import { UserError } from '../../domain/errors.js';
import { getEntitlementStatus } from '../../domain/plus/entitlement.js';
import { logError, runIsolated } from '../tasks.js';

const STORAGE_KEY = 'entitlement';
// `purchaseStage` is 'requested' from the store, then 'paid' until the server has the receipt.
const EMPTY_RECORD = { entitlement: null, purchaseStage: null };
const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
const BILLING_TIMEOUT_MS = 5 * SECOND_MS;

/** Buys through `billing`, lets the server verify the receipt, and caches the server's answer. */
export function createEntitlementService({ billing, backend, connection, secureStore, clock }) {
  const runExclusive = pLimit(1);
  let record = EMPTY_RECORD;
  let refreshSchedule = { lastAt: 0, intervalMs: 0 };
  const store = createStore(getStatus);

  function getStatus() {
    return {
      ...getEntitlementStatus(record.entitlement, clock.now()),
      isAwaitingConnection: record.purchaseStage === 'paid',
    };
  }

  function scheduleRefresh(intervalMs) {
    refreshSchedule = { lastAt: clock.now(), intervalMs };
  }

  function publishStatus() {
    const status = getStatus();
    if (!isEqual(status, store.getState())) {
      store.setState(status);
    }
  }

  async function loadRecord() {
    record = JSON.parse(await secureStore.getItem(STORAGE_KEY)) ?? EMPTY_RECORD;
    publishStatus();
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
    await saveRecord({ entitlement, purchaseStage: null });
    // A subscription renews at its expiry, so the next refresh is no later than that.
    const { isPaid, trustedUntil } = store.getState();
    scheduleRefresh(Math.min(REFRESH_INTERVAL_MS, isPaid ? trustedUntil - now : Infinity));
  }

  /** Resolves to the caller's entitlement, or to null if the server refuses the receipt. */
  async function redeemReceipt(receipt) {
    try {
      return (await connection.callFunction('redeemPurchase', { receipt })).entitlement;
    } catch (error) {
      if (error.reason === REFUSALS.invalidReceipt) {
        return null;
      }
      throw error;
    }
  }

  async function refreshEntitlement() {
    scheduleRefresh(RETRY_INTERVAL_MS);
    const document = await connection.request(() => backend.fetchEntitlement());
    if (record.purchaseStage === null) {
      await saveVerifiedEntitlement(document);
      // Redeeming without being asked would let a sixth phone evict the other five in turn.
      if (!document) {
        return;
      }
    }
    // The current receipt tells the server of a renewal or a refund.
    scheduleRefresh(RETRY_INTERVAL_MS);
    const purchase = await pTimeout(billing.getEntitlement(), { milliseconds: BILLING_TIMEOUT_MS });
    const redeemedDocument = purchase && (await redeemReceipt(purchase.receipt));
    await saveVerifiedEntitlement(redeemedDocument ?? document);
  }

  function shouldRefresh() {
    const hasPurchase = record.entitlement !== null || record.purchaseStage !== null;
    const isIdle = runExclusive.activeCount === 0;
    return (
      hasPurchase &&
      isIdle &&
      connection.isOnline() &&
      isDue({ ...refreshSchedule, now: clock.now() })
    );
  }

  async function acquireEntitlement(requestReceipt) {
    // Saved before the store is asked, so a purchase survives the process being killed.
    await saveRecord({ purchaseStage: 'requested' });
    scheduleRefresh(0);
    const purchase = await requestReceipt();
    if (!purchase) {
      return;
    }
    let document;
    try {
      document = await redeemReceipt(purchase.receipt);
    } catch (error) {
      // The customer has paid, so this is not their error. runTick redeems the receipt later.
      logError(error);
      await saveRecord({ purchaseStage: 'paid' });
      return;
    }
    if (!document) {
      throw new UserError('The store could not confirm this purchase. Try Restore later.');
    }
    await saveVerifiedEntitlement(document);
  }

  return {
    store,
    getProducts: () => billing.getProducts(),
    refreshEntitlement: () => runExclusive(refreshEntitlement),

    // An unreadable secure store must not stop the app, and with it SOS, from starting.
    load: () => runIsolated([loadRecord]),

    async purchaseProduct(productId) {
      await runExclusive(acquireEntitlement, () => billing.purchase(productId));
    },

    async restorePurchase() {
      await runExclusive(acquireEntitlement, () => billing.restore());
      const { isPaid, isAwaitingConnection } = store.getState();
      if (!isPaid && !isAwaitingConnection) {
        throw new UserError('This store account has no active Trailkin Plus purchase.');
      }
    },

    async runTick() {
      publishStatus();
      if (shouldRefresh()) {
        // After a failure the entitlement stays as last verified.
        await runExclusive(refreshEntitlement).catch(logError);
      }
    },

    eraseData: () =>
      runExclusive(async () => {
        record = EMPTY_RECORD;
        publishStatus();
        await secureStore.deleteItem(STORAGE_KEY);
      }),
  };
}
