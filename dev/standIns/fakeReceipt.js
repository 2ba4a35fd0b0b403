const RECEIPT_PATTERN = /^fake-store:([\w-]+):(annual|lifetime):(\d*)$/;

export function createFakeReceipt({ purchaseId, kind, expiresAt }) {
  return `fake-store:${purchaseId}:${kind}:${expiresAt ?? ''}`;
}

/** The `verifyPurchase` of the emulated functions. It accepts any receipt in the fake's format. */
export async function verifyFakeReceipt(receipt) {
  const match = RECEIPT_PATTERN.exec(receipt);
  if (!match) {
    return null;
  }
  const [, purchaseId, kind, expiresAt] = match;
  return { purchaseId, kind, expiresAt: expiresAt ? Number(expiresAt) : null };
}
