import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.onBrand, backgroundColor: colors.action },
  secondary: { color: colors.action, backgroundColor: colors.surface, borderColor: colors.outline },
  danger: { color: colors.onBrand, backgroundColor: colors.danger },
  dangerOutline: {
    color: colors.danger,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  },
  text: { color: colors.action, paddingHorizontal: 0, borderWidth: 0 },
  onBrand: {
    color: colors.action,
    maxFontScale: sizes.maxChromeFontScale,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
  onBrandOutline: {
    color: colors.onBrand,
    maxFontScale: sizes.maxChromeFontScale,
    backgroundColor: colors.onBrandFill,
    borderColor: colors.onBrandBorder,
    borderRadius: radii.pill,
  },
};

/** `onPress` is called without arguments. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { color, maxFontScale, ...variantStyle } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
