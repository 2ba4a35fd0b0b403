import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Text } from './Text.js';

export function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Text role="heading" variant="caption" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { letterSpacing: 0.5, textTransform: 'uppercase' },
});
