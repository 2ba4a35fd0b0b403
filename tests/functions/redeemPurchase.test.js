import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { createFakeReceipt } from '../../dev/standIns/fakeReceipt.js';
import { createCaller, getRefusal, readDocument } from './support/callers.js';

function readEntitlement(caller) {
  return readDocument(`entitlements/${caller.uid}`);
}

async function redeemWithNewCallers(purchaseId, callerCount) {
  const callers = Array.from({ length: callerCount }, () => createCaller());
  for (const caller of callers) await caller.redeemPurchase({ purchaseId });
  return callers;
}

test.each([
  { kind: 'lifetime', expiresAt: null },
  { kind: 'annual', expiresAt: 9000 },
])('writes the entitlement of a verified $kind purchase', async (purchase) => {
  const caller = createCaller();

  await caller.redeemPurchase(purchase);

  expect(await readEntitlement(caller)).toEqual(purchase);
});

test('refuses a receipt that the verifier rejects', async () => {
  expect(await getRefusal(createCaller().redeemPurchase({ kind: 'unknown' }))).toBe(
    'invalid_receipt',
  );
});

test('the deployed functions refuse the fake store’s receipt', () => {
  const receipt = createFakeReceipt({ purchaseId: randomUUID(), kind: 'lifetime' });

  const output = execFileSync(process.execPath, [
    require.resolve('./support/redeemWithDeployedFunctions.js'),
    receipt,
  ]);

  expect(JSON.parse(output)).toEqual({ reason: 'invalid_receipt' });
});

test('a renewal extends the entitlement', async () => {
  const caller = createCaller();
  const purchaseId = randomUUID();
  await caller.redeemPurchase({ purchaseId, kind: 'annual', expiresAt: 1000 });

  await caller.redeemPurchase({ purchaseId, kind: 'annual', expiresAt: 2000 });

  expect(await readEntitlement(caller)).toEqual({ kind: 'annual', expiresAt: 2000 });
});

test('a refund ends a lifetime entitlement', async () => {
  const caller = createCaller();
  const purchaseId = randomUUID();
  await caller.redeemPurchase({ purchaseId, kind: 'lifetime', expiresAt: null });

  await caller.redeemPurchase({ purchaseId, kind: 'lifetime', expiresAt: 2000 });

  expect(await readEntitlement(caller)).toEqual({ kind: 'lifetime', expiresAt: 2000 });
});

test('a lapsed subscription does not replace a lifetime purchase', async () => {
  const caller = createCaller();
  await caller.redeemPurchase({ kind: 'lifetime' });

  const { entitlement } = await caller.redeemPurchase({ kind: 'annual', expiresAt: 1000 });

  expect(entitlement).toEqual({ kind: 'lifetime', expiresAt: null });
});

test('a purchase entitles its 5 newest uids', async () => {
  const callers = await redeemWithNewCallers(randomUUID(), 6);

  const entitlements = await Promise.all(callers.map(readEntitlement));

  expect(entitlements.map(Boolean)).toEqual([false, true, true, true, true, true]);
});

test('a retry evicts no other uid', async () => {
  const purchaseId = randomUUID();
  const callers = await redeemWithNewCallers(purchaseId, 5);

  await callers[4].redeemPurchase({ purchaseId });

  expect(await readEntitlement(callers[0])).toEqual({ kind: 'lifetime', expiresAt: null });
});

test('an evicted uid keeps the entitlement of its other purchase', async () => {
  const purchaseId = randomUUID();
  const caller = createCaller();
  await caller.redeemPurchase({ purchaseId, kind: 'lifetime' });
  await caller.redeemPurchase({ kind: 'annual', expiresAt: 9000 });

  await redeemWithNewCallers(purchaseId, 5);

  expect(await readEntitlement(caller)).toEqual({ kind: 'annual', expiresAt: 9000 });
});
