import { isOpenAlert } from '../../domain/alerts/alertRecord.js';
import { UserError } from '../../domain/errors.js';
import { getTrackingStartedAt } from '../../domain/trip.js';
import { parseWatchRequest } from '../../domain/watchProtocol.js';
import { createWatchSummary } from '../../domain/watchSummary.js';

/** Answers the watch's requests. It uses no timer, because Android runs none in the background. */
export function createWatchService({
  watchLink,
  clock,
  settings,
  trips,
  positions,
  alerts,
  alertActions,
  connection,
}) {
  let unsubscribe = null;
  let lastRaisedSosId = null;

  /** An SOS that outlives its trip keeps that trip on the watch. */
  function findDisplayedTrip() {
    const openSos = alerts.store
      .getState()
      .alerts.find((alert) => alert.type === 'sos' && isOpenAlert(alert));
    return trips.getCurrentTrip() ?? (openSos && trips.getTrip(openSos.tripId));
  }

  function getSummary() {
    const trip = findDisplayedTrip();
    const { profile, units } = settings.store.getState();
    if (!trip || !profile) return null;
    return createWatchSummary({
      trip,
      ownMemberId: profile.memberId,
      newestByMemberId: positions.store.getState().newestByMemberId,
      alerts: alerts.store.getState().alerts,
      isOnline: connection.store.getState().status === 'online',
      units,
      now: clock.now(),
    });
  }

  async function raiseSosOnce({ id, ageMs }) {
    // raiseSos does not record `id` while another SOS is open, so a retry that arrives after the
    // cancellation of that one would raise a second.
    if (id === lastRaisedSosId) return;
    const trip = trips.getCurrentTrip();
    if (trip && clock.now() - ageMs < getTrackingStartedAt(trip)) {
      throw new UserError('You held it before this trip started');
    }
    await alertActions.raiseSos({ id });
    lastRaisedSosId = id;
  }

  /** Returns null after an unexpected failure, so that the watch retries. */
  async function getSosResult(sos) {
    try {
      await raiseSosOnce(sos);
      return { id: sos.id, refusalMessage: null };
    } catch (error) {
      if (error instanceof UserError) return { id: sos.id, refusalMessage: error.message };
      console.error(error);
      return null;
    }
  }

  async function handleMessage(text) {
    const request = parseWatchRequest(text);
    if (!request) return;
    const sosResult = request.sos && (await getSosResult(request.sos));
    watchLink.send(
      JSON.stringify({ requestedAt: request.requestedAt, sosResult, summary: getSummary() }),
    );
  }

  return {
    start() {
      unsubscribe ??= watchLink.subscribe(handleMessage);
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
