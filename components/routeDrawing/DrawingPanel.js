import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServiceState } from '../../global/servicesContext.js';
import { sizes, spacing } from '../../global/theme.js';
import { getLongLines } from '../../shared/domain/drawnRoute.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatCount, formatDistance } from '../../shared/domain/format.js';
import { getPathLengthM } from '../../shared/domain/geo.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

function getNoticeProps(points, locateError) {
  if (locateError) return { tone: 'danger', message: getUserMessage(locateError) };
  if (getLongLines(points).length > 0) {
    const message = 'Long straight lines (dashed) cause off-route alerts. Tap every bend.';
    return { tone: 'warning', message };
  }
  const message = 'Tap the map to add each waypoint. Drag a waypoint to move it.';
  return { tone: 'neutral', icon: 'gesture-tap', message };
}

/** `locateAction` is the `useAsyncAction` that centers the map on this phone. */
export function DrawingPanel({ drawing, locateAction, onSearch, onDone, style }) {
  const { bottom } = useSafeAreaInsets();
  const units = useServiceState('settings', (state) => state.units);
  const lengthM = getPathLengthM(drawing.points);

  return (
    <View style={[style, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <ScrollView contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.tools}>
          <Button variant="text" icon="magnify" label="Search" onPress={onSearch} />
          <Button
            variant="text"
            icon="crosshairs-gps"
            label="My position"
            isLoading={locateAction.isPending}
            onPress={locateAction.run}
          />
          <Button
            variant="text"
            icon="undo"
            label="Undo"
            isDisabled={!drawing.canUndo}
            onPress={drawing.undoChange}
          />
        </View>
        <Notice {...getNoticeProps(drawing.points, locateAction.error)} />
      </ScrollView>
      <View style={styles.footer}>
        <View accessible aria-live="polite">
          <Text variant="largeNumber" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
            {formatDistance(lengthM, units)}
          </Text>
          <Text variant="metadata" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
            {formatCount(drawing.points.length, 'waypoint')}
          </Text>
        </View>
        <Button
          label="Use this route"
          isDisabled={lengthM === 0}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.lg,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  doneButton: { flexBasis: '58%', flexShrink: 1 },
});
