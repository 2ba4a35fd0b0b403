import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { describeEvent } from './eventText.js';

export const EventRow = memo(function EventRow({ event, trip, onSelect }) {
  const ownMemberId = useOwnMemberId();
  const { icon, color, title, details } = describeEvent(event, { trip, ownMemberId });

  return (
    <Touchable
      accessibilityHint="Shows this moment in the replay"
      onPress={() => onSelect(event)}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="metadata">{formatTimeOrDateTime(event.occurredAt, trip.startedAt)}</Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="metadata">
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  body: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
