// The documents under trips/{tripId}. Times are epoch milliseconds. Every key is always present,
// and an absent value is null. firestore.rules enforces the same shapes on write.
import * as v from 'valibot';

import { isJoinCode } from './joinCode.js';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMERGENCY_NOTE_LENGTH,
  MAX_POLYLINE_LENGTH,
  MAX_ROUTE_LABEL_LENGTH,
  MAX_ROUTE_SEGMENT_COUNT,
  MAX_ROUTE_WAYPOINT_COUNT,
  MAX_TRIP_NAME_LENGTH,
  THRESHOLDS,
} from './limits.js';
import { MAX_DATE_MS } from './time.js';

export const ALERT_TYPES = ['sos', 'no_movement', 'route_deviation', 'lost_contact'];
export const READINESS_KEYS = [
  'location_perm',
  'notif_perm',
  'battery_ok',
  'route_loaded',
  'map_offline',
  'emergency_note',
];

function createRangeSchema(min, max) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createNameSchema(maxLength, emptyMessage) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer`),
  );
}

function createThresholdSchema({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const uuidSchema = v.pipe(v.string(), v.uuid());
export const timeSchema = v.pipe(createRangeSchema(0, MAX_DATE_MS), v.integer());
export const joinCodeSchema = v.pipe(v.string(), v.check(isJoinCode));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const latSchema = createRangeSchema(-90, 90);
const lonSchema = createRangeSchema(-180, 180);
const distanceSchema = createRangeSchema(0, 1e9);
const routeLabelSchema = v.pipe(v.string(), v.maxLength(MAX_ROUTE_LABEL_LENGTH));

export const profileSchema = v.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name'),
  color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
});

/** The caller of createTrip or joinTrip. */
export const newMemberSchema = v.object({ ...profileSchema.entries, memberId: uuidSchema });

/** The fields of the trip form. */
export const tripSettingsSchema = v.object({
  name: createNameSchema(MAX_TRIP_NAME_LENGTH, 'Enter a name for the trip'),
  plannedStart: timeSchema,
  noMovementMin: createThresholdSchema(THRESHOLDS.noMovementMin),
  deviationM: createThresholdSchema(THRESHOLDS.deviationM),
  lostContactMin: createThresholdSchema(THRESHOLDS.lostContactMin),
  emergencyNote: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_EMERGENCY_NOTE_LENGTH, `Use ${MAX_EMERGENCY_NOTE_LENGTH} characters or fewer`),
  ),
});

// The owner of a mutable document increments `revision` with each edit and the rules refuse a
// lower one, so a timed-out write that commits late cannot undo a newer edit.

/** The part of a trip that its organizer writes. */
export const tripEditSchema = v.object({
  ...tripSettingsSchema.entries,
  state: v.picklist(['draft', 'active', 'ended']),
  startedAt: v.nullable(timeSchema),
  endedAt: v.nullable(timeSchema),
  groupBreak: v.nullable(
    v.object({ startedAt: timeSchema, endsAt: timeSchema, lat: latSchema, lon: lonSchema }),
  ),
  revision: countSchema,
});

export const tripSchema = v.object({
  ...tripEditSchema.entries,
  joinCode: joinCodeSchema,
  organizerId: uuidSchema,
  /** The latest expiry among the trip's unrevoked share links. */
  sharedUntil: v.nullable(timeSchema),
});

/** A trip has one route document, whose id is the trip's. An empty `polyline` means no route. */
export const routeSchema = v.object({
  name: routeLabelSchema,
  polyline: v.pipe(v.string(), v.maxLength(MAX_POLYLINE_LENGTH)),
  segmentStartIndexes: v.pipe(v.array(countSchema), v.maxLength(MAX_ROUTE_SEGMENT_COUNT)),
  waypoints: v.pipe(
    v.array(v.object({ name: routeLabelSchema, lat: latSchema, lon: lonSchema })),
    v.maxLength(MAX_ROUTE_WAYPOINT_COUNT),
  ),
  lengthM: distanceSchema,
  ascentM: v.nullable(distanceSchema),
  revision: countSchema,
});

/** The part of a member document that the member writes. */
export const memberEditSchema = v.object({
  ...profileSchema.entries,
  breakEndsAt: v.nullable(timeSchema),
  revision: countSchema,
});

export const memberSchema = v.object({
  ...memberEditSchema.entries,
  memberId: uuidSchema,
  role: v.picklist(['organizer', 'teammate']),
  joinedAt: timeSchema,
  leftAt: v.nullable(timeSchema),
  isRemoved: v.boolean(),
});

export const readinessSchema = v.object({
  memberId: uuidSchema,
  items: v.object(v.entriesFromList(READINESS_KEYS, v.boolean())),
  /** Whether `map_offline` counts toward this member's percentage. */
  isMapRequired: v.boolean(),
  isForegroundOnly: v.boolean(),
  checkedAt: timeSchema,
  revision: countSchema,
});

export const positionSchema = v.object({
  memberId: uuidSchema,
  lat: latSchema,
  lon: lonSchema,
  accuracyM: distanceSchema,
  battery: v.nullable(createRangeSchema(0, 1)),
  recordedAt: timeSchema,
  heartRate: v.nullable(v.pipe(createRangeSchema(1, 300), v.integer())),
  steps: v.nullable(countSchema),
});

const alertEventEntries = { memberId: uuidSchema, createdAt: timeSchema };

/** An immutable document in `alerts`. `memberId` is its author. */
export const alertEventSchema = v.variant('kind', [
  v.object({
    ...alertEventEntries,
    kind: v.literal('sos'),
    lat: v.nullable(latSchema),
    lon: v.nullable(lonSchema),
    accuracyM: v.nullable(distanceSchema),
    fixRecordedAt: v.nullable(timeSchema),
  }),
  v.object({ ...alertEventEntries, kind: v.literal('cancellation'), sosId: uuidSchema }),
  v.object({
    ...alertEventEntries,
    kind: v.literal('acknowledgement'),
    alertType: v.picklist(ALERT_TYPES),
    alertMemberId: uuidSchema,
    alertRaisedAt: timeSchema,
    sosId: v.nullable(uuidSchema),
  }),
]);
