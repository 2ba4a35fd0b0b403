// The in-memory counterpart of the trip callables in functions/. It has no rate limits.
import { randomBytes } from 'node:crypto';

import {
  INITIAL_MEMBER_FIELDS,
  INITIAL_TRIP_FIELDS,
} from '../../functions/contract/initialFields.js';
import { createJoinCode, normalizeJoinCode } from '../../functions/contract/joinCode.js';
import { MAX_MEMBER_COUNT } from '../../functions/contract/limits.js';
import { REFUSALS } from '../../functions/contract/refusals.js';
import { CLOCK_TOLERANCE_MS } from '../../functions/contract/time.js';
import { getTripEndFields } from '../../functions/trips/tripEnd.js';
import { RefusedError } from '../../shared/domain/errors.js';
import { isCurrentMember } from './memoryServerRules.js';

export function createMemoryFunctions({ clock, database }) {
  function findRecordByCode(joinCode) {
    return database
      .listRecords()
      .find(({ trip }) => trip.joinCode === joinCode && trip.state !== 'ended');
  }

  function createMemberDocument(member, role) {
    return { ...member, ...INITIAL_MEMBER_FIELDS, role, joinedAt: clock.now() };
  }

  function createTrip(uid, { tripId, joinCode, settings, member }) {
    const record = database.getRecord(tripId);
    if (record) {
      if (record.members.get(uid)?.role !== 'organizer') {
        throw new RefusedError(REFUSALS.tripIdTaken);
      }
      return { joinCode: record.trip.joinCode };
    }
    const assignedCode = findRecordByCode(joinCode) ? createJoinCode(randomBytes) : joinCode;
    database.createRecord(tripId, {
      ...settings,
      ...INITIAL_TRIP_FIELDS,
      joinCode: assignedCode,
      organizerId: member.memberId,
    });
    database.updateMember(tripId, uid, createMemberDocument(member, 'organizer'));
    return { joinCode: assignedCode };
  }

  function joinTrip(uid, { joinCode, member }) {
    const record = findRecordByCode(normalizeJoinCode(joinCode));
    if (!record) throw new RefusedError(REFUSALS.codeNotFound);
    const stored = record.members.get(uid);
    const otherMembers = [...record.members.values()].filter(({ id }) => id !== uid);
    if (stored?.isRemoved) throw new RefusedError(REFUSALS.memberRemoved);
    if (otherMembers.some(({ memberId }) => memberId === member.memberId)) {
      throw new RefusedError(REFUSALS.memberIdTaken);
    }
    if (otherMembers.filter(isCurrentMember).length >= MAX_MEMBER_COUNT) {
      throw new RefusedError(REFUSALS.tripFull);
    }
    const { trip, route, members } = record;
    if (!isCurrentMember(stored)) {
      const revision = stored?.revision ?? 0;
      database.updateMember(trip.id, uid, {
        ...createMemberDocument(member, 'teammate'),
        revision,
      });
    }
    return { tripId: trip.id, trip, members: [...members.values()], route };
  }

  function leaveTrip(uid, { tripId, leftAt }) {
    const member = database.getRecord(tripId)?.members.get(uid);
    if (member?.role === 'organizer') throw new RefusedError(REFUSALS.organizerCannotLeave);
    const { appliedLeaveTimes = [] } = member ?? {};
    if (isCurrentMember(member) && !appliedLeaveTimes.includes(leftAt)) {
      database.updateMember(tripId, uid, {
        leftAt: leftAt > clock.now() + CLOCK_TOLERANCE_MS ? clock.now() : leftAt,
        appliedLeaveTimes: [...appliedLeaveTimes, leftAt],
      });
    }
    return {};
  }

  function removeMember(uid, { tripId, memberId }) {
    const record = database.getRecord(tripId);
    if (record?.members.get(uid)?.role !== 'organizer') {
      throw new RefusedError(REFUSALS.notOrganizer);
    }
    const member = [...record.members.values()].find((other) => other.memberId === memberId);
    if (member?.role === 'organizer') throw new RefusedError(REFUSALS.organizerCannotLeave);
    if (member && !member.isRemoved) {
      const leftAt = member.leftAt ?? clock.now();
      database.updateMember(tripId, member.id, { isRemoved: true, leftAt });
      database.updateTrip(tripId, { joinCode: createJoinCode(randomBytes) });
    }
    return { joinCode: record.trip.joinCode };
  }

  function deleteMyData(uid) {
    for (const record of database.listRecords()) {
      const { trip } = record;
      const member = record.members.get(uid);
      if (member?.role === 'organizer') {
        record.route = null;
        const endFields = getTripEndFields(trip, clock.now());
        database.updateTrip(trip.id, { ...endFields, emergencyNote: '', sharedUntil: null });
      }
      if (member) database.deleteMember(trip.id, uid);
    }
    database.entitlementsByUid.delete(uid);
    return {};
  }

  return { createTrip, joinTrip, leaveTrip, removeMember, deleteMyData };
}
