import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../global/theme.js';
import { getAlertPosition } from '../../shared/domain/alertDetails.js';
import { getTrackPositionAt } from '../../shared/domain/track.js';
import { TripMap } from '../map/TripMap.js';
import { useMapFocus } from '../map/useMapFocus.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { useIsWide } from '../ui/useIsWide.js';
import { PlaybackControls } from './PlaybackControls.js';
import { ReplayLists } from './ReplayLists.js';
import { usePlayback } from './usePlayback.js';

/** Both layouts use one element tree, so a rotation keeps the map and the playback position. */
export function ReplayPlayer({ trip, replay }) {
  const isWide = useIsWide();
  const ownMemberId = useOwnMemberId();
  const playback = usePlayback(replay);
  const { timeMs, seekTo } = playback;
  const [selectedMemberId, setSelectedMemberId] = useState(null);
  const { focus, focusPoint } = useMapFocus();

  const showOnMap = useCallback(
    (memberId, point) => {
      setSelectedMemberId(memberId);
      if (point) focusPoint(point);
    },
    [focusPoint],
  );

  const showEvent = useCallback(
    ({ occurredAt, alert }) => {
      seekTo(occurredAt);
      if (alert) showOnMap(alert.memberId, getAlertPosition(alert));
    },
    [seekTo, showOnMap],
  );

  function showTrack({ memberId, positions }) {
    showOnMap(memberId, getTrackPositionAt(positions, timeMs));
  }

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <TripMap
        route={replay.route}
        deviationM={trip.deviationM}
        members={trip.members.map((member) => ({
          ...member,
          isSelf: member.memberId === ownMemberId,
        }))}
        alerts={replay.alerts}
        tracks={replay.tracks}
        timeMs={timeMs}
        focus={focus}
        selectedMemberId={selectedMemberId}
        onSelectMember={setSelectedMemberId}
        style={isWide ? styles.leftMap : styles.topMap}
      />
      <View style={styles.fill}>
        <PlaybackControls replay={replay} playback={playback} style={styles.controls} />
        <ReplayLists
          trip={trip}
          replay={replay}
          timeMs={timeMs}
          onSelectTrack={showTrack}
          onSelectEvent={showEvent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  topMap: { height: '45%' },
  leftMap: { width: '50%' },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
