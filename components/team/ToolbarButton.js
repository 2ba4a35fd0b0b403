import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** A text button that is small enough to share a line with a section title. */
export function ToolbarButton({ icon, label, onPress, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
      {...touchableProps}
    >
      <Icon name={icon} size={18} color="action" />
      <Text variant="smallLabel" color="action" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
