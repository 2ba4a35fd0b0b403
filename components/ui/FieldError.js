import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  // iOS has no live regions, and neither platform announces the alert role by itself.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" variant="metadata" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
