import {
  readinessSchema,
  routeSchema,
  tripEditSchema,
  tripSchema,
} from '../../../functions/contract/schemas.js';
import { saveRouteDocument } from '../../data/routeRepository.js';
import { parseDocuments } from '../../domain/documents.js';
import {
  hasValidTimes,
  mergeMemberEdits,
  mergeMembers,
  mergeReadiness,
  mergeTripDocument,
  mergeTripEdit,
  summarizeRoute,
} from '../../domain/tripMerge.js';

/** Validates received trip, route, member and readiness documents and merges them into the trip. */
export function createTripIntake({ trips, clock }) {
  async function receiveTrip(tripId, rawDocument) {
    const [document] = parseDocuments(tripSchema, [rawDocument]);
    // The server's clock has judged these times, so this phone's clock does not.
    if (document && hasValidTimes(document, Infinity)) {
      await trips.updateTrip(tripId, (trip) => mergeTripDocument(trip, document));
    }
  }

  async function receiveTripEdit(tripId, rawEdit) {
    const [edit] = parseDocuments(tripEditSchema, [rawEdit]);
    if (edit && hasValidTimes(edit, clock.now())) {
      await trips.updateTrip(tripId, (trip) => mergeTripEdit(trip, edit));
    }
  }

  async function receiveRoute(tripId, rawDocument) {
    const [document] = parseDocuments(routeSchema, [rawDocument]);
    if (!document) return;
    await trips.updateTrip(
      tripId,
      (trip) => (document.revision > trip.routeRevision ? summarizeRoute(document) : {}),
      { saveRelated: (database) => saveRouteDocument(database, tripId, document) },
    );
  }

  function receiveMembers(tripId, rawDocuments) {
    return trips.updateTrip(tripId, (trip) => mergeMembers(trip, rawDocuments, clock.now()));
  }

  async function receiveFetchedEdits(tripId, edits) {
    await receiveTripEdit(tripId, edits.trip);
    await trips.updateTrip(tripId, (trip) => mergeMemberEdits(trip, edits.members));
    if (edits.route) await receiveRoute(tripId, edits.route);
  }

  async function receiveOwnMember(tripId, document) {
    const isDeleted = document === null;
    if (!isDeleted && document.leftAt === null) return;
    await trips.updateTrip(tripId, (trip) => ({
      leftAt: trip.leftAt ?? document?.leftAt ?? clock.now(),
      isLeaveConfirmed: true,
      isRemoved: !isDeleted && document.isRemoved,
      hasLostAccess: isDeleted || document.isRemoved,
    }));
  }

  function receiveReadiness(tripId, rawDocuments) {
    const documents = parseDocuments(readinessSchema, rawDocuments);
    return trips.updateTrip(tripId, (trip) => mergeReadiness(trip, documents));
  }

  return {
    receiveTrip,
    receiveTripEdit,
    receiveRoute,
    receiveMembers,
    receiveFetchedEdits,
    receiveOwnMember,
    receiveReadiness,
  };
}
