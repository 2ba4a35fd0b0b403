import { UserError } from '../domain/errors.js';

async function rejectAsUnavailable() {
  throw new UserError('The store is unavailable in this version of Trailkin.');
}

/** The Billing adapter of a build with no app store. docs/plus.md specifies the interface. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
};
