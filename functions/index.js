import { createFunctions } from './createFunctions.js';

/** No app store is connected, so no receipt is valid. docs/plus.md specifies a store verifier. */
async function refuseEveryReceipt() {
  return null;
}

export const {
  createTrip,
  joinTrip,
  leaveTrip,
  removeMember,
  redeemPurchase,
  createShareLink,
  revokeShareLink,
  shareView,
  deleteMyData,
  purgeExpiredData,
} = createFunctions({ verifyPurchase: refuseEveryReceipt });
