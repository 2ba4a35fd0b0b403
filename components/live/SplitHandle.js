import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../global/theme.js';
import { IconButton } from '../ui/IconButton.js';

const PILL_HEIGHT = 20;
const PILL_INSET = (sizes.touchTarget - PILL_HEIGHT) / 2;
const PILL_MARGIN_TOP = 4;

/** Moves the border between map and team one step. `enlargedPane` is null, 'map' or 'team'. */
export function SplitHandle({ enlargedPane, onChange }) {
  const getButtonProps = (pane) => ({
    color: enlargedPane === pane ? 'secondaryText' : 'action',
    isDisabled: enlargedPane === pane,
    onPress: () => onChange(enlargedPane === null ? pane : null),
  });

  return (
    <View style={styles.handle}>
      <View style={styles.pill} />
      <IconButton icon="chevron-up" label="Enlarge the list" {...getButtonProps('team')} />
      <IconButton icon="chevron-down" label="Shrink the list" {...getButtonProps('map')} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap both panes, so that only the pill takes up height.
  handle: {
    zIndex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    marginTop: PILL_MARGIN_TOP - PILL_INSET,
    marginBottom: -PILL_INSET,
  },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    width: '100%',
    height: PILL_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
});
