import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../global/theme.js';
import { formatDateTime } from '../../shared/domain/format.js';
import { AlertMarks } from './AlertMarks.js';

/** The native slider holds a 32-bit float, which is too coarse for epoch milliseconds. */
const STEP_COUNT = 1000;

export function Scrubber({ replay, timeMs, onSeek, onScrubbingChange }) {
  const stepMs = (replay.endAt - replay.startAt) / STEP_COUNT;

  return (
    <View style={styles.container}>
      <AlertMarks replay={replay} />
      <Slider
        accessibilityLabel="Timeline"
        accessibilityValue={{ text: formatDateTime(timeMs) }}
        maximumValue={STEP_COUNT}
        step={1}
        value={Math.round((timeMs - replay.startAt) / stepMs)}
        tapToSeek
        onValueChange={(step) => onSeek(replay.startAt + Math.round(step * stepMs))}
        onSlidingStart={() => onScrubbingChange(true)}
        onSlidingComplete={() => onScrubbingChange(false)}
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.action}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
