import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../global/theme.js';
import { formatDate } from '../../shared/domain/format.js';
import { IconButton } from '../ui/IconButton.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Text } from '../ui/Text.js';
import { Scrubber } from './Scrubber.js';

const SPEED_OPTIONS = [1, 10, 60].map((speed) => ({ value: speed, label: `${speed}×` }));

/** `playback` is the result of `usePlayback`. */
export function PlaybackControls({ replay, playback, style }) {
  const { timeMs, isPlaying } = playback;

  return (
    <View style={style}>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onBrand"
          onPress={playback.togglePlaying}
          style={styles.playButton}
        />
        <Scrubber
          replay={replay}
          timeMs={timeMs}
          onSeek={playback.seekTo}
          onScrubbingChange={playback.setIsScrubbing}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.clock}>
          <Text
            variant="number"
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
            style={styles.time}
          >
            {format(timeMs, 'HH:mm:ss')}
          </Text>
          <Text variant="metadata" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
            {formatDate(timeMs)}
          </Text>
        </View>
        <SegmentedControl
          label="Speed"
          options={SPEED_OPTIONS}
          value={playback.speed}
          onChange={playback.setSpeed}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: { backgroundColor: colors.action },
  clock: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
});
