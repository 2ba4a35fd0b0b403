import { useMemo } from 'react';

import { useNow } from '../../global/useNow.js';
import { getAlertTitle, getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { pickFix } from '../../shared/domain/fixes.js';
import { MapView } from './MapView.js';

function toMapMember({ memberId, label, color, isSelf, position }) {
  return { memberId, label, color, isSelf, position: position ? pickFix(position) : null };
}

function toMapTrack({ memberId, positions }) {
  return { memberId, positions: positions.map(pickFix) };
}

function toMapAlert(alert, members) {
  const { id, memberId, type, lat, lon, raisedAt, resolvedAt } = alert;
  const member = members.find((candidate) => candidate.memberId === memberId);
  const title = getAlertTitle(alert, {
    memberLabel: getMemberLabel({ members }, memberId),
    isOwn: Boolean(member?.isSelf),
  });
  return { id, memberId, type, lat, lon, raisedAt, resolvedAt, title };
}

/**
 * A trip's route, members and alert pins. The map centers on `focus` whenever `focus.key` changes.
 *
 * For a replay, pass `tracks` (`{ memberId, positions }` each) and `timeMs`. The page then derives
 * the markers and pins of that moment, so a frame sends only the time.
 */
export function TripMap({
  route = null,
  deviationM = null,
  members = [],
  alerts = [],
  tracks,
  timeMs,
  focus = null,
  selectedMemberId = null,
  onSelectMember,
  style,
}) {
  const now = useNow();
  const mapTracks = useMemo(() => tracks?.map(toMapTrack) ?? null, [tracks]);

  const mapState = {
    route,
    deviationM,
    members: members.map(toMapMember),
    alerts: alerts.filter(({ lat }) => lat !== null).map((alert) => toMapAlert(alert, members)),
    tracks: mapTracks,
    timeMs: timeMs ?? now,
    focus,
    selectedMemberId,
  };

  return (
    <MapView
      mapState={mapState}
      onEvent={({ memberId }) => onSelectMember?.(memberId)}
      style={style}
    />
  );
}
