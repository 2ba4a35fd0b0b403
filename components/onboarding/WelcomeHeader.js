import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { Logo } from '../ui/Logo.js';
import { Text } from '../ui/Text.js';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible.js';
import { useIsShort } from '../ui/useIsShort.js';
import { useIsWide } from '../ui/useIsWide.js';
import { TrailIllustration } from './TrailIllustration.js';

export function WelcomeHeader() {
  const hasIllustration = !useIsShort();
  const isSplit = useIsWide() && hasIllustration;
  const isKeyboardVisible = useIsKeyboardVisible();

  // The full header would push the name field behind the keyboard.
  if (isKeyboardVisible) return null;

  return (
    <View style={styles.header}>
      <Logo />
      <View style={isSplit && styles.split}>
        {hasIllustration && (
          <View style={isSplit && styles.half}>
            <TrailIllustration />
          </View>
        )}
        <View style={[styles.texts, isSplit && styles.half]}>
          <Text
            role="heading"
            variant="display"
            color="onBrand"
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
          >
            Keep your group together
          </Text>
          <Text color="onBrandSecondary">
            See where everyone is, and know when someone needs help. No account needed.
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  split: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.xxl },
  half: { flex: 1 },
  texts: { gap: spacing.xs, marginTop: spacing.xs },
});
