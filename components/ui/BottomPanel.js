import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { useIsWide } from './useIsWide.js';

/** A modal panel at the bottom edge. In a wide window it takes the right half, clear of a hinge. */
export function BottomPanel({ isVisible, title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            isWide && styles.widePanel,
            { paddingRight: insets.right, paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={sizes.maxChromeFontScale}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="text" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  widePanel: { width: '50%', alignSelf: 'flex-end' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
