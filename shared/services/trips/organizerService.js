import pick from 'lodash/pick.js';

import {
  INITIAL_MEMBER_FIELDS,
  INITIAL_TRIP_FIELDS,
} from '../../../functions/contract/initialFields.js';
import { createJoinCode } from '../../../functions/contract/joinCode.js';
import { tripSettingsSchema } from '../../../functions/contract/schemas.js';
import { createOutboxRow, createTripRow } from '../../data/outboxRows.js';
import { saveRouteDocument } from '../../data/routeRepository.js';
import { parseUserInput } from '../../domain/documents.js';
import { UserError } from '../../domain/errors.js';
import { encodeRoute } from '../../domain/routeEncoding.js';
import { updateMember } from '../../domain/trip.js';
import { hasValidTimes, summarizeRoute } from '../../domain/tripMerge.js';
import { createTripRecord } from '../../domain/tripRecord.js';
import { explainRequestError } from './refusalMessages.js';

/** What an organizer does to a trip. All but `removeMember` work offline. */
export function createOrganizerService(dependencies) {
  const { trips, settings, alerts, alertEvents, connection, clock, random } = dependencies;

  /** The trip changes, outbox rows and related write that replace the route of `trip`. */
  function prepareRouteChange(trip, route) {
    if (route === undefined) return { changes: {}, rows: [] };
    const document = { ...encodeRoute(route), revision: trip.routeRevision + 1 };
    return {
      changes: summarizeRoute(document),
      rows: [createOutboxRow({ kind: 'route', tripId: trip.id, data: document })],
      saveRelated: (database) => saveRouteDocument(database, trip.id, document),
    };
  }

  async function createTrip({ settings: input, route }) {
    const tripSettings = parseUserInput(tripSettingsSchema, input);
    const member = pick(settings.store.getState().profile, ['memberId', 'displayName', 'color']);
    const { memberId } = member;
    const tripId = random.createUuid();
    const joinCode = createJoinCode(random.getRandomBytes);
    const document = { ...INITIAL_TRIP_FIELDS, ...tripSettings, joinCode, organizerId: memberId };
    const trip = {
      ...createTripRecord({ id: tripId, document, memberId }),
      members: [{ ...INITIAL_MEMBER_FIELDS, ...member, role: 'organizer', joinedAt: clock.now() }],
    };
    const data = { tripId, joinCode, settings: tripSettings, member };
    const { changes, rows, saveRelated } = prepareRouteChange(trip, route ?? undefined);
    const createRows = () => [createOutboxRow({ kind: 'createTrip', tripId, data }), ...rows];
    await trips.addTrip({ ...trip, ...changes }, { createRows, saveRelated, mustPersist: true });
    return tripId;
  }

  /** Applies `getChanges(trip)` to the organizer's fields under a new revision, and queues them. */
  function reviseTrip(tripId, getChanges, { rows = [], ...options } = {}) {
    function getRevision(trip) {
      if (!trip.isOrganizer) throw new UserError('Only the organizer can change the trip.');
      if (trip.serverState === 'ended') throw new UserError('This trip has ended.');
      return { ...getChanges(trip), revision: trip.revision + 1 };
    }
    const createRows = (trip) => [createTripRow(trip), ...rows];
    return trips.updateTrip(tripId, getRevision, { ...options, createRows });
  }

  async function editTrip(tripId, { settings: input, route }) {
    const tripSettings = parseUserInput(tripSettingsSchema, input);
    const { changes, ...options } = prepareRouteChange(trips.getTrip(tripId), route);
    await reviseTrip(tripId, () => ({ ...tripSettings, ...changes }), {
      ...options,
      mustPersist: true,
    });
  }

  function startTrip(tripId) {
    return reviseTrip(tripId, (trip) =>
      trip.state === 'draft' ? { state: 'active', startedAt: clock.now() } : {},
    );
  }

  /** The end resolves only an acknowledged SOS, and its confirmation has named each open one. */
  async function endTrip(tripId) {
    for (const sos of alerts.listOpenAlerts({ tripId, type: 'sos' })) {
      if (sos.memberId !== settings.getMemberId()) await alertEvents.addAcknowledgement(sos);
    }
    await reviseTrip(tripId, (trip) => ({
      state: 'ended',
      endedAt: trip.endedAt ?? Math.max(clock.now(), trip.startedAt),
    }));
  }

  async function removeMember(tripId, memberId) {
    if (alerts.findOpenAlert({ tripId, memberId, type: 'sos' })) {
      throw new UserError('This member has an SOS on, so they cannot be removed.');
    }
    const { joinCode } = await connection
      .callFunction('removeMember', { tripId, memberId })
      .catch((error) => {
        throw explainRequestError(error, {
          offlineMessage: 'Removing a member needs a connection',
        });
      });
    await trips.updateTrip(tripId, (trip) => ({
      joinCode,
      members: updateMember(trip.members, memberId, { leftAt: clock.now(), isRemoved: true }),
    }));
  }

  /** A start or end tapped while the clock ran fast is refused until its time is corrected. */
  async function correctFutureTimes() {
    const now = clock.now();
    const clampTime = (time) => time && Math.min(time, now);
    for (const trip of trips.listTrips()) {
      if (!trip.isOrganizer || trip.state === trip.serverState || hasValidTimes(trip, now))
        continue;
      const startedAt = trip.serverState === 'active' ? trip.startedAt : clampTime(trip.startedAt);
      const endedAt = trip.endedAt && Math.max(clampTime(trip.endedAt), startedAt);
      await reviseTrip(trip.id, () => ({ startedAt, endedAt }));
    }
  }

  return {
    createTrip,
    editTrip,
    reviseTrip,
    startTrip,
    endTrip,
    removeMember,
    dismissCodeChange: (tripId) => trips.updateTrip(tripId, () => ({ hasCodeChanged: false })),
    runTick: correctFutureTimes,
  };
}
