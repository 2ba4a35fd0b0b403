import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../global/theme.js';
import { Text } from './Text.js';

export function LoadingState({ label }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text variant="metadata">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
