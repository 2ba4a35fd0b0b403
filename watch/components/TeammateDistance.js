import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatAge } from '../../shared/domain/format.js';
import { STALE_AFTER_MS } from '../../shared/domain/trip.js';
import { WatchText } from './WatchText.js';

/** `teammate` is the summary's `nearestTeammate` or `sosSender`; `missingText` replaces a null one. */
export function TeammateDistance({ teammate, missingText, summaryAgeMs, linkStatus }) {
  if (!teammate) {
    return (
      <WatchText color="warning" style={styles.missing}>
        {missingText}
      </WatchText>
    );
  }

  const { label, distanceText, bearingText } = teammate;
  const ageMs = teammate.ageMs + summaryAgeMs;
  const isStale = ageMs > STALE_AFTER_MS;
  const color = isStale || linkStatus !== 'connected' ? 'secondaryText' : 'text';

  return (
    <>
      <View style={[styles.row, styles.offset]}>
        <WatchText variant="largeNumber" color={color}>
          {distanceText}
        </WatchText>
        {bearingText && (
          <WatchText variant="number" color={color}>
            {bearingText}
          </WatchText>
        )}
      </View>
      <View style={styles.row}>
        <WatchText color={color} numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
          {label}
        </WatchText>
        <WatchText
          variant="metadata"
          color={isStale ? 'warning' : 'secondaryText'}
          style={styles.age}
        >
          {`${formatAge(ageMs)} ${isStale ? 'old' : 'ago'}`}
        </WatchText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  missing: { marginVertical: spacing.xs },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
  offset: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
