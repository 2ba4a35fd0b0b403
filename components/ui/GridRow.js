import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';

/** Lays the array `children` out in `columnCount` equal columns, also when it is shorter. */
export function GridRow({ columnCount, style, children }) {
  return (
    <View style={[styles.row, style]}>
      {range(columnCount).map((index) => (
        <View key={index} style={styles.cell}>
          {children[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxl },
  cell: { flex: 1 },
});
