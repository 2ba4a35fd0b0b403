import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** `tone` is a key of `tones`. */
export function Badge({ label, tone = 'neutral', icon, isInHeader = false, style }) {
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="badge"
        color={color}
        maxFontSizeMultiplier={isInHeader ? sizes.maxChromeFontScale : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
