import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';

export function PanelRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
