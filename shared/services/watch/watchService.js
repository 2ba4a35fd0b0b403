import { UserError } from '../../domain/errors.js';
import { parseWatchRequest } from '../../domain/watchProtocol.js';
import { createWatchSummary } from '../../domain/watchSummary.js';
import { logError } from '../tasks.js';

/** Answers the watch's requests. It uses no timer, because Android runs none in the background. */
export function createWatchService({
  watchLink,
  clock,
  settings,
  trips,
  positions,
  alerts,
  alertActions,
  alertNotifier,
  connection,
}) {
  let lastRaisedSosId = null;

  /** An SOS that outlives its trip keeps that trip on the watch. */
  function findDisplayedTrip() {
    const openSos = alerts.findOpenAlert({ type: 'sos' });
    return trips.getCurrentTrip() ?? (openSos && trips.getTrip(openSos.tripId));
  }

  function getSummary() {
    const trip = findDisplayedTrip();
    if (!trip) return null;
    return createWatchSummary({
      trip,
      ownMemberId: settings.getMemberId(),
      newestByMemberId: positions.store.getState().newestByMemberId,
      openAlerts: alerts.store.getState().openAlerts,
      isAnnounced: alertNotifier.isAnnounced,
      isOnline: connection.isOnline(),
      units: settings.store.getState().units,
      now: clock.now(),
    });
  }

  /** Returns the response's `sosResult`: null after an unexpected failure, so the watch retries. */
  async function raiseSos(id) {
    try {
      // alertActions does not record `id` while another SOS is open, so a retry that arrives after
      // the cancellation of that SOS would raise a second one.
      if (id !== lastRaisedSosId) await alertActions.raiseSos({ id });
      lastRaisedSosId = id;
      return { id, refusalMessage: null };
    } catch (error) {
      if (error instanceof UserError) return { id, refusalMessage: error.message };
      logError(error);
      return null;
    }
  }

  async function handleMessage(text) {
    const request = parseWatchRequest(text);
    if (!request) return;
    const sosResult = request.sosId && (await raiseSos(request.sosId));
    watchLink.send(
      JSON.stringify({ requestedAt: request.requestedAt, sosResult, summary: getSummary() }),
    );
  }

  return { subscribe: () => [watchLink.subscribe(handleMessage)] };
}
