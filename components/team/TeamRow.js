import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { formatDistance } from '../../shared/domain/format.js';
import { isLowBattery } from '../../shared/domain/readiness.js';
import {
  formatRelativeBearing,
  formatRelativeDistance,
  getRelativePosition,
  isImprecise,
} from '../../shared/domain/teamStatus.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { MemberAvatar } from './MemberAvatar.js';
import { formatBattery, formatLastUpdate, STATUS_BADGES } from './teamText.js';
import { useHasLargeText } from './useHasLargeText.js';

function getDistanceColor({ isApproximate }, isFresh) {
  if (isApproximate) return 'warning';
  return isFresh ? 'text' : 'secondaryText';
}

/** Takes the fields of a team entry as separate props, so that `memo` can compare them. */
export const TeamRow = memo(function TeamRow({
  memberId,
  label,
  color,
  status,
  position,
  isFresh,
  ownPosition,
  now,
  onSelect,
}) {
  const units = useServiceState('settings', (state) => state.units);
  const isStacked = useHasLargeText();

  const relativePosition = getRelativePosition({ position, ownPosition, now });
  const distanceText = relativePosition && formatRelativeDistance(relativePosition, units);
  const bearingText = relativePosition && formatRelativeBearing(relativePosition);
  const updateText = formatLastUpdate(position, now);
  const batteryLevel = position?.battery ?? null;
  const batteryText = batteryLevel !== null && formatBattery(batteryLevel);
  const accuracyText =
    position && isImprecise(position) && `Accurate to ${formatDistance(position.accuracyM, units)}`;
  const accessibleName = [
    label,
    STATUS_BADGES[status].label,
    distanceText,
    bearingText,
    updateText,
    batteryText && `battery ${batteryText}`,
    accuracyText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={accessibleName} onPress={() => onSelect(memberId)} style={styles.row}>
      <MemberAvatar label={label} color={color} isFresh={isFresh} />
      <View style={[styles.fill, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.fill}>
          <View style={styles.wrappingLine}>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            <Badge {...STATUS_BADGES[status]} />
          </View>
          <Text variant="metadata">
            {updateText}
            {batteryText && ' · '}
            {isLowBattery(batteryLevel) ? (
              <Text variant="badge" color="warning">
                {batteryText}
              </Text>
            ) : (
              batteryText
            )}
          </Text>
          {accuracyText && (
            <Text variant="metadata" color="warning">
              {accuracyText}
            </Text>
          )}
        </View>
        {relativePosition && (
          <View style={isStacked ? styles.wrappingLine : styles.rightColumn}>
            <Text variant="number" color={getDistanceColor(relativePosition, isFresh)}>
              {distanceText}
            </Text>
            {bearingText && (
              <View style={styles.bearing}>
                <Icon
                  name="navigation"
                  size={14}
                  color="secondaryText"
                  style={{
                    transform: [{ rotate: `${Math.round(relativePosition.bearingDeg)}deg` }],
                  }}
                />
                <Text variant="metadata">{bearingText}</Text>
              </View>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.xs },
  rightColumn: { alignItems: 'flex-end' },
  wrappingLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
