import { StyleSheet, View } from 'react-native';

import { colors, layouts, spacing } from '../../global/theme.js';
import { useIsWide } from './useIsWide.js';
import { useSideInsets } from './useSideInsets.js';
import { useTabBarInset } from './useTabBarInset.js';

/** Pins a screen's main actions above the home indicator or the tab bar. */
export function Footer({ isFullWidth, children }) {
  const isSplit = useIsWide() && isFullWidth;
  const paddingBottom = Math.max(useTabBarInset(), spacing.md);

  return (
    <View style={[styles.footer, useSideInsets(), { paddingBottom }]}>
      <View style={[styles.content, isSplit ? styles.rightHalf : layouts.readableColumn]}>
        {children}
      </View>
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
  rightHalf: { width: '50%', alignSelf: 'flex-end' },
});
