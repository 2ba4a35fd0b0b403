import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../global/theme.js';

/** `ratio` is in the range 0 to 1, and `color` is a key of `colors` or a color value. */
export function ProgressBar({ label, ratio, color = 'action' }) {
  const percent = Math.round(clamp(ratio, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] ?? color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
  fill: { height: '100%', borderRadius: radii.pill },
});
