import { useRef } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../global/theme.js';
import { ModalHeader } from './ModalHeader.js';
import { useIsWide } from './useIsWide.js';

/**
 * Dims its parent view and shows a panel at the bottom edge. In a wide window the panel takes the
 * right half, clear of a hinge.
 */
export function BottomPanelOverlay({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const scrollViewRef = useRef(null);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };

  return (
    <KeyboardAvoidingView
      aria-modal
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.panel, isWide && styles.widePanel, { paddingRight: insets.right }]}>
        <ModalHeader title={title} onClose={onClose} />
        <ScrollView
          ref={scrollViewRef}
          persistentScrollbar
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  widePanel: { width: '50%', alignSelf: 'flex-end' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
