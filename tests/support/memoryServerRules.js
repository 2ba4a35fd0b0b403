// The in-memory counterpart of firestore.rules. tests/integration/backendContract.test.js runs the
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
} from '../../functions/contract/schemas.js';
import { MINUTE_MS } from '../../functions/contract/time.js';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const TRIP_STATES = ['draft', 'active', 'ended'];

const WRITE_RULES = {
  trip: { schema: tripEditSchema, isAllowed: canWriteTrip },
  route: { schema: routeSchema, isAllowed: canWriteRoute },
  member: { schema: memberEditSchema, isAllowed: canWriteMember },
  readiness: { schema: readinessSchema, isAllowed: canWriteReadiness },
  position: { schema: positionSchema, isAllowed: canWritePosition },
  alertEvent: { schema: alertEventSchema, isAllowed: canWriteAlertEvent },
};

export function isCurrentMember(member) {
  return member !== undefined && member.leftAt === null && !member.isRemoved;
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

function isCurrentOrganizer(member) {
  return isCurrentMember(member) && member.role === 'organizer';
}

function isRevisionCurrent(stored, data) {
  return !stored || data.revision >= stored.revision;
}

function isNewOrRepeated(stored, data) {
  return !stored || isEqual(omit(stored, 'id', 'receivedAt'), data);
}

function isNotAfter(timeMs, limitMs) {
  return limitMs === null || timeMs <= limitMs;
}

function canWriteTrip({ record: { trip }, member, data, nowMs }) {
  const isValidTime = (key) =>
    trip[key] === null ? data[key] <= nowMs + CLOCK_TOLERANCE_MS : data[key] === trip[key];
  return (
    isCurrentOrganizer(member) &&
    isRevisionCurrent(trip, data) &&
    TRIP_STATES.indexOf(data.state) >= TRIP_STATES.indexOf(trip.state) &&
    (data.state !== 'draft' || data.startedAt === null) &&
    (data.state !== 'active' || data.startedAt !== null) &&
    (data.state === 'ended') === (data.endedAt !== null) &&
    isValidTime('startedAt') &&
    isValidTime('endedAt')
  );
}

function canWriteRoute({ record, member, data }) {
  return isCurrentOrganizer(member) && isRevisionCurrent(record.route, data);
}

function canWriteMember({ member, data }) {
  return isCurrentMember(member) && isRevisionCurrent(member, data);
}

function canWriteReadiness({ record, member, data }) {
  return (
    isCurrentMember(member) &&
    data.memberId === member.memberId &&
    isRevisionCurrent(record.readiness.get(member.id), data)
  );
}

function canWritePosition({ record, member, id, data }) {
  return (
    data.memberId === member.memberId &&
    record.trip.state !== 'draft' &&
    isNotAfter(data.recordedAt, record.trip.endedAt) &&
    isNotAfter(data.recordedAt, member.leftAt) &&
    isNewOrRepeated(record.positions.get(id), data)
  );
}

function canWriteAlertEvent({ record, member, id, data }) {
  if (data.memberId !== member.memberId || !isNewOrRepeated(record.alertEvents.get(id), data)) {
    return false;
  }
  if (data.kind === 'cancellation') {
    const sos = record.alertEvents.get(data.sosId);
    return !sos || sos.memberId === member.memberId;
  }
  const isOwnSosAcknowledgement = data.alertType === 'sos' && data.alertMemberId === data.memberId;
  return !isOwnSosAcknowledgement && isNotAfter(data.createdAt, member.leftAt);
}
