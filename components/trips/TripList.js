import chunk from 'lodash/chunk.js';
import { SectionList, StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { GridRow } from '../ui/GridRow.js';
import { Section } from '../ui/Section.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { TripCard } from './TripCard.js';

export function TripList({ sections, header, emptyState, onOpenTrip }) {
  const columnCount = useIsWide() ? 2 : 1;
  const paddingBottom = useTabBarInset() + spacing.lg;

  return (
    <SectionList
      sections={sections.map(({ title, trips }) => ({
        key: title,
        data: chunk(trips, columnCount),
      }))}
      keyExtractor={(rowTrips) => rowTrips[0].id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <Section title={section.key} style={styles.title} />}
      renderItem={({ item: rowTrips }) => (
        <GridRow columnCount={columnCount} style={styles.row}>
          {rowTrips.map((trip) => (
            <TripCard key={trip.id} trip={trip} onPress={() => onOpenTrip(trip.id)} />
          ))}
        </GridRow>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  title: { marginTop: 14 },
  row: { marginTop: spacing.sm },
});
