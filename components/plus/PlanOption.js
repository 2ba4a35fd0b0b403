import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { PLANS } from './plans.js';

export function PlanOption({ product, isSelected, onPress }) {
  const { name, period } = PLANS[product.kind];

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${product.priceText} ${period}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.heading}>
        <Text variant="label">{name}</Text>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'action' : 'controlBorder'}
        />
      </View>
      <Text variant="largeNumber">{product.priceText}</Text>
      <Text variant="metadata">{period}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 132,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
