import { JOIN_CODE_LENGTH, normalizeJoinCode } from '../../functions/contract/joinCode.js';
import { extractJoinCode } from '../../shared/domain/invite.js';

/**
 * Returns the field's next value after its text changed from `currentCode` to `text`, or null when
 * a pasted text holds no code.
 */
export function applyCodeInput(currentCode, text) {
  const insertedText = text.startsWith(currentCode) ? text.slice(currentCode.length) : text;
  const pastedCode = extractJoinCode(insertedText);
  if (pastedCode) return pastedCode;

  const typedCode = normalizeJoinCode(text).replace(/[^A-Z0-9]/g, '');
  if (typedCode.length <= JOIN_CODE_LENGTH) return typedCode;
  return insertedText.length === 1 ? currentCode : null;
}
