import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { listTripEvents } from '../../shared/domain/plus/history.js';
import { findMember } from '../../shared/domain/trip.js';
import { Divider } from '../ui/Divider.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { EventRow } from './EventRow.js';
import { MemberProgressRow } from './MemberProgressRow.js';

const LIST_OPTIONS = [
  { value: 'team', label: 'Team' },
  { value: 'events', label: 'Events' },
];

/** Switches between the team at `timeMs` and the events of the whole trip. */
export function ReplayLists({ trip, replay, timeMs, onSelectTrack, onSelectEvent }) {
  const [listName, setListName] = useState('team');
  const paddingBottom = useTabBarInset();
  const events = useMemo(() => listTripEvents(trip, replay.alerts), [trip, replay]);

  const listPropsByName = {
    team: {
      data: replay.tracks,
      keyExtractor: (track) => track.memberId,
      renderItem: ({ item: track }) => (
        <MemberProgressRow
          member={findMember(trip, track.memberId)}
          track={track}
          route={replay.route}
          timeMs={timeMs}
          onSelect={onSelectTrack}
        />
      ),
    },
    events: {
      data: events,
      renderItem: ({ item: event }) => (
        <EventRow event={event} trip={trip} onSelect={onSelectEvent} />
      ),
    },
  };

  return (
    <FlatList
      {...listPropsByName[listName]}
      // Every mounted team row renders on every frame.
      windowSize={3}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <SegmentedControl
          label="List"
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
          style={styles.picker}
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
  picker: { marginTop: spacing.sm, marginHorizontal: spacing.md },
});
