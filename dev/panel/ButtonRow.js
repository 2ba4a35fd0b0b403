import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';

export function ButtonRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
