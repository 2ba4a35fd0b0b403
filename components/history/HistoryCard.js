import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { formatCount, formatDistance, formatElevation } from '../../shared/domain/format.js';
import { RouteThumbnail } from '../trips/RouteThumbnail.js';
import { joinDetails } from '../trips/tripText.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { formatTripPeriod } from './historyText.js';
import { useOwnDistanceM } from './useOwnDistanceM.js';

function formatRouteSummary({ lengthM, ascentM }, units) {
  return joinDetails(
    `${formatDistance(lengthM, units)} route`,
    ascentM !== null && `${formatElevation(ascentM, units)} ascent`,
  );
}

export function HistoryCard({ trip, onPress }) {
  const units = useServiceState('settings', (state) => state.units);
  const distanceM = useOwnDistanceM(trip.id);
  const { routeSummary } = trip;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.row}>
        <RouteThumbnail path={routeSummary?.thumbnailPath} size={64} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {trip.name}
          </Text>
          <Text variant="metadata">{formatTripPeriod(trip)}</Text>
          <Text variant="metadata">
            {joinDetails(
              formatCount(trip.members.length, 'hiker'),
              distanceM > 0 && `${formatDistance(distanceM, units)} recorded`,
            )}
          </Text>
          {routeSummary && (
            <Text variant="metadata">{formatRouteSummary(routeSummary, units)}</Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
