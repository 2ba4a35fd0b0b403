import { MINUTE_MS } from '../../functions/contract/time.js';

const OVERLAP_US = MINUTE_MS * 1000;

/**
 * Returns the cursor to resume reading from. `receivedAt` is the time of a request, not of its
 * commit, so a position can appear behind a cursor that has already passed.
 */
export function rewindCursor(cursor) {
  return cursor && { receivedAtUs: cursor.receivedAtUs - OVERLAP_US, documentId: null };
}
