import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { FieldError } from '../ui/FieldError.js';
import { Text } from '../ui/Text.js';
import { HoldProgress } from './HoldProgress.js';
import { useSosHold } from './useSosHold.js';

/** Belongs in a footer: inside a ScrollView, a slight drag would cancel the hold. */
export function SosHoldBar() {
  const hold = useSosHold();

  return (
    <>
      <FieldError message={hold.errorMessage && `SOS not sent. ${hold.errorMessage}`} />
      <Pressable
        role="button"
        aria-label="Hold to send SOS"
        accessibilityHint="Hold for 3 seconds, or use the Send SOS action"
        style={styles.bar}
        {...hold.pressableProps}
      >
        {hold.isHolding && <HoldProgress color={colors.backdrop} />}
        <Text variant="title" color="onBrand" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
          {hold.isHolding ? `Keep holding · ${hold.remainingSeconds}` : 'Hold to send SOS'}
        </Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.sosButton,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
