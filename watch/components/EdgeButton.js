import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/ui/Touchable.js';
import { sizes, spacing } from '../../global/theme.js';
import { watchColors } from '../watchColors.js';

/** Fills the bottom segment of a round screen. `color` is a key of `watchColors`. */
export function EdgeButton({ color, ...touchableProps }) {
  return (
    <Touchable
      style={[styles.button, { backgroundColor: watchColors[color] }]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    height: '26%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    userSelect: 'none',
  },
});
