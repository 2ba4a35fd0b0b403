import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layouts, radii, sizes, spacing } from '../../global/theme.js';
import { Footer } from './Footer.js';
import { TitleBar } from './TitleBar.js';
import { useIsShort } from './useIsShort.js';
import { useSideInsets } from './useSideInsets.js';
import { useTabBarInset } from './useTabBarInset.js';

/**
 * A colored header (`tone` is 'brand' or 'danger') above a white panel.
 *
 * With `isScrollable`, the panel is padded, clears the tab bar and scrolls with `headerContent`.
 * Without it, `children` fill an unpadded panel and apply `useTabBarInset()` themselves.
 * `isFullWidth` is for content that splits into Columns.
 */
export function Screen({
  title,
  subtitle,
  tone = 'brand',
  onBack,
  headerRight,
  headerContent,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const tabBarInset = useTabBarInset();
  const isShort = useIsShort();
  const background = { backgroundColor: colors[tone] };

  const header = headerContent && (
    <View style={[styles.underPanel, background, sideInsets]}>
      <View style={styles.headerContent}>{headerContent}</View>
    </View>
  );

  return (
    <View style={[styles.screen, background, { paddingTop: top }]}>
      <StatusBar style="light" />
      {title ? (
        <View style={sideInsets}>
          <TitleBar
            title={title}
            subtitle={subtitle}
            subtitleColor={tone === 'brand' ? 'onBrandSecondary' : 'onBrand'}
            isCompact={isShort && !isScrollable}
            onBack={onBack}
            trailing={headerRight}
          />
        </View>
      ) : null}
      {isScrollable ? (
        <View style={[styles.viewport, styles.roundedTop]}>
          <View style={styles.bottomOverscroll} />
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {header}
            <View style={[styles.panel, styles.roundedTop, sideInsets]}>
              <View
                style={[
                  styles.content,
                  !isFullWidth && layouts.readableColumn,
                  !footer && { paddingBottom: tabBarInset + spacing.lg },
                ]}
              >
                {children}
              </View>
            </View>
          </ScrollView>
        </View>
      ) : (
        <>
          {header}
          <View style={[styles.panel, styles.viewport, styles.roundedTop, sideInsets]}>
            {children}
          </View>
        </>
      )}
      {footer && <Footer isFullWidth={isFullWidth}>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  underPanel: { marginBottom: -radii.panel, paddingBottom: radii.panel },
  headerContent: { paddingHorizontal: sizes.headerPadding, paddingBottom: sizes.headerPadding },
  viewport: { flex: 1, overflow: 'hidden' },
  roundedTop: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  // iOS reveals what lies behind a ScrollView when it bounces past its end.
  bottomOverscroll: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: '50%',
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  panel: { flexGrow: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
