import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatPercent } from '../../shared/domain/format.js';
import { getReadinessRatio } from '../../shared/domain/readiness.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { useOwnReadiness } from './useOwnReadiness.js';

export function ReadinessSummary({ trip }) {
  const readiness = useOwnReadiness(trip);
  const ratio = readiness ? getReadinessRatio(readiness) : 0;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text role="heading" variant="label">
          Your readiness
        </Text>
        <Text variant="number">{readiness ? formatPercent(ratio) : 'Checking'}</Text>
      </View>
      <ProgressBar label="Your readiness" ratio={ratio} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
