import { reduceDeparture } from '../../domain/alerts/departure.js';
import { createGroupBreak } from '../../domain/breaks.js';
import { UserError } from '../../domain/errors.js';
import { findMember, isStale } from '../../domain/trip.js';

export function createBreakService({
  trips,
  settings,
  positions,
  alerts,
  membership,
  organizer,
  clock,
}) {
  let departure;

  function getTripForBreak(endsAt) {
    const trip = trips.getCurrentTrip();
    if (!trip) throw new UserError('A break needs a trip that is under way.');
    if (endsAt <= clock.now()) throw new UserError('Choose a time that is still to come.');
    return trip;
  }

  async function startBreak(endsAt) {
    const trip = getTripForBreak(endsAt);
    departure = undefined;
    await membership.editOwnMember(trip.id, { breakEndsAt: endsAt });
  }

  async function startGroupBreak(endsAt) {
    const trip = getTripForBreak(endsAt);
    const now = clock.now();
    const position = positions.getNewestPosition(settings.getMemberId());
    if (!position || isStale(position, now)) {
      throw new UserError('A group break needs your current position. Wait for a GPS fix.');
    }
    await organizer.reviseTrip(trip.id, ({ groupBreak }) => ({
      groupBreak: createGroupBreak({ previousBreak: groupBreak, position, endsAt, now }),
    }));
  }

  /** Ends this member's break once their own, already evaluated `position` shows them walking on. */
  async function endBreakOnDeparture(position) {
    const { tripId, memberId, recordedAt } = position;
    const trip = trips.getTrip(tripId);
    if (!trip) return;
    const { breakEndsAt } = findMember(trip, memberId);
    if (breakEndsAt === null || breakEndsAt <= recordedAt) return;
    departure = reduceDeparture(departure, position);
    const isMotionless = alerts.findOpenAlert({ tripId, memberId, type: 'no_movement' });
    if (departure.hasDeparted && !isMotionless) {
      await membership.editOwnMember(tripId, { breakEndsAt: recordedAt });
    }
  }

  return { startBreak, startGroupBreak, endBreakOnDeparture };
}
