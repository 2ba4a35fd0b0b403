import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Section } from '../ui/Section.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { TripCard } from './TripCard.js';

/** A wide window shows the first of `sections` in its left half and the others in its right half. */
export function TripList({ sections, header, emptyState, onOpenTrip }) {
  const isSplit = useIsWide() && sections.length > 0;
  const paddingBottom = useTabBarInset() + spacing.lg;

  const listProps = {
    stickySectionHeadersEnabled: false,
    renderSectionHeader: ({ section }) => <Section title={section.key} style={styles.title} />,
    renderItem: ({ item: trip }) => (
      <TripCard trip={trip} onPress={() => onOpenTrip(trip.id)} style={styles.card} />
    ),
    style: styles.pane,
    contentContainerStyle: [styles.content, { paddingBottom }],
  };

  return (
    <View style={styles.panes}>
      <SectionList
        {...listProps}
        sections={isSplit ? sections.slice(0, 1) : sections}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {isSplit && <SectionList {...listProps} sections={sections.slice(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  title: { marginTop: 14 },
  card: { marginTop: spacing.sm },
});
