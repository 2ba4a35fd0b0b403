// A track is everything derived from one member's positions, in recordedAt order. An episode is
// one stretch of a track during which an alert rule holds.
import { isStationary, reduceAnchor } from '../cadence.js';
import { isGap, MOVEMENT_RADIUS_M } from '../fixes.js';
import { reduceRouteProgress } from '../routeProgress.js';
import { reduceNoMovement } from './noMovement.js';
import { reduceRouteDeviation } from './routeDeviation.js';

export const TRACK_ALERT_TYPES = ['no_movement', 'route_deviation'];

const REDUCERS = { no_movement: reduceNoMovement };
const REDUCERS_WITH_ROUTE = {
  ...REDUCERS,
  route_deviation: reduceRouteDeviation,
  progress: reduceRouteProgress,
};

export const EMPTY_TRACK = {
  positionCount: 0,
  newest: null,
  /** The position before `newest`, or null if a gap lies between them. */
  previous: null,
  anchor: null,
  isMoving: null,
  states: {},
  openEpisodes: [],
};

function reduceMotion(track, position) {
  if (track.newest === null || isGap(track.newest, position)) {
    return { previous: null, anchor: position, isMoving: null };
  }
  const radiusM = MOVEMENT_RADIUS_M + Math.max(track.anchor.accuracyM, position.accuracyM);
  const anchor = reduceAnchor(track.anchor, position, radiusM);
  const isMoving = anchor === position || (!isStationary(anchor, position) && track.isMoving);
  return { previous: track.newest, anchor, isMoving };
}

function reduceStates(previousStates, position, { onError, ...settings }) {
  const states = { ...previousStates };
  const reducers = settings.routeIndex ? REDUCERS_WITH_ROUTE : REDUCERS;
  for (const [name, reduceState] of Object.entries(reducers)) {
    try {
      states[name] = reduceState(states[name], position, settings);
    } catch (error) {
      onError(error);
    }
  }
  return states;
}

/** `options` is { noMovementMin, deviationM, routeIndex, onError }. */
export function reduceTrack(track, position, options) {
  const states = reduceStates(track.states, position, options);
  const openEpisodes = TRACK_ALERT_TYPES.filter((type) => states[type]?.isAlerting).map(
    (type) =>
      track.openEpisodes.find((episode) => episode.type === type) ?? {
        type,
        position,
        raisedAt: position.recordedAt,
        resolvedAt: null,
      },
  );
  const closedEpisodes = track.openEpisodes
    .filter((episode) => !openEpisodes.includes(episode))
    .map((episode) => ({ ...episode, resolvedAt: position.recordedAt }));
  return {
    track: {
      ...reduceMotion(track, position),
      positionCount: track.positionCount + 1,
      newest: position,
      states,
      openEpisodes,
    },
    closedEpisodes,
  };
}

/**
 * Gives `track` the route deviation of `outdatedTrack`, if any, so that positions from before a
 * change of the route or of `deviationM` do not begin one.
 */
export function carryOverDeviation(track, outdatedTrack) {
  const type = 'route_deviation';
  return {
    ...track,
    states: { ...track.states, [type]: outdatedTrack.states[type] },
    openEpisodes: [
      ...track.openEpisodes.filter((episode) => episode.type !== type),
      ...outdatedTrack.openEpisodes.filter((episode) => episode.type === type),
    ],
  };
}
