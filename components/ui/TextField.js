import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../global/theme.js';
import { FieldError } from './FieldError.js';
import { Text } from './Text.js';

/** A labelled TextInput. `error` is a message that replaces `hint`; `suffix` names the unit. */
export function TextField({ label, hint, error, suffix, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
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
      <FieldError message={error} />
      {hint && !error ? <Text variant="metadata">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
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
