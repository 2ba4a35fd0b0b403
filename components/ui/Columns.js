import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { useIsWide } from './useIsWide.js';

/** Stacks `first` above `second`. A wide window sets them side by side, split at its middle. */
export function Columns({ first, second }) {
  const isWide = useIsWide();
  const columnStyle = [styles.column, isWide && styles.half];

  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxl },
  column: { gap: spacing.lg },
  half: { flex: 1 },
});
