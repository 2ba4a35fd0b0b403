import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../global/theme.js';

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
});
