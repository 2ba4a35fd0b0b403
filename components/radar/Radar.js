import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../global/theme.js';
import { PaneMessage } from '../live/PaneMessage.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { RadarPlot } from './RadarPlot.js';
import { useHeading } from './useHeading.js';

function getOrientationText({ isCompassOn, headingDeg }) {
  if (headingDeg !== null) return 'Ahead is up';
  return isCompassOn ? 'North is up\nNo compass' : 'North is up';
}

/** Shows teammates by distance and bearing from this phone. It needs no tiles and no WebView. */
export function Radar({ team, selectedMemberIds, onSelectMembers, style }) {
  const [viewport, setViewport] = useState(null);
  const [isCompassOn, setIsCompassOn] = useState(false);
  const headingDeg = useHeading(isCompassOn);

  return (
    <View
      aria-label="Radar view"
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
      style={[styles.radar, style]}
    >
      {team.self.position ? (
        <>
          {viewport && (
            <RadarPlot
              team={team}
              viewport={viewport}
              headingDeg={headingDeg ?? 0}
              selectedMemberIds={selectedMemberIds}
              onSelectMembers={onSelectMembers}
            />
          )}
          <Text variant="metadata" allowFontScaling={false} style={styles.orientation}>
            {getOrientationText({ isCompassOn, headingDeg })}
          </Text>
          <IconButton
            role="switch"
            aria-checked={isCompassOn}
            icon={isCompassOn ? 'compass' : 'compass-outline'}
            label="Turn with the compass"
            onPress={() => setIsCompassOn(!isCompassOn)}
            style={[styles.compassButton, isCompassOn && styles.compassOn]}
          />
        </>
      ) : (
        <PaneMessage
          title="Waiting for your position"
          message="The radar measures from where you are."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  orientation: { position: 'absolute', top: spacing.md, left: spacing.lg },
  compassButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  compassOn: { backgroundColor: colors.actionSoft },
});
