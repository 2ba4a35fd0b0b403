import pick from 'lodash/pick.js';

import { isJoinCode, normalizeJoinCode } from '../../../functions/contract/joinCode.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { tripSchema } from '../../../functions/contract/schemas.js';
import { deleteLeaveRow } from '../../data/outboxRepository.js';
import { createOutboxRow } from '../../data/outboxRows.js';
import { getDocumentData } from '../../domain/documents.js';
import { UnavailableError, UserError } from '../../domain/errors.js';
import { findMember, isPastTrip, isTrackable, updateMember } from '../../domain/trip.js';
import { getMemberEdit, mergeMembers, mergeTripDocument } from '../../domain/tripMerge.js';
import { createTripRecord, CURRENT_MEMBERSHIP } from '../../domain/tripRecord.js';
import { logError } from '../tasks.js';
import { explainRequestError, REFUSAL_MESSAGES } from './refusalMessages.js';

/** What any member does about their own membership of a trip. */
export function createMembershipService({
  trips,
  tripIntake,
  settings,
  alerts,
  connection,
  clock,
}) {
  async function requestJoin(joinCode, member) {
    let savedJoinCode = null;
    try {
      return await connection.callFunction('joinTrip', { joinCode, member });
    } catch (error) {
      if (error instanceof UnavailableError) savedJoinCode = joinCode;
      throw explainRequestError(error, { offlineMessage: 'Joining needs a connection' });
    } finally {
      await settings.update({ savedJoinCode }).catch(logError);
    }
  }

  function createJoinedTrip(response, memberId) {
    const document = getDocumentData(tripSchema, response.trip);
    const knownTrip =
      trips.getTrip(response.tripId) ??
      createTripRecord({ id: response.tripId, document, memberId });
    return {
      ...knownTrip,
      ...CURRENT_MEMBERSHIP,
      ...mergeTripDocument(knownTrip, document),
      ...mergeMembers(knownTrip, response.members, clock.now()),
    };
  }

  async function joinTrip(text) {
    const joinCode = normalizeJoinCode(text);
    if (!isJoinCode(joinCode)) throw new UserError(REFUSAL_MESSAGES[REFUSALS.codeNotFound]);
    const member = pick(settings.store.getState().profile, ['memberId', 'displayName', 'color']);
    const response = await requestJoin(joinCode, member);
    const { tripId } = response;
    // A member who left may be joining again, and keeps the record that they had.
    await trips.loadPastTrips();
    await trips.addTrip(createJoinedTrip(response, member.memberId), {
      saveRelated: (database) => deleteLeaveRow(database, tripId),
    });
    await tripIntake.receiveRoute(tripId, response.route).catch(logError);
    return tripId;
  }

  async function leaveTrip(tripId) {
    if (trips.getTrip(tripId).isOrganizer) {
      throw new UserError('You organize this trip, so end it instead of leaving.');
    }
    if (alerts.findOpenAlert({ tripId, memberId: settings.getMemberId(), type: 'sos' })) {
      throw new UserError('Your SOS is on. Cancel it before you leave the trip.');
    }
    await trips.updateTrip(tripId, (trip) => ({ leftAt: trip.leftAt ?? clock.now() }), {
      createRows: ({ leftAt }) => [
        createOutboxRow({ kind: 'leaveTrip', tripId, data: { tripId, leftAt } }),
      ],
    });
  }

  function editOwnMember(tripId, changes) {
    const memberId = settings.getMemberId();
    function getChanges(trip) {
      if (isPastTrip(trip)) return {};
      const revision = findMember(trip, memberId).revision + 1;
      return { members: updateMember(trip.members, memberId, { ...changes, revision }) };
    }
    function createRows(trip) {
      const data = getMemberEdit(findMember(trip, memberId));
      return [createOutboxRow({ kind: 'member', tripId, data })];
    }
    return trips.updateTrip(tripId, getChanges, { createRows });
  }

  /** The other trips stay declined after this one ends, so sharing never resumes unasked. */
  async function selectTrip(tripId) {
    await trips.updateTrip(tripId, () => ({ isDeclined: false }));
    for (const trip of trips.listTrips().filter(isTrackable)) {
      if (trip.id !== tripId) await trips.updateTrip(trip.id, () => ({ isDeclined: true }));
    }
  }

  function setLocalStart(tripId, localStartedAt) {
    return trips.updateTrip(tripId, () => ({ localStartedAt, isDeclined: false }));
  }

  return {
    joinTrip,
    leaveTrip,
    editOwnMember,
    selectTrip,
    startTrackingEarly: (tripId) => setLocalStart(tripId, clock.now()),
    stopTrackingEarly: (tripId) => setLocalStart(tripId, null),
  };
}
