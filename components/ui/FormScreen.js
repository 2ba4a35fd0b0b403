import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layouts, sizes, spacing } from '../../global/theme.js';
import { Footer } from './Footer.js';
import { IconButton } from './IconButton.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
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
    <KeyboardSafeView>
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
        <View style={[styles.body, sideInsets]}>{children}</View>
      )}
      {footer && <Footer isFullWidth={isFullWidth}>{footer}</Footer>}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, marginLeft: spacing.lg },
  closeButton: { margin: spacing.xs },
  body: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
});
