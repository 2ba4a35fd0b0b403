import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/ui/Icon.js';
import { Text } from '../components/ui/Text.js';
import { Touchable } from '../components/ui/Touchable.js';
import { colors, radii, spacing } from '../global/theme.js';

export function TabButton({ label, icon, selectedIcon, badgeCount, isSelected, onPress }) {
  const color = isSelected ? 'onBrand' : 'onBrandMuted';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} open` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="warning" allowFontScaling={false}>
              {badgeCount > 9 ? '9+' : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.md,
    width: 20,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
});
