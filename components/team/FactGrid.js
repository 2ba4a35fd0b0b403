import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { useHasLargeText } from './useHasLargeText.js';

/** Shows `facts` ({ label, value, isWarning }) in two columns, or in one with large text. */
export function FactGrid({ facts }) {
  const hasLargeText = useHasLargeText();

  if (facts.length === 0) return null;

  return (
    <Card isPadded style={styles.grid}>
      {facts.map(({ label, value, isWarning }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={hasLargeText ? styles.fullRow : styles.halfRow}
        >
          <Text variant="metadata">{label}</Text>
          <Text variant="number" color={isWarning ? 'warning' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  fullRow: { width: '100%' },
});
