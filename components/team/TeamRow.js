import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { formatBearing } from '../../shared/domain/format.js';
import { isLowBattery } from '../../shared/domain/readiness.js';
import { getRelativePosition } from '../../shared/domain/teamStatus.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { MemberAvatar } from './MemberAvatar.js';
import {
  formatBattery,
  formatLastUpdate,
  formatRelativeDistance,
  STATUS_BADGES,
} from './teamText.js';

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

  const relativePosition = getRelativePosition({ position, ownPosition, now });
  const distanceText = relativePosition && formatRelativeDistance(relativePosition, units);
  const bearingText = relativePosition && formatBearing(relativePosition.bearingDeg);
  const updateText = formatLastUpdate(position, now);
  const batteryLevel = position?.battery ?? null;
  const batteryText = batteryLevel === null ? null : formatBattery(batteryLevel);
  const accessibleName = [
    label,
    STATUS_BADGES[status].label,
    distanceText,
    bearingText,
    updateText,
    batteryText && `battery ${batteryText}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={accessibleName} onPress={() => onSelect(memberId)} style={styles.row}>
      <MemberAvatar label={label} color={color} isFresh={isFresh} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.identity}>
            <Text variant="label" style={styles.name}>
              {label}
            </Text>
            <Badge {...STATUS_BADGES[status]} />
          </View>
          {relativePosition && (
            <Text variant="number" color={relativePosition.isApproximate ? 'warning' : 'text'}>
              {distanceText}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="metadata" style={styles.texts}>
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
          {relativePosition && (
            <View style={styles.bearing}>
              <Icon
                name="navigation"
                size={14}
                color="secondaryText"
                style={{ transform: [{ rotate: `${Math.round(relativePosition.bearingDeg)}deg` }] }}
              />
              <Text variant="metadata">{bearingText}</Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
