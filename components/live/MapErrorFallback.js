import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

export function MapErrorFallback({ onRetry }) {
  return (
    <View style={styles.container}>
      <Text variant="label">The map could not be shown</Text>
      <Text variant="metadata">Radar, alerts and SOS do not need it.</Text>
      <Button label="Reload map" variant="text" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.mapGround,
  },
});
