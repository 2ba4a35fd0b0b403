import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../ui/useIsWide.js';
import { useTabBarInset } from '../ui/useTabBarInset.js';
import { SplitHandle } from './SplitHandle.js';

// Heights of the team pane above the tab bar. The smaller one still fits the SOS banner.
const MIN_TEAM_HEIGHT = 136;
const COLLAPSED_TEAM_HEIGHT = 76;

/**
 * Sets `map` above `team`, or beside it in a wide window. Every layout uses one element tree, so
 * neither a rotation nor a change of `enlargedPane` remounts the map.
 */
export function SplitView({ map, team, enlargedPane, onEnlargePane }) {
  const isWide = useIsWide();
  const tabBarInset = useTabBarInset();

  const layoutName = isWide ? 'wide' : (enlargedPane ?? 'even');
  const [mapStyle, teamStyle] = {
    wide: [styles.half, styles.half],
    even: [styles.topPane, [styles.bottomPane, { height: tabBarInset + MIN_TEAM_HEIGHT }]],
    map: [styles.fill, { height: tabBarInset + COLLAPSED_TEAM_HEIGHT }],
    team: [[styles.topPane, styles.invisible], styles.fill],
  }[layoutName];

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View aria-hidden={layoutName === 'team'} style={mapStyle}>
        {map}
      </View>
      {!isWide && <SplitHandle enlargedPane={enlargedPane} onChange={onEnlargePane} />}
      <View style={teamStyle}>{team}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  half: { width: '50%' },
  topPane: { height: '45%', flexShrink: 1 },
  bottomPane: { flexGrow: 1, maxHeight: '62%' },
  // The map keeps its size, so that it can still center on a selected member.
  invisible: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
});
