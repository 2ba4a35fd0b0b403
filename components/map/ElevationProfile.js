import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors, spacing } from '../../global/theme.js';
import { getElevationChart } from '../../shared/domain/elevationChart.js';
import { formatDistance, formatElevation } from '../../shared/domain/format.js';
import { Text } from '../ui/Text.js';

const PLOT = { width: 320, height: 60 };
const TOP_MARGIN = 2;
const BASELINE_Y = PLOT.height + 8;

export function ElevationProfile({ profile, units }) {
  const { lowestM, highestM, lengthM, points } = useMemo(
    () => getElevationChart(profile, PLOT),
    [profile],
  );
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const range = `${formatElevation(lowestM, units)} to ${formatElevation(highestM, units)}`;

  return (
    <View accessible role="img" aria-label={`Elevation profile, ${range}`} style={styles.container}>
      <View style={styles.labels}>
        <Text variant="metadata">Elevation</Text>
        <Text variant="metadata" color="text">
          {range}
        </Text>
      </View>
      <Svg
        width="100%"
        height={TOP_MARGIN + BASELINE_Y}
        viewBox={`0 ${-TOP_MARGIN} ${PLOT.width} ${TOP_MARGIN + BASELINE_Y}`}
        preserveAspectRatio="none"
      >
        <Path d={`${linePath}V${BASELINE_Y}H0Z`} fill={colors.actionSoft} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={styles.labels}>
        <Text variant="metadata">Start</Text>
        <Text variant="metadata">{formatDistance(lengthM / 2, units)}</Text>
        <Text variant="metadata">{formatDistance(lengthM, units)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.md },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
