import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { formatCount, formatDistance } from '../../shared/domain/format.js';
import {
  getCurrentMembers,
  getPendingAction,
  isPastTrip,
  isTrackable,
} from '../../shared/domain/trip.js';
import { useIsTrackingBlocked } from '../status/useIsTrackingBlocked.js';
import { Badge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { RouteThumbnail } from './RouteThumbnail.js';
import { formatTripTime, getTripBadge, joinDetails } from './tripText.js';
import { useIsCurrentTrip } from './useIsCurrentTrip.js';
import { useOpenAlerts } from './useOpenAlerts.js';

/** A badge wraps below the texts when it would leave them less than this width. */
const MIN_TEXT_WIDTH = 130;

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
  const { fontScale } = useWindowDimensions();
  const units = useServiceState('settings', (state) => state.units);
  const isCurrent = useIsCurrentTrip(trip.id);
  const isBlocked = useIsTrackingBlocked();
  const openAlerts = useOpenAlerts(trip.id);

  const pendingAction = getPendingAction(trip);
  const inactiveVariant = isPastTrip(trip) ? 'past' : 'upcoming';
  const members = isPastTrip(trip) ? trip.members : getCurrentMembers(trip);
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
      {fontScale <= sizes.maxChromeFontScale && (
        <RouteThumbnail
          path={trip.routeSummary?.thumbnailPath}
          variant={isCurrent ? 'active' : inactiveVariant}
        />
      )}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text
            variant="label"
            color={isCurrent ? 'onBrand' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {trip.name}
          </Text>
          <Text variant="metadata" color={detailColor}>
            {formatTripTime(trip, clock.now())}
          </Text>
          <Text variant="metadata" color={detailColor}>
            {joinDetails(
              trip.routeSummary && formatDistance(trip.routeSummary.lengthM, units),
              formatCount(members.length, 'hiker'),
            )}
          </Text>
          {pendingAction && (
            <Badge
              tone="warning"
              icon="cloud-off-outline"
              label={PENDING_LABELS[pendingAction]}
              style={styles.pendingBadge}
            />
          )}
        </View>
        <Badge {...getMostUrgentBadge({ trip, openAlerts, isSharing: isCurrent && !isBlocked })} />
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
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
  pendingBadge: { maxWidth: '100%', alignSelf: 'flex-start', marginTop: spacing.xs },
  name: { textAlign: 'left' },
});
