import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  if (!message) return null;

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" aria-live="polite" variant="metadata" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
