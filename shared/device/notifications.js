import * as Notifications from 'expo-notifications';
import once from 'lodash/once.js';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { SECOND_MS } from '../../functions/contract/time.js';
import { NOTIFICATION_CHANNELS } from './notificationChannels.js';

export const NOTIFICATION_TASK_NAME = 'trailkin-notification-response';

const ALERT_CATEGORY_ID = 'alert';
const SAFETY_CHANNEL_IDS = ['sos', 'alerts'];

const ACKNOWLEDGE_ACTION = {
  identifier: 'acknowledge',
  buttonTitle: 'Acknowledge',
  // These options make the action available on the lock screen and on a paired watch.
  options: { opensAppToForeground: false, isAuthenticationRequired: false },
};

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerWithSystem() {
  if (Platform.OS === 'android') {
    for (const [channelId, { androidChannel }] of Object.entries(NOTIFICATION_CHANNELS)) {
      await Notifications.setNotificationChannelAsync(channelId, androidChannel);
    }
    await Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME);
  }
  await Notifications.setNotificationCategoryAsync(ALERT_CATEGORY_ID, [ACKNOWLEDGE_ACTION]);
}

async function hasMutedSafetyChannel() {
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels
    .filter(({ id }) => SAFETY_CHANNEL_IDS.includes(id))
    .some(
      ({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || !sound,
    );
}

/** A grant counts only if an SOS can sound. */
async function convertToPermission({ status, canAskAgain, ios }) {
  if (status === 'granted') {
    const isMuted =
      Platform.OS === 'ios' ? ios.allowsSound === false : await hasMutedSafetyChannel();
    return isMuted ? 'denied' : 'granted';
  }
  // Android 13 and later report the status "denied" before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

function createContent({ title, body, channel, data = {}, canAcknowledge }) {
  const { hasSound, iosInterruptionLevel } = NOTIFICATION_CHANNELS[channel];
  return {
    title,
    body,
    data,
    sound: hasSound,
    interruptionLevel: iosInterruptionLevel,
    ...(canAcknowledge && { categoryIdentifier: ALERT_CATEGORY_ID }),
  };
}

export function createNotifications() {
  const listeners = new Set();
  const runExclusive = pLimit(1);
  // After a failed registration, notifications still appear on the library's fallback channel.
  const registerOnce = once(() => registerWithSystem().catch(console.error));

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function requestNotification(notification, trigger) {
    await registerOnce();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: { ...trigger, channelId: notification.channel },
    });
  }

  // Android reports a background action to both the task and the event listener. Serial delivery
  // lets the second one find the alert already acknowledged.
  function deliverResponse(actionIdentifier, data) {
    const action = actionIdentifier === ACKNOWLEDGE_ACTION.identifier ? 'acknowledge' : 'open';
    return runExclusive(() =>
      Promise.all([...listeners].map((listener) => listener({ action, data }))),
    );
  }

  function handleResponse({ actionIdentifier, notification }) {
    Notifications.clearLastNotificationResponse();
    deliverResponse(actionIdentifier, notification.request.content.data).catch(console.error);
  }

  return {
    getPermission: async () => convertToPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows its permission dialog only once a channel exists.
      await registerOnce();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return convertToPermission(await Notifications.requestPermissionsAsync(request));
    },

    show: (notification) => requestNotification(notification, {}),

    schedule: ({ delayMs, ...notification }) =>
      requestNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS throws for an interval that is not positive.
        seconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
      }),

    async cancel(id) {
      await registerOnce();
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await registerOnce();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToResponses(listener) {
      listeners.add(listener);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },

    /** Android's task receives the native response, whose data is still a JSON string. */
    runTask: ({ data: { actionIdentifier, notification } }) =>
      deliverResponse(actionIdentifier, JSON.parse(notification.request.content.dataString)),
  };
}
