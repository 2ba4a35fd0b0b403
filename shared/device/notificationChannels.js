import { AndroidAudioUsage, AndroidImportance } from 'expo-notifications';

/**
 * How each channel is presented. Android fixes a channel's importance and sound when it is first
 * created, so a change to either needs a new channel id.
 */
export const NOTIFICATION_CHANNELS = {
  sos: {
    hasSound: true,
    iosInterruptionLevel: 'timeSensitive',
    androidChannel: {
      name: 'SOS',
      description: 'A teammate needs help',
      importance: AndroidImportance.MAX,
      // The alarm volume is independent of the ringer volume.
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: [0, 800, 200, 800, 200, 800],
    },
  },
  alerts: {
    hasSound: true,
    iosInterruptionLevel: 'timeSensitive',
    androidChannel: {
      name: 'Safety alerts',
      description: 'A teammate is off route, not moving or out of contact',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
  },
  trip: {
    hasSound: true,
    iosInterruptionLevel: 'active',
    androidChannel: {
      name: 'Trip updates',
      description: 'Reminders, and when a trip starts or ends',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
  },
  silent: {
    hasSound: false,
    iosInterruptionLevel: 'passive',
    androidChannel: {
      name: 'Quiet updates',
      description: 'Repeated alerts, and alerts during a break',
      importance: AndroidImportance.LOW,
      sound: null,
    },
  },
};
