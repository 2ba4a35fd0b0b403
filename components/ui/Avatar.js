import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../global/theme.js';
import { Text } from './Text.js';

/** A decorative member marker. `isHollow` marks a stale position. */
export function Avatar({ initials, color, size = 40, isHollow = false }) {
  const fontSize = Math.max(12, Math.round(size * 0.38));

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderColor: color, backgroundColor: color },
        isHollow && styles.hollow,
      ]}
    >
      <Text
        variant="number"
        color={isHollow ? color : 'onBrand'}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  hollow: { borderWidth: 2, borderStyle: 'dashed', backgroundColor: colors.surface },
});
