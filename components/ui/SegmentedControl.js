import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ON_BRAND = {
  track: colors.onBrandFill,
  text: colors.onBrand,
  thumb: colors.surface,
  selectedText: colors.brand,
};
const ON_SURFACE = {
  track: colors.mutedSurface,
  text: colors.secondaryText,
  thumb: colors.action,
  selectedText: colors.onBrand,
};

/** A radio group. `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, isOnBrand = false, style }) {
  const palette = isOnBrand ? ON_BRAND : ON_SURFACE;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.track }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isOnBrand && styles.headerThumb,
                isSelected && { backgroundColor: palette.thumb },
              ]}
            >
              <Text
                variant="smallLabel"
                color={isSelected ? palette.selectedText : palette.text}
                maxFontSizeMultiplier={sizes.maxChromeFontScale}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  // In a header the control does not stretch, so its padding sets its width.
  headerThumb: { paddingHorizontal: spacing.md },
  label: { textAlign: 'center' },
});
