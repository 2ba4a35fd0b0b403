import { StyleSheet, View } from 'react-native';

import { colors, layouts, spacing } from '../../global/theme.js';
import { useSideInsets } from './useSideInsets.js';
import { useTabBarInset } from './useTabBarInset.js';

/** Pins a screen's main actions above the home indicator or the tab bar. */
export function Footer({ children }) {
  const paddingBottom = Math.max(useTabBarInset(), spacing.md);

  return (
    <View style={[styles.footer, useSideInsets(), { paddingBottom }]}>
      <View style={[styles.content, layouts.readableColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
