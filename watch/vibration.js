import { Vibration } from 'react-native';

// Alternating pause and vibration in milliseconds. The phone's haptic effects are too faint to
// notice on a swinging arm.
const PATTERNS = {
  tick: [0, 60],
  success: [0, 120, 100, 120],
  warning: [0, 500, 200, 500, 200, 500],
};

export function vibrate(effectName) {
  Vibration.vibrate(PATTERNS[effectName]);
}
