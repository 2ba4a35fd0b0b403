import { verifyFakeReceipt } from '../../dev/standIns/fakeReceipt.js';

/** Gives the memory server a redeemPurchase that accepts the fake store's receipts. */
export function acceptFakeReceipts(server) {
  server.setFunction('redeemPurchase', async (uid, { receipt }) => {
    const { kind, expiresAt } = await verifyFakeReceipt(receipt);
    server.setEntitlement(uid, { kind, expiresAt });
    return { entitlement: { kind, expiresAt } };
  });
}

export async function unlockPlus({ server, services, productId = 'plus_lifetime' }) {
  acceptFakeReceipts(server);
  await services.entitlement.purchaseProduct(productId);
}
