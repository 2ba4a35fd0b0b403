import { Platform } from 'react-native';

import { nativeModules, resetNativeModules } from '../../tests/support/nativeModules.js';
import { createNotifications } from './notifications.js';

const { AndroidImportance } = jest.requireActual('expo-notifications');
const {
  ExpoNotificationCategoriesModule: categories,
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
} = nativeModules;

const NOTIFICATION = {
  id: 'alert-1',
  title: 'SOS from Ben',
  body: '620 m SE 128°',
  channel: 'sos',
};

function getLastRequest() {
  const [id, content, trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  return { id, content, trigger };
}

function createNativeResponse(actionIdentifier, content) {
  return { actionIdentifier, notification: { request: { content } } };
}

function waitForResponse(notifications) {
  return new Promise((resolve) => notifications.subscribeToResponses(resolve));
}

beforeEach(resetNativeModules);

test('shows an SOS with sound and as time-sensitive', async () => {
  await createNotifications().show({ ...NOTIFICATION, channel: 'sos' });

  expect(getLastRequest().content).toMatchObject({
    sound: true,
    interruptionLevel: 'timeSensitive',
  });
});

test('shows a notification on the silent channel without sound', async () => {
  await createNotifications().show({ ...NOTIFICATION, channel: 'silent' });

  expect(getLastRequest().content.sound).toBe(false);
});

test('attaches an Acknowledge action that needs no unlock', async () => {
  await createNotifications().show({ ...NOTIFICATION, canAcknowledge: true });

  const [categoryId, actions] = categories.setNotificationCategoryAsync.mock.lastCall;
  expect(getLastRequest().content.categoryIdentifier).toBe(categoryId);
  expect(actions).toMatchObject([
    {
      buttonTitle: 'Acknowledge',
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
});

test('still shows a notification when its action cannot be registered', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  categories.setNotificationCategoryAsync.mockRejectedValue(new Error('Disk full'));

  await createNotifications().show({ ...NOTIFICATION, id: 'sos-1' });

  expect(getLastRequest().id).toBe('sos-1');
});

test.each([
  { delayMs: 90_000, seconds: 90 },
  { delayMs: 0, seconds: 1 },
])('schedules a delay of $delayMs ms as $seconds s', async ({ delayMs, seconds }) => {
  await createNotifications().schedule({ ...NOTIFICATION, delayMs });

  expect(getLastRequest().trigger).toMatchObject({ type: 'timeInterval', seconds });
});

test('cancels both the scheduled and the visible notification of an id', async () => {
  await createNotifications().cancel('alert-1');

  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('alert-1');
});

test('delivers a press on Acknowledge', async () => {
  const responsePromise = waitForResponse(createNotifications());

  emitter.emit(
    'onDidReceiveNotificationResponse',
    createNativeResponse('acknowledge', { data: { alertId: 'alert-1' } }),
  );

  expect(await responsePromise).toEqual({ action: 'acknowledge', data: { alertId: 'alert-1' } });
});

test('delivers the tap that launched the app', async () => {
  emitter.getLastNotificationResponse.mockReturnValue(
    createNativeResponse('expo.modules.notifications.actions.DEFAULT', {
      data: { tripId: 'trip-1' },
    }),
  );

  const response = await waitForResponse(createNotifications());

  expect(response).toEqual({ action: 'open', data: { tripId: 'trip-1' } });
});

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])(
  'reports $status with canAskAgain $canAskAgain as $expected',
  async ({ expected, ...response }) => {
    permissions.getPermissionsAsync.mockResolvedValue({ ...response, ios: { allowsSound: true } });

    expect(await createNotifications().getPermission()).toBe(expected);
  },
);

if (Platform.OS === 'ios') {
  test('reports the permission as denied when the user has turned sounds off', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({
      status: 'granted',
      ios: { allowsSound: false },
    });

    expect(await createNotifications().getPermission()).toBe('denied');
  });
}

if (Platform.OS === 'android') {
  test('shows an SOS on its own channel', async () => {
    await createNotifications().show({ ...NOTIFICATION, channel: 'sos' });

    expect(channels.setNotificationChannelAsync).toHaveBeenCalledWith('sos', expect.anything());
    expect(getLastRequest().trigger).toEqual({ type: 'channel', channelId: 'sos' });
  });

  test.each([
    { importance: 'MAX', sound: 'default', expected: 'granted' },
    { importance: 'NONE', sound: 'default', expected: 'denied' },
    { importance: 'LOW', sound: 'default', expected: 'denied' },
    { importance: 'MAX', sound: null, expected: 'denied' },
  ])(
    'reports an SOS channel of importance $importance and sound $sound as $expected',
    async ({ importance, sound, expected }) => {
      channels.getNotificationChannelsAsync.mockResolvedValue([
        { id: 'sos', importance: AndroidImportance[importance], sound },
      ]);

      expect(await createNotifications().getPermission()).toBe(expected);
    },
  );

  test('delivers a press on Acknowledge from the background task', async () => {
    const notifications = createNotifications();
    const responsePromise = waitForResponse(notifications);

    await notifications.runTask({
      data: createNativeResponse('acknowledge', { dataString: '{"alertId":"alert-1"}' }),
    });

    expect(await responsePromise).toEqual({ action: 'acknowledge', data: { alertId: 'alert-1' } });
  });
}
