import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { formatPercent } from '../../shared/domain/format.js';
import { getMissingReadinessKeys, getReadinessRatio } from '../../shared/domain/readiness.js';
import { formatReadinessKeys } from '../members/memberStatus.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { useOwnReadiness } from './useOwnReadiness.js';

export function ReadinessSummary({ trip }) {
  const readiness = useOwnReadiness(trip);
  const ratio = readiness ? getReadinessRatio(readiness) : 0;
  const missingKeys = readiness ? getMissingReadinessKeys(readiness) : [];

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text role="heading" variant="label">
          Your readiness
        </Text>
        <Text variant="number">{readiness ? formatPercent(ratio) : 'Checking'}</Text>
      </View>
      <ProgressBar label="Your readiness" ratio={ratio} />
      {missingKeys.length > 0 && (
        <Text variant="metadata" color="warning">
          Needs {formatReadinessKeys(missingKeys)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
