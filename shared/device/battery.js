import * as Battery from 'expo-battery';

const CHARGING_STATES = [Battery.BatteryState.CHARGING, Battery.BatteryState.FULL];

export const battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: CHARGING_STATES.includes(batteryState),
    };
  },

  /** Android reports a level change only at its low-battery threshold, so callers also poll. */
  subscribe(onChange) {
    const subscriptions = [
      Battery.addBatteryLevelListener(() => onChange()),
      Battery.addBatteryStateListener(() => onChange()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
