import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layouts, spacing } from '../../global/theme.js';
import { Footer } from './Footer.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
import { ModalHeader } from './ModalHeader.js';
import { useIsKeyboardVisible } from './useIsKeyboardVisible.js';
import { useSideInsets } from './useSideInsets.js';

/** In a lower window, the title, the footer and the keyboard would leave no room for a field. */
const MIN_HEIGHT_FOR_TITLE_AND_KEYBOARD = 480;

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
  const { height } = useWindowDimensions();
  const hasRoomForTitle = !useIsKeyboardVisible() || height >= MIN_HEIGHT_FOR_TITLE_AND_KEYBOARD;

  return (
    <KeyboardSafeView>
      <StatusBar style="dark" />
      <View style={[styles.header, sideInsets, { paddingTop: top }]}>
        {hasRoomForTitle && <ModalHeader title={title} onClose={onClose} />}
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
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
});
