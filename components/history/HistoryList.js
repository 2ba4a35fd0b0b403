import chunk from 'lodash/chunk.js';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { hasHistory } from '../../shared/domain/plus/history.js';
import { useTripSections } from '../trips/useTripSections.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { GridRow } from '../ui/GridRow.js';
import { LoadingState } from '../ui/LoadingState.js';
import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { HistoryCard } from './HistoryCard.js';

export function HistoryList({ onOpenTrip }) {
  const { sections, pastTripsStatus, reloadPastTrips } = useTripSections();
  const columnCount = useIsWide() ? 2 : 1;
  const paddingBottom = useTabBarInset() + spacing.lg;

  if (pastTripsStatus === 'loading') return <LoadingState label="Opening your history" />;
  if (pastTripsStatus === 'failed') {
    return (
      <EmptyState icon="alert-circle-outline" tone="warning" title="Your history did not open">
        <Button label="Try again" onPress={reloadPastTrips} />
      </EmptyState>
    );
  }

  const trips = sections.flatMap((section) => section.data).filter(hasHistory);
  return (
    <FlatList
      data={chunk(trips, columnCount)}
      keyExtractor={(rowTrips) => rowTrips[0].id}
      renderItem={({ item: rowTrips }) => (
        <GridRow columnCount={columnCount}>
          {rowTrips.map((trip) => (
            <HistoryCard key={trip.id} trip={trip} onPress={() => onOpenTrip(trip.id)} />
          ))}
        </GridRow>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title="No past trips yet"
          message="When a trip ends, you can replay it here and see everything that happened."
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
