import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `label` is the accessible name. `onPress` is called without arguments. */
export function IconButton({ icon, label, color = 'action', onPress, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
