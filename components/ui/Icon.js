import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';

import { colors } from '../../global/theme.js';

/** A decorative glyph, hidden from screen readers. `color` is a key of `colors` or a color value. */
export function Icon({ name, size = 22, color = 'text', style }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
