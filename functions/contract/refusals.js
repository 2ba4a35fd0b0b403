/** The `details.reason` of each error that a callable function throws on purpose. */
export const REFUSALS = {
  invalidRequest: 'invalid_request',
  codeNotFound: 'code_not_found',
  rateLimited: 'rate_limited',
  tripFull: 'trip_full',
  tripNotFound: 'trip_not_found',
  tripIdTaken: 'trip_id_taken',
  memberIdTaken: 'member_id_taken',
  memberRemoved: 'member_removed',
  notOrganizer: 'not_organizer',
  organizerCannotLeave: 'organizer_cannot_leave',
  notPaid: 'not_paid',
  invalidReceipt: 'invalid_receipt',
  tooManyShareLinks: 'too_many_share_links',
  shareWindowClosed: 'share_window_closed',
};
