import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp.js';
import { useCallback, useEffect, useState } from 'react';

import { SECOND_MS } from '../../functions/contract/time.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';

const FRAME_INTERVAL_MS = 100;
const DEFAULT_SPEED = 60;
const MAX_FIRST_FIX_DELAY_MS = 30 * SECOND_MS;

/** Skips the phones' wait for their first fix, because the map has no marker at `startAt`. */
function getInitialTimeMs(startAt, tracks) {
  const firstFixTimesMs = tracks
    .flatMap(({ positions }) => positions[0]?.recordedAt ?? [])
    .filter((recordedAt) => recordedAt - startAt <= MAX_FIRST_FIX_DELAY_MS);
  return Math.max(startAt, ...firstFixTimesMs);
}

/** The clock of a replay. It holds while the user scrubs and while the screen is not visible. */
export function usePlayback({ startAt, endAt, tracks }) {
  const { clock } = useServices();
  const isForeground = useServiceState('device', (state) => state.isForeground);
  const isFocused = useIsFocused();
  const [{ timeMs, isPlaying }, setPlayhead] = useState(() => ({
    timeMs: Math.min(getInitialTimeMs(startAt, tracks), endAt),
    isPlaying: false,
  }));
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const isAdvancing = isPlaying && !isScrubbing && isFocused && isForeground;

  const updateTime = useCallback(
    (getNextTimeMs) =>
      setPlayhead((playhead) => {
        const nextTimeMs = clamp(getNextTimeMs(playhead.timeMs), startAt, endAt);
        return { timeMs: nextTimeMs, isPlaying: playhead.isPlaying && nextTimeMs < endAt };
      }),
    [startAt, endAt],
  );
  const seekTo = useCallback((targetMs) => updateTime(() => targetMs), [updateTime]);

  useEffect(() => {
    if (!isAdvancing) return;
    let lastFrameAt = clock.now();
    return clock.setInterval(() => {
      // Measured rather than assumed, so that late frames do not slow the playback.
      const elapsedMs = clock.now() - lastFrameAt;
      lastFrameAt += elapsedMs;
      updateTime((currentMs) => currentMs + Math.max(0, elapsedMs) * speed);
    }, FRAME_INTERVAL_MS);
  }, [clock, isAdvancing, speed, updateTime]);

  function togglePlaying() {
    setPlayhead({ timeMs: timeMs === endAt ? startAt : timeMs, isPlaying: !isPlaying });
  }

  return { timeMs, isPlaying, speed, setSpeed, setIsScrubbing, seekTo, togglePlaying };
}
