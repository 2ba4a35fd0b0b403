import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';

/** Marks each alert above the scrubber. An SOS is taller, so that color is not the only cue. */
export const AlertMarks = memo(function AlertMarks({ replay: { startAt, endAt, alerts } }) {
  return (
    <View aria-hidden style={styles.container}>
      {alerts.map(({ id, type, raisedAt }) => (
        <View
          key={id}
          style={[
            styles.mark,
            type === 'sos' && styles.sosMark,
            { left: `${((raisedAt - startAt) / (endAt - startAt)) * 100}%` },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // The slider's thumb stops about this far from each end.
  container: {
    position: 'absolute',
    top: 0,
    right: spacing.md,
    left: spacing.md,
    height: 14,
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    bottom: 0,
    width: 4,
    height: 7,
    marginLeft: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  sosMark: { zIndex: 1, height: 12, backgroundColor: colors.danger },
});
