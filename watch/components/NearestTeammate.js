import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatAge } from '../../shared/domain/format.js';
import { STALE_AFTER_MS } from '../../shared/domain/trip.js';
import { WatchText } from './WatchText.js';

export function NearestTeammate({ summary, summaryAgeMs, linkStatus }) {
  if (!summary.nearestTeammate) {
    return (
      <WatchText color="warning" style={styles.missing}>
        {summary.hasOwnPosition ? 'No teammate position' : 'Phone has no position'}
      </WatchText>
    );
  }

  const { label, distanceText, bearingText } = summary.nearestTeammate;
  const ageMs = summary.nearestTeammate.ageMs + summaryAgeMs;
  const isStale = ageMs > STALE_AFTER_MS;
  const color = isStale || linkStatus !== 'connected' ? 'secondaryText' : 'text';

  return (
    <>
      <View style={[styles.row, styles.offset]}>
        <WatchText variant="largeNumber" color={color}>
          {distanceText}
        </WatchText>
        <WatchText variant="number" color={color}>
          {bearingText}
        </WatchText>
      </View>
      <View style={styles.row}>
        <WatchText
          aria-label={`Nearest teammate: ${label}`}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </WatchText>
        <WatchText
          variant="metadata"
          color={isStale ? 'warning' : 'secondaryText'}
          style={styles.age}
        >
          {`${isStale ? 'stale, ' : ''}${formatAge(ageMs)} ago`}
        </WatchText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  missing: { marginVertical: spacing.md },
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
