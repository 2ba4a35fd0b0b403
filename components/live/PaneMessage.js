import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../../global/theme.js';
import { Text } from '../ui/Text.js';

/** Replaces the map or the radar. It scrolls, because large text can overflow the pane. */
export function PaneMessage({ title, message, children }) {
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <Text variant="label" style={styles.text}>
        {title}
      </Text>
      <Text variant="metadata" style={styles.text}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { backgroundColor: colors.mutedSurface },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  text: { textAlign: 'center' },
});
