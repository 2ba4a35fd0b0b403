// The documents of the paid tier. Only the server writes them, and only their owner reads them.
import * as v from 'valibot';

import { timeSchema, uuidSchema } from './schemas.js';

/** entitlements/{uid}. `expiresAt` is null for a lifetime purchase that has not been refunded. */
export const entitlementSchema = v.object({
  kind: v.picklist(['annual', 'lifetime']),
  expiresAt: v.nullable(timeSchema),
});

/** shareLinks/{id}, which also holds `ownerUid`. */
export const shareLinkSchema = v.object({
  id: uuidSchema,
  tripId: uuidSchema,
  token: v.string(),
  createdAt: timeSchema,
  expiresAt: v.nullable(timeSchema),
  revokedAt: v.nullable(timeSchema),
});
