import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../global/theme.js';
import { FieldError } from './FieldError.js';
import { Text } from './Text.js';

const INLINE_BOX_WIDTH = 104;

/**
 * A labelled TextInput. `error` is a message, and `suffix` names the unit. `isInline` sets a short
 * input beside its label.
 */
export function TextField({ label, hint, error, suffix, isInline = false, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const hintText = hint ? <Text variant="metadata">{hint}</Text> : null;

  return (
    <View style={[styles.field, style]}>
      <View style={isInline ? styles.inlineRow : styles.field}>
        <View style={isInline && styles.inlineLabel}>
          <Text variant="label">{label}</Text>
          {isInline && hintText}
        </View>
        <View
          style={[
            styles.box,
            isInline && { width: INLINE_BOX_WIDTH * Math.sqrt(fontScale) },
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        >
          <TextInput
            aria-label={label}
            // iOS keeps the caret above the keyboard only if the form scrolls, not the input.
            scrollEnabled={false}
            placeholderTextColor={colors.placeholder}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {suffix && (
            <Text variant="metadata" style={styles.suffix}>
              {suffix}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={error} />
      {!isInline && !error && hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineLabel: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 3px ${colors.actionSoft}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  suffix: { marginRight: spacing.md },
});
