import { Text as NativeText } from 'react-native';

import { colors, typography } from '../../global/theme.js';

/** `variant` is a key of `typography`. `color` is a key of `colors` or a color value. */
export function Text({ variant = 'body', color, style, ...textProps }) {
  const defaultColor = variant === 'metadata' ? colors.secondaryText : colors.text;

  return (
    <NativeText
      style={[typography[variant], { color: colors[color] ?? color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
