import { createFunctions } from '../../functions/createFunctions.js';
import { verifyFakeReceipt } from '../standIns/fakeReceipt.js';

// purgeExpiredData is left out, because the emulator runs no schedules.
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
} = createFunctions({ verifyPurchase: verifyFakeReceipt });
