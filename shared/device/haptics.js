import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function vibrate(effectName) {
  return EFFECTS[effectName]();
}
