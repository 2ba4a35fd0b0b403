import * as v from 'valibot';

import { timeSchema, uuidSchema } from '../../functions/contract/schemas.js';
import { UserError } from './errors.js';

const envelopeSchema = v.object({ id: uuidSchema, receivedAt: v.optional(timeSchema) });

/** Parses received documents and skips the malformed ones. */
export function parseDocuments(schema, documents) {
  return documents
    .map((document) => v.safeParse(schema, document))
    .filter((result) => result.success)
    .map((result) => result.output);
}

/** Extends the schema of an immutable document with its `id` and the server's `receivedAt`. */
export function addEnvelope(schema) {
  return v.intersect([schema, envelopeSchema]);
}

/** Parses what a user typed, and throws the first problem as a UserError. */
export function parseUserInput(schema, input) {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new UserError(result.issues[0].message);
  return result.output;
}

/** The fields of a local record that belong to its document. */
export function getDocumentData(schema, record) {
  return v.parse(schema, record);
}
