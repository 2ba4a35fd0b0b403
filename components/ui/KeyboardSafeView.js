import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../global/theme.js';

/** Shrinks a whole screen to the space above the keyboard. */
export function KeyboardSafeView({ children }) {
  // The keyboard covers the home indicator, so it may also cover the Footer's padding for it.
  const overlap = Math.max(0, useSafeAreaInsets().bottom - spacing.md);

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-overlap} style={styles.view}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: colors.surface } });
