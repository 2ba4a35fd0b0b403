import { MAX_MEMBER_COUNT } from '../../../functions/contract/limits.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { UnavailableError, UserError } from '../../domain/errors.js';

export const REFUSAL_MESSAGES = {
  [REFUSALS.codeNotFound]: 'Code not found',
  [REFUSALS.rateLimited]: 'Too many tries. Wait a few minutes, then try again.',
  [REFUSALS.tripFull]: `This trip is full. A trip can have ${MAX_MEMBER_COUNT} members.`,
  [REFUSALS.memberRemoved]: 'The organizer removed you from this trip.',
  [REFUSALS.notOrganizer]: 'Only the organizer can do that.',
};

/** Turns a failed request into a UserError where its cause has a message. */
export function explainRequestError(error, { offlineMessage }) {
  const message =
    error instanceof UnavailableError ? offlineMessage : REFUSAL_MESSAGES[error.reason];
  return message ? new UserError(message, { cause: error }) : error;
}
