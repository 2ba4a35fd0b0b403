// The watch sends requests and the phone answers each with one response. The two clocks can
// differ, so a message carries ages, and `requestedAt` is the watch's own time echoed back.
import * as v from 'valibot';

import { timeSchema, uuidSchema } from '../../functions/contract/schemas.js';

const teammateSchema = v.object({
  label: v.string(),
  distanceText: v.string(),
  bearingText: v.nullable(v.string()),
  /** The age of the older of the two positions that the distance is measured between. */
  ageMs: v.number(),
});

const summarySchema = v.object({
  tripName: v.string(),
  hasTripEnded: v.boolean(),
  isOnline: v.boolean(),
  hasOwnPosition: v.boolean(),
  nearestTeammate: v.nullable(teammateSchema),
  /** The sender of the first of `alerts`, if that is an SOS and its distance is known. */
  sosSender: v.nullable(teammateSchema),
  /** The open alerts other than `ownSos`, most urgent first. */
  alerts: v.array(
    v.object({ id: v.string(), title: v.string(), isSos: v.boolean(), shouldVibrate: v.boolean() }),
  ),
  ownSos: v.nullable(v.object({ statusText: v.string(), isAcknowledged: v.boolean() })),
});

const requestSchema = v.object({
  requestedAt: timeSchema,
  /** Repeated in every request until a response has its result. */
  sosId: v.nullable(uuidSchema),
});

const responseSchema = v.object({
  requestedAt: timeSchema,
  /** `refusalMessage` is null when the phone has raised the SOS. */
  sosResult: v.nullable(v.object({ id: uuidSchema, refusalMessage: v.nullable(v.string()) })),
  /** Null while no trip is under way. */
  summary: v.nullable(summarySchema),
});

function parseMessage(schema, text) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** Returns null unless `text` is the JSON of a valid request. */
export function parseWatchRequest(text) {
  return parseMessage(requestSchema, text);
}

/** Returns null unless `text` is the JSON of a valid response. */
export function parseWatchResponse(text) {
  return parseMessage(responseSchema, text);
}
