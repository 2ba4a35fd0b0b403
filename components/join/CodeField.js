import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { CodeCells } from '../invite/CodeCells.js';
import { FieldError } from '../ui/FieldError.js';
import { Text } from '../ui/Text.js';

// Both keyboards are Latin whatever the phone's language, and neither composes words.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export function CodeField({ code, error, isInvalid, onChangeText, onSubmit }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label">Join code</Text>
      <View>
        <CodeCells
          aria-hidden
          code={code}
          activeIndex={isFocused ? code.length : null}
          isInvalid={isInvalid}
        />
        <TextInput
          aria-label="Join code"
          value={code}
          autoFocus={code === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="go"
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
