import { getTrackPositionAt } from '../shared/domain/track.js';

export const INITIAL_STATE = {
  units: 'metric',
  timeMs: 0,
  packages: [],
  route: null,
  deviationM: null,
  members: [],
  alerts: [],
  tracks: null,
  drawnPoints: null,
  selectedMemberId: null,
  focus: null,
  overviewBounds: null,
  initialTeamZoom: 14,
  hasButtons: true,

  // The map derives the rest.
  referenceLon: null,
  locatedMembers: [],
};

/** Returns the members who have a position. With `tracks`, that is their position at `timeMs`. */
function getLocatedMembers({ members, tracks, timeMs }) {
  const getPosition = ({ memberId, position }) => {
    const track = tracks?.find((candidate) => candidate.memberId === memberId);
    return track ? getTrackPositionAt(track.positions, timeMs) : position;
  };
  return members
    .map((member) => ({ ...member, position: getPosition(member) }))
    .filter((member) => member.position);
}

export function getNextState(state, changes) {
  const nextState = { ...state, ...changes };
  const locatedMembers = getLocatedMembers(nextState);
  const referenceLon =
    nextState.route?.points[0].lon ??
    state.referenceLon ??
    nextState.tracks?.find((track) => track.positions.length > 0)?.positions[0].lon ??
    locatedMembers[0]?.position.lon ??
    null;
  return { ...nextState, locatedMembers, referenceLon };
}
