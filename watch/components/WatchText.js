import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text.js';
import { watchColors } from '../watchColors.js';

/** `color` is a key of `watchColors`. */
export function WatchText({ variant = 'caption', color = 'text', style, ...textProps }) {
  return (
    <Text
      variant={variant}
      color={watchColors[color]}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
});
