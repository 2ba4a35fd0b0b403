// The in-memory counterpart of firestore.rules. tests/integration/backendWrites.test.js runs the
// same cases against both.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import * as v from 'valibot';

import {
  alertEventSchema,
  memberEditSchema,
  positionSchema,
  readinessSchema,
  routeSchema,
  tripEditSchema,
  uuidSchema,
} from '../../functions/contract/schemas.js';
import { CLOCK_TOLERANCE_MS } from '../../functions/contract/time.js';

const WRITE_RULES = {
  trip: { schema: tripEditSchema, isAllowed: canWriteTrip },
  route: { schema: routeSchema, isAllowed: canWriteRoute },
  member: { schema: memberEditSchema, isAllowed: canWriteMember },
  readiness: { schema: readinessSchema, isAllowed: canWriteReadiness },
  position: { schema: positionSchema, isAllowed: canWritePosition },
  alertEvent: { schema: alertEventSchema, isAllowed: canWriteAlertEvent },
};

export function isCurrentMember(member) {
  return member?.leftAt === null;
}

/** `record` holds the documents of the trip that the write targets, as they are before the batch. */
export function canWrite({ kind, id, data }, { record, uid, nowMs }) {
  const member = record?.members.get(uid);
  const { schema, isAllowed } = WRITE_RULES[kind];
  return (
    member !== undefined &&
    !member.isRemoved &&
    hasExactShape(schema, data) &&
    isAllowed({ record, member, id, data, nowMs })
  );
}

function hasExactShape(schema, data) {
  const { success, output } = v.safeParse(schema, data);
  return success && Object.keys(output).length === Object.keys(data).length;
}

function getTripState({ startedAt, endedAt }) {
  if (endedAt !== null) return 'ended';
  return startedAt === null ? 'draft' : 'active';
}

function isRevisionCurrent(stored, data) {
  return !stored || data.revision >= stored.revision;
}

function isRetry(stored, data) {
  return isEqual(omit(stored, 'id', 'receivedAt'), data);
}

function isNotAfter(timeMs, limitMs) {
  return limitMs === null || timeMs <= limitMs;
}

function canWriteTrip({ record: { trip }, member, data, nowMs }) {
  function isValidTime(key) {
    if (trip[key] !== null) return data[key] === trip[key];
    return data[key] === null || data[key] <= nowMs + CLOCK_TOLERANCE_MS;
  }

  return (
    member.role === 'organizer' &&
    isRevisionCurrent(trip, data) &&
    data.state === getTripState(data) &&
    isValidTime('startedAt') &&
    isValidTime('endedAt')
  );
}

function canWriteRoute({ record, member, data }) {
  return member.role === 'organizer' && isRevisionCurrent(record.route, data);
}

function canWriteMember({ member, data }) {
  return isRevisionCurrent(member, data);
}

function canWriteReadiness({ record, member, data }) {
  return (
    data.memberId === member.memberId && isRevisionCurrent(record.readiness.get(member.id), data)
  );
}

function canWritePosition({ record, member, id, data }) {
  if (data.memberId !== member.memberId || !v.is(uuidSchema, id)) return false;
  if (record.positions.has(id)) return isRetry(record.positions.get(id), data);
  return (
    record.trip.state !== 'draft' &&
    isNotAfter(data.recordedAt, record.trip.endedAt) &&
    isNotAfter(data.recordedAt, member.leftAt)
  );
}

function canWriteAlertEvent({ record: { alertEvents }, member, id, data }) {
  if (data.memberId !== member.memberId || !v.is(uuidSchema, id)) return false;
  if (alertEvents.has(id)) return isRetry(alertEvents.get(id), data);

  const canBeSosOf = (memberId) =>
    data.sosId !== null && (alertEvents.get(data.sosId)?.memberId ?? memberId) === memberId;
  if (data.kind === 'cancellation') return canBeSosOf(data.memberId);
  if (!isNotAfter(data.createdAt, member.leftAt)) return false;
  if (data.kind === 'sos') return true;
  return data.alertType === 'sos'
    ? data.alertMemberId !== data.memberId && canBeSosOf(data.alertMemberId)
    : data.sosId === null;
}
