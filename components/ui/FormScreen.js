import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layouts, sizes, spacing } from '../../global/theme.js';
import { Footer } from './Footer.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { useSideInsets } from './useSideInsets.js';

/** A full-screen modal with a white header, whose `footer` stays above the keyboard. */
export function FormScreen({
  title,
  onClose,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  const sideInsets = useSideInsets();

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="dark" />
      <View style={[styles.header, sideInsets, { paddingTop: top }]}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={sizes.maxChromeFontScale}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          color="text"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[sideInsets, !footer && { paddingBottom: bottom }]}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.content, !isFullWidth && layouts.readableColumn]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.screen, sideInsets]}>{children}</View>
      )}
      {footer && <Footer isFullWidth={isFullWidth}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, marginLeft: spacing.lg },
  closeButton: { margin: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.lg },
});
