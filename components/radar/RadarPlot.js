import partition from 'lodash/partition.js';
import { StyleSheet } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { formatDistance } from '../../shared/domain/format.js';
import {
  clusterRadarTargets,
  getRingDistancesM,
  layOutRadarLabels,
  layOutRingLabel,
} from '../../shared/domain/radarLayout.js';
import { getRelativePosition } from '../../shared/domain/teamStatus.js';
import { Text } from '../ui/Text.js';
import { estimateLabelWidth, getClusterLabel } from './radarLabels.js';
import { RadarMarker } from './RadarMarker.js';
import { RadarRings } from './RadarRings.js';

/** Leaves room outside the outer ring for the north mark and for half a marker. */
const RING_MARGIN = 26;

/** The range fits the teammates in `selectedMemberIds`, or else the whole team. */
export function RadarPlot({ team, viewport, headingDeg, selectedMemberIds, onSelectMembers }) {
  const units = useServiceState('settings', (state) => state.units);
  const now = useNow();

  const ownPosition = team.self.position;
  const targets = team.teammates
    .filter(({ position }) => position !== null)
    .map((teammate) => ({
      ...teammate,
      ...getRelativePosition({ position: teammate.position, ownPosition, now }),
    }));

  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const radius = Math.max(Math.min(center.x, center.y) - RING_MARGIN, 0);
  const isSelected = ({ memberId }) => selectedMemberIds.includes(memberId);
  const fittedTargets = targets.some(isSelected) ? targets.filter(isSelected) : targets;
  const maxDistanceM = Math.max(0, ...fittedTargets.map(({ distanceM }) => distanceM));
  const ringDistancesM = getRingDistancesM(maxDistanceM, units);
  const rangeM = ringDistancesM.at(-1);
  const [visibleTargets, hiddenTargets] = partition(
    targets,
    (target) => target.distanceM <= rangeM || fittedTargets.includes(target),
  );

  const clusters = clusterRadarTargets(visibleTargets, { radius, rangeM, headingDeg });
  const markers = clusters.map((cluster) => {
    const label = getClusterLabel(cluster.targets, { rangeM, units, now });
    return { ...cluster, label, labelWidth: estimateLabelWidth(label) };
  });
  const labelBoxes = layOutRadarLabels(markers, viewport);
  const rings = ringDistancesM.map((distanceM) => {
    const ringRadius = (radius * distanceM) / rangeM;
    const labelBox = layOutRingLabel(ringRadius, { markers, labelBoxes });
    return { radius: ringRadius, label: formatDistance(distanceM, units), labelBox };
  });

  return (
    <>
      <RadarRings
        viewport={viewport}
        radius={radius}
        rings={rings}
        headingDeg={headingDeg}
        isOwnPositionFresh={team.self.isFresh}
      />
      {rings.some((ring) => ring.labelBox === null) && (
        <Text variant="metadata" allowFontScaling={false} style={styles.scale}>
          {rings[0].label} per ring
        </Text>
      )}
      {hiddenTargets.length > 0 && (
        <Text variant="metadata" allowFontScaling={false} style={styles.hiddenCount}>
          {hiddenTargets.length} farther away
        </Text>
      )}
      {markers.map((marker, index) => (
        <RadarMarker
          key={marker.targets[0].memberId}
          marker={marker}
          labelBox={labelBoxes[index]}
          center={center}
          isSelected={marker.targets.some(isSelected)}
          onPress={() => onSelectMembers(marker.targets.map(({ memberId }) => memberId))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', bottom: spacing.sm, left: spacing.lg },
  hiddenCount: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
