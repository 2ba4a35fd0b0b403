import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { createSinglePhone } from '../../../tests/support/createSinglePhone.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { acceptFakeReceipts } from '../../../tests/support/unlockPlus.js';
import { RefusedError } from '../../domain/errors.js';

let ana, ben, clock, server, simulate;

function getStatus(phone) {
  return phone.services.entitlement.store.getState();
}

/** Like reopening the app after `durationMs`. */
async function runTickAfter(durationMs) {
  clock.setTime(clock.now() + durationMs);
  await ana.services.entitlement.runTick();
}

beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    server,
    simulate,
  } = await createGroup());
  acceptFakeReceipts(server);
  // The service logs the failures that these tests inject.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('purchase', () => {
  test.each(['annual', 'lifetime'])('buying %s unlocks the paid tier', async (kind) => {
    await ana.services.entitlement.purchaseProduct(`plus_${kind}`);

    expect(getStatus(ana)).toMatchObject({ isPaid: true, kind });
  });

  test('a cancelled purchase is not an error', async () => {
    ana.billing.setBehavior('cancelling');

    await ana.services.entitlement.purchaseProduct('plus_lifetime');

    expect(getStatus(ana)).toMatchObject({ isPaid: false, isAwaitingConnection: false });
  });

  test('a receipt that the server refuses unlocks nothing', async () => {
    server.setFunction('redeemPurchase', () => Promise.reject(new RefusedError('invalid_receipt')));

    const purchase = ana.services.entitlement.purchaseProduct('plus_lifetime');

    await expect(purchase).rejects.toThrow('The store could not confirm this purchase');
    expect(getStatus(ana).isPaid).toBe(false);
  });

  test('a purchase made as the connection drops stays locked until it is verified', async () => {
    await ana.setIsOnline(false);

    await ana.services.entitlement.purchaseProduct('plus_lifetime');

    expect(getStatus(ana)).toMatchObject({ isPaid: false, isAwaitingConnection: true });
  });

  test('an unverified purchase is still shown as pending after a restart', async () => {
    await ana.setIsOnline(false);
    await ana.services.entitlement.purchaseProduct('plus_lifetime');

    await ana.restart();

    expect(getStatus(ana).isAwaitingConnection).toBe(true);
  });

  test('an unverified purchase is redeemed once the connection returns', async () => {
    await ana.setIsOnline(false);
    await ana.services.entitlement.purchaseProduct('plus_lifetime');

    await ana.setIsOnline(true);
    await runTickAfter(MINUTE_MS);

    expect(getStatus(ana)).toMatchObject({ isPaid: true, isAwaitingConnection: false });
  });

  test('a purchase is redeemed after the process was killed during the payment', async () => {
    const { purchase } = ana.billing;
    ana.billing.purchase = (productId) => purchase(productId).then(() => new Promise(() => {}));
    ana.services.entitlement.purchaseProduct('plus_lifetime');
    await flushPromises();

    await ana.restart();
    await runTickAfter(MINUTE_MS);

    expect(getStatus(ana).isPaid).toBe(true);
  });
});

describe('restore', () => {
  test('unlocks a fresh install with the same store account', async () => {
    await ana.services.entitlement.purchaseProduct('plus_lifetime');
    const newPhone = await createSinglePhone({ group: { clock, server }, billing: ana.billing });

    await newPhone.services.entitlement.restorePurchase();

    expect(getStatus(newPhone).isPaid).toBe(true);
  });

  test('reports a store account without a purchase', async () => {
    await expect(ana.services.entitlement.restorePurchase()).rejects.toThrow(
      'no active Trailkin Plus purchase',
    );
  });

  test('reports a lapsed subscription', async () => {
    await ana.services.entitlement.purchaseProduct('plus_annual');
    ana.billing.lapsePurchase();

    await expect(ana.services.entitlement.restorePurchase()).rejects.toThrow(
      'no active Trailkin Plus purchase',
    );
  });
});

describe('with a subscription', () => {
  beforeEach(() => ana.services.entitlement.purchaseProduct('plus_annual'));

  test('an offline restart keeps the paid tier', async () => {
    await ana.setIsOnline(false);

    await ana.restart();

    expect(getStatus(ana).isPaid).toBe(true);
  });

  test('7 days offline lock the paid tier', async () => {
    await ana.setIsOnline(false);

    await runTickAfter(7 * DAY_MS);

    expect(getStatus(ana).isPaid).toBe(false);
  });

  test('each refresh restarts the 7 days', async () => {
    await runTickAfter(6 * HOUR_MS);

    expect(getStatus(ana).trustedUntil).toBe(clock.now() + 7 * DAY_MS);
  });

  test('a failing store does not lock what the server has verified', async () => {
    ana.billing.setBehavior('failing');

    await runTickAfter(8 * DAY_MS);

    expect(getStatus(ana).isPaid).toBe(true);
  });

  test('a lapse locks the paid tier at the next refresh', async () => {
    ana.billing.lapsePurchase();

    await runTickAfter(6 * HOUR_MS);

    expect(getStatus(ana)).toMatchObject({ isPaid: false, hasLapsed: true });
  });

  test('a renewal is redeemed at the expiry', async () => {
    await runTickAfter(365 * DAY_MS - HOUR_MS);
    ana.billing.renewSubscription();

    await runTickAfter(HOUR_MS);

    expect(getStatus(ana).isPaid).toBe(true);
  });

  test('a uid that the server evicted does not redeem the receipt again by itself', async () => {
    server.setEntitlement(await ana.backend.signIn(), null);

    await runTickAfter(6 * HOUR_MS);

    expect(getStatus(ana).isPaid).toBe(false);
  });

  test('eraseData empties the secure store', async () => {
    await ana.services.entitlement.eraseData();

    expect(await ana.secureStore.getItem('entitlement')).toBeNull();
  });

  test('an unreadable secure store does not stop the app from starting', async () => {
    await ana.secureStore.setItem('entitlement', '{');

    await ana.restart();

    expect(ana.services.app.store.getState().status).toBe('ready');
  });
});

describe('while Billing throws', () => {
  // A failed purchase makes every later refresh ask the store again.
  beforeEach(async () => {
    for (const phone of [ana, ben]) {
      phone.billing.setBehavior('failing');
      await Promise.allSettled([phone.services.entitlement.purchaseProduct('plus_annual')]);
    }
  });

  test('an SOS reaches a teammate', async () => {
    await ben.services.alertActions.raiseSos();
    await simulate(MINUTE_MS);

    expect(ana.getOpenAlerts()).toMatchObject([{ type: 'sos', memberId: ben.memberId }]);
  });

  test('an alert is raised', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    expect(ana.getOpenAlerts()).toMatchObject([
      { type: 'route_deviation', memberId: ben.memberId },
    ]);
  });

  test('the radar receives a teammate’s position', async () => {
    await simulate(MINUTE_MS, { walking: [ben] });

    expect(ana.getNewestPosition(ben).recordedAt).toBe(clock.now());
  });
});
