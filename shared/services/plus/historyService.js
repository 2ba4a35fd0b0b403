import { listMemberPositions } from '../../data/positionRepository.js';
import { pickFix } from '../../domain/fixes.js';
import { getFinishedAt, getRecordedDistanceM } from '../../domain/plus/history.js';
import { generateProgressSamples, getTimeline } from '../../domain/plus/replay.js';
import { createRouteIndex } from '../../domain/routeIndex.js';

const SAMPLES_PER_TASK = 200;

/** Keeps touches, and the alerts of a running trip, from waiting for a long replay to load. */
function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function collectProgressSamples(positions, progressOptions) {
  const samples = [];
  for (const sample of generateProgressSamples(positions, progressOptions)) {
    samples.push(sample);
    if (samples.length % SAMPLES_PER_TASK === 0) await yieldToEventLoop();
  }
  return samples;
}

/** Reads past trips from this phone's database only, so it works offline. */
export function createHistoryService({ storage, settings, trips, routes, alerts }) {
  async function listFixes(trip, memberId) {
    const query = { tripId: trip.id, memberId, from: trip.startedAt, to: getFinishedAt(trip) };
    const positions = await storage.read((database) => listMemberPositions(database, query));
    return positions.map(pickFix);
  }

  async function readOwnDistanceM(tripId) {
    return getRecordedDistanceM(await listFixes(trips.getTrip(tripId), settings.getMemberId()));
  }

  /** Calls `onProgress` with a ratio from 0 to 1. Resolves to null if `signal` aborts it. */
  async function loadReplay(tripId, { signal, onProgress } = {}) {
    const trip = trips.getTrip(tripId);
    const route = await routes.loadRoute(tripId);
    const tripAlerts = await alerts.listAlerts(tripId);
    const progressOptions = {
      routeIndex: route && createRouteIndex(route),
      deviationM: trip.deviationM,
    };

    const tracks = [];
    for (const { memberId } of trip.members) {
      if (signal?.aborted) return null;
      const positions = await listFixes(trip, memberId);
      tracks.push({
        memberId,
        positions,
        progressSamples: await collectProgressSamples(positions, progressOptions),
        alerts: tripAlerts.filter((alert) => alert.memberId === memberId),
      });
      onProgress?.(tracks.length / trip.members.length);
    }
    return {
      ...getTimeline({ trip, tracks, alerts: tripAlerts }),
      route,
      alerts: tripAlerts,
      tracks,
    };
  }

  return { readOwnDistanceM, loadReplay };
}
