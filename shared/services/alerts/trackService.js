import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { createStore } from 'zustand/vanilla';

import { CLOCK_TOLERANCE_MS } from '../../../functions/contract/time.js';
import { readLatestCheckpoint, saveCheckpoint } from '../../data/checkpointRepository.js';
import { listMemberPositions } from '../../data/positionRepository.js';
import { EMPTY_TRACK, reduceTrack } from '../../domain/alerts/track.js';
import { createRouteIndex } from '../../domain/routeIndex.js';
import { getTrackingStartedAt } from '../../domain/trip.js';
import { logError } from '../tasks.js';

const POSITIONS_PER_CHECKPOINT = 60;
// Increment when a reducer's state changes shape, so that older checkpoints are ignored.
const CHECKPOINT_FORMAT = 1;

function getSettingsKey(trip, route) {
  const { id, noMovementMin, deviationM, routeRevision } = trip;
  const startedAt = getTrackingStartedAt(trip);
  return [
    CHECKPOINT_FORMAT,
    id,
    startedAt,
    noMovementMin,
    deviationM,
    routeRevision,
    route?.lengthM,
  ].join();
}

function summarizeTrack({ isMoving, states: { progress } }) {
  const hasProgress = progress !== undefined && progress.progressM !== null;
  return {
    isMoving,
    progress: hasProgress
      ? pick(progress, ['progressM', 'remainingM', 'isOnRoute', 'isReversed'])
      : null,
  };
}

/** Derives the track of each member of the current trip from the stored positions. */
export function createTrackService({ storage, routes, positions, clock }) {
  const store = createStore(() => ({ tracksByMemberId: {} }));
  const tracksByMemberId = new Map();
  let context = null;

  function clearTracks() {
    if (context === null) return;
    context = null;
    tracksByMemberId.clear();
    positions.clearNewestPositions();
    store.setState({ tracksByMemberId: {} });
  }

  async function updateContext(trip) {
    if (context?.tripId !== trip.id) clearTracks();
    const route = await routes.loadRoute(trip.id);
    const settingsKey = getSettingsKey(trip, route);
    if (context?.settingsKey === settingsKey) return;
    tracksByMemberId.clear();
    context = {
      tripId: trip.id,
      startedAt: getTrackingStartedAt(trip),
      settingsKey,
      reducerOptions: {
        ...pick(trip, ['noMovementMin', 'deviationM']),
        routeIndex: route && createRouteIndex(route),
        onError: logError,
      },
    };
  }

  async function extendTrack(initialTrack, newPositions) {
    const { settingsKey, reducerOptions } = context;
    const closedEpisodes = [];
    let track = initialTrack;
    for (const position of newPositions) {
      const result = reduceTrack(track, position, reducerOptions);
      track = result.track;
      closedEpisodes.push(...result.closedEpisodes);
      if (track.positionCount % POSITIONS_PER_CHECKPOINT === 0) {
        const checkpoint = { track, settingsKey };
        await storage.writeOrDefer((database) => saveCheckpoint(database, checkpoint));
      }
    }
    return { track, closedEpisodes };
  }

  /** Storing a position deletes the checkpoints after it, so the latest one is always valid. */
  async function replayTrack(memberId) {
    const { tripId, startedAt, settingsKey } = context;
    const query = { tripId, memberId, settingsKey, to: clock.now() + CLOCK_TOLERANCE_MS };
    const [checkpoint, laterPositions] = await storage.read(async (database) => {
      const track = await readLatestCheckpoint(database, query);
      const from = track ? track.newest.recordedAt + 1 : startedAt;
      return [track, await listMemberPositions(database, { ...query, from })];
    });
    return extendTrack(checkpoint ?? EMPTY_TRACK, laterPositions);
  }

  async function deriveTrack(memberId, newPositions) {
    const track = tracksByMemberId.get(memberId);
    // After a restart or a change of thresholds or route, the past is not judged again.
    if (!track) return { ...(await replayTrack(memberId)), closedEpisodes: [] };
    const isInOrder = newPositions[0].recordedAt > (track.newest?.recordedAt ?? context.startedAt);
    return isInOrder ? extendTrack(track, newPositions) : replayTrack(memberId);
  }

  function publishTrack(memberId, track) {
    tracksByMemberId.set(memberId, track);
    if (track.newest === null) return;
    positions.setNewestPosition(track.newest);
    const summaries = store.getState().tracksByMemberId;
    const summary = summarizeTrack(track);
    if (!isEqual(summary, summaries[memberId])) {
      store.setState({ tracksByMemberId: { ...summaries, [memberId]: summary } });
    }
  }

  /**
   * Brings the tracks up to date with `newPositions`, which are stored already and in recordedAt
   * order. Returns { memberId, episodes } for each track that changed.
   */
  async function updateTracks(trip, newPositions) {
    await updateContext(trip);
    const positionsByMemberId = groupBy(newPositions, 'memberId');
    const updates = [];
    for (const { memberId } of trip.members) {
      if (tracksByMemberId.has(memberId) && !positionsByMemberId[memberId]) continue;
      try {
        const { track, closedEpisodes } = await deriveTrack(
          memberId,
          positionsByMemberId[memberId],
        );
        publishTrack(memberId, track);
        updates.push({ memberId, episodes: [...closedEpisodes, ...track.openEpisodes] });
      } catch (error) {
        tracksByMemberId.delete(memberId);
        logError(error);
      }
    }
    return updates;
  }

  return {
    store,
    updateTracks,
    clearTracks,
    getTrack: (memberId) => tracksByMemberId.get(memberId),
  };
}
