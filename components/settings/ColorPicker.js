import { StyleSheet, View } from 'react-native';

import { memberColors, radii, sizes, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function ColorPicker({ label, value, onChange }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {memberColors.map(({ name, value: color }) => {
          const isSelected = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.option, isSelected && { borderColor: color }]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="check-bold" size={18} color="onBrand" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: {
    maxWidth: 360,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
