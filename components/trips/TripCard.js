import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors, radii, spacing } from '../../global/theme.js';
import { formatCount, formatDistance } from '../../shared/domain/format.js';
import {
  getCurrentMembers,
  getPendingAction,
  isPastTrip,
  isTrackable,
} from '../../shared/domain/trip.js';
import { Badge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { RouteThumbnail } from './RouteThumbnail.js';
import { formatTripTime, getTripBadge, joinDetails } from './tripText.js';
import { useOpenAlerts } from './useOpenAlerts.js';

const PENDING_LABELS = {
  create: 'Not online yet',
  start: 'Start not sent yet',
  end: 'End not sent yet',
  leave: 'Team not told yet',
};

function getMostUrgentBadge({ trip, openAlerts, isSharing }) {
  if (openAlerts.some((alert) => alert.type === 'sos')) return { label: 'SOS', tone: 'danger' };
  if (isTrackable(trip) && !isSharing) return { label: 'Not sharing', tone: 'warning' };
  if (openAlerts.length > 0) {
    return { label: formatCount(openAlerts.length, 'alert'), tone: 'warning' };
  }
  return getTripBadge(trip);
}

export function TripCard({ trip, onPress, style }) {
  const { clock } = useServices();
  const units = useServiceState('settings', (state) => state.units);
  const isCurrent = useServiceState('trips', (state) => state.currentTripId === trip.id);
  const isBlocked = useServiceState('tracking', (state) => state.mode === 'blocked');
  const openAlerts = useOpenAlerts(trip.id);

  const pendingAction = getPendingAction(trip);
  const inactiveVariant = isPastTrip(trip) ? 'past' : 'upcoming';
  const detailColor = isCurrent ? 'onBrand' : 'secondaryText';

  return (
    <Touchable onPress={onPress} style={[styles.card, !isCurrent && styles.outlined, style]}>
      {isCurrent && (
        <LinearGradient
          colors={[colors.action, colors.brand]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <RouteThumbnail
        path={trip.routeSummary?.thumbnailPath}
        variant={isCurrent ? 'active' : inactiveVariant}
      />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" color={isCurrent ? 'onBrand' : 'text'} numberOfLines={2}>
            {trip.name}
          </Text>
          <Text variant="metadata" color={detailColor}>
            {formatTripTime(trip, clock.now())}
          </Text>
          <Text variant="metadata" color={detailColor}>
            {joinDetails(
              trip.routeSummary && formatDistance(trip.routeSummary.lengthM, units),
              formatCount(getCurrentMembers(trip).length, 'hiker'),
            )}
          </Text>
        </View>
        <Badge {...getMostUrgentBadge({ trip, openAlerts, isSharing: isCurrent && !isBlocked })} />
        {pendingAction && (
          <Badge tone="warning" icon="cloud-off-outline" label={PENDING_LABELS[pendingAction]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  outlined: { padding: spacing.md - 1, borderWidth: 1, borderColor: colors.border },
  // A badge wraps below the texts when the two do not fit on one line.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexBasis: 130 },
});
