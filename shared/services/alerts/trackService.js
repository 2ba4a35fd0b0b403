import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { createStore } from 'zustand/vanilla';

import { CLOCK_TOLERANCE_MS } from '../../../functions/contract/time.js';
import { readLatestCheckpoint, saveCheckpoint } from '../../data/checkpointRepository.js';
import { listMemberPositions } from '../../data/positionRepository.js';
import { carryOverDeviation, EMPTY_TRACK, reduceTrack } from '../../domain/alerts/track.js';
import { createRouteIndex } from '../../domain/routeIndex.js';
import { getTrackingStartedAt } from '../../domain/trip.js';
import { logError } from '../tasks.js';

const POSITIONS_PER_CHECKPOINT = 60;
// Increment when a reducer's state changes shape, so that older checkpoints are ignored.
const CHECKPOINT_FORMAT = 1;

function getSettingsKey(trip, route) {
  const { id, noMovementMin, deviationM, routeRevision } = trip;
  return [CHECKPOINT_FORMAT, id, noMovementMin, deviationM, routeRevision, route?.lengthM].join();
}

/** A rejoin starts a new track. An organizer's `joinedAt` can be later than an offline start. */
function getTrackStartedAt(trip, { role, joinedAt }) {
  return Math.max(getTrackingStartedAt(trip), role === 'organizer' ? 0 : joinedAt);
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
  const settingsKeysByMemberId = new Map();
  let context = null;

  function clearTracks() {
    if (context === null) return;
    context = null;
    tracksByMemberId.clear();
    settingsKeysByMemberId.clear();
    positions.clearNewestPositions();
    store.setState({ tracksByMemberId: {} });
  }

  async function updateContext(trip) {
    if (context?.tripId !== trip.id) clearTracks();
    const route = await routes.loadRoute(trip.id);
    const settingsKey = getSettingsKey(trip, route);
    if (context?.settingsKey === settingsKey) return;
    context = {
      tripId: trip.id,
      settingsKey,
      reducerOptions: {
        ...pick(trip, ['noMovementMin', 'deviationM']),
        routeIndex: route && createRouteIndex(route),
        onError: logError,
      },
    };
  }

  function getTrackScope(trip, member) {
    const startedAt = getTrackStartedAt(trip, member);
    const settingsKey = [context.settingsKey, startedAt].join();
    return { tripId: trip.id, memberId: member.memberId, startedAt, settingsKey };
  }

  function hasCurrentTrack({ memberId, settingsKey }) {
    return settingsKeysByMemberId.get(memberId) === settingsKey;
  }

  function writeCheckpoint(track, { settingsKey }) {
    return storage.writeOrDefer((database) => saveCheckpoint(database, { track, settingsKey }));
  }

  async function extendTrack(initialTrack, newPositions, scope) {
    const closedEpisodes = [];
    let track = initialTrack;
    for (const position of newPositions) {
      const result = reduceTrack(track, position, context.reducerOptions);
      track = result.track;
      closedEpisodes.push(...result.closedEpisodes);
      if (track.positionCount % POSITIONS_PER_CHECKPOINT === 0) await writeCheckpoint(track, scope);
    }
    return { track, closedEpisodes };
  }

  /** Storing a position deletes the checkpoints after it, so the latest one is always valid. */
  async function replayTrack(scope) {
    const query = { ...scope, to: clock.now() + CLOCK_TOLERANCE_MS };
    const [checkpoint, laterPositions] = await storage.read(async (database) => {
      const track = await readLatestCheckpoint(database, query);
      const from = track ? track.newest.recordedAt + 1 : scope.startedAt;
      return [track, await listMemberPositions(database, { ...query, from })];
    });
    return extendTrack(checkpoint ?? EMPTY_TRACK, laterPositions, scope);
  }

  /** After a restart or a change of thresholds or route, the past is not judged again. */
  async function rebuildTrack(scope) {
    const outdatedTrack = tracksByMemberId.get(scope.memberId);
    let { track } = await replayTrack(scope);
    if (outdatedTrack && track.states.route_deviation?.isAlerting) {
      track = carryOverDeviation(track, outdatedTrack);
      await writeCheckpoint(track, scope);
    }
    return { track, closedEpisodes: [] };
  }

  async function deriveTrack(scope, newPositions) {
    if (!hasCurrentTrack(scope)) return rebuildTrack(scope);
    const track = tracksByMemberId.get(scope.memberId);
    const isInOrder = newPositions[0].recordedAt > (track.newest?.recordedAt ?? scope.startedAt);
    return isInOrder ? extendTrack(track, newPositions, scope) : replayTrack(scope);
  }

  function publishTrack({ memberId, settingsKey }, track) {
    tracksByMemberId.set(memberId, track);
    settingsKeysByMemberId.set(memberId, settingsKey);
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
    for (const scope of trip.members.map((member) => getTrackScope(trip, member))) {
      const { memberId } = scope;
      if (hasCurrentTrack(scope) && !positionsByMemberId[memberId]) continue;
      try {
        const { track, closedEpisodes } = await deriveTrack(scope, positionsByMemberId[memberId]);
        publishTrack(scope, track);
        updates.push({ memberId, episodes: [...closedEpisodes, ...track.openEpisodes] });
      } catch (error) {
        settingsKeysByMemberId.delete(memberId);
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
