import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text.js';
import { watchColors } from '../watchColors.js';

// These are large already, and growing them would push the smaller lines off the screen.
const FIXED_SIZE_VARIANTS = ['display', 'title', 'largeNumber', 'number'];

/** `color` is a key of `watchColors`. */
export function WatchText({ variant = 'caption', color = 'text', style, ...textProps }) {
  return (
    <Text
      variant={variant}
      color={watchColors[color]}
      allowFontScaling={!FIXED_SIZE_VARIANTS.includes(variant)}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
});
