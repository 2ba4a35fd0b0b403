import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';

const PALETTES = {
  active: { color: colors.onBrand, backgroundColor: colors.onBrandFill },
  upcoming: { color: colors.action, backgroundColor: colors.actionSoft },
  past: { color: colors.secondaryText, backgroundColor: colors.mutedSurface },
};

/** `path` is the result of `getRouteThumbnail`, or undefined for a trip without a route. */
export function RouteThumbnail({ path, variant = 'upcoming', size = 72 }) {
  const { color, backgroundColor } = PALETTES[variant];

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {path ? (
        <Svg width="88%" height="88%" viewBox="0 0 100 100">
          <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="hiking" size={size * 0.45} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
