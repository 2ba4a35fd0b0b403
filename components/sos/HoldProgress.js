import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { HOLD_DURATION_MS } from '../../global/useHoldGesture.js';

/** Fills its parent with `color` from left to right, over HOLD_DURATION_MS from mounting. */
export function HoldProgress({ color }) {
  const [scaleX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: color, transform: [{ scaleX }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { transformOrigin: 'left', pointerEvents: 'none' },
});
