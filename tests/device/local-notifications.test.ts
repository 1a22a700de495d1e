import notifee, { AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const { localNotifications } = jest.requireActual('@/lib/device/local-notifications');
const [handleBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;

/** Resolves to the notification that notifee receives. */
async function displayNotification({ title = 'Call changed', body = '07:30' } = {}) {
  await localNotifications.displayNotification({ id: '1', title, body, target_path: '/' });
  return jest.mocked(notifee.displayNotification).mock.lastCall[0];
}

test('denied authorization is reported as no permission', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await localNotifications.hasPermission()).toBe(false);
});

test('markup in a title is displayed as text', async () => {
  const { title } = await displayNotification({ title: '<b>Salt & Sun' });

  const expectedTitle = Platform.select({ android: '&lt;b>Salt &amp; Sun', ios: '<b>Salt & Sun' });
  expect(title).toBe(expectedTitle);
});

test('notification plays the system sound', async () => {
  const notification = await displayNotification();

  expect(notification).toMatchObject({ android: { sound: 'default' }, ios: { sound: 'default' } });
  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ sound: 'default' }));
});

test('notification expands to its whole body', async () => {
  const { android } = await displayNotification({ body: 'Salt & Sun, 07:30' });

  const expectedText = Platform.select({
    android: 'Salt &amp; Sun, 07:30',
    ios: 'Salt & Sun, 07:30',
  });
  expect(android.style).toEqual({ type: AndroidStyle.BIGTEXT, text: expectedText });
});

test('notification with an empty body has no expanded style', async () => {
  const { android } = await displayNotification({ body: '' });

  expect(android.style).toBeUndefined();
});

test('press that precedes the subscription is delivered', async () => {
  const notification = { id: '1', data: { target_path: '/profile' } };
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  const onPress = jest.fn();

  localNotifications.subscribeToPresses(onPress);

  expect(onPress).toHaveBeenCalledWith({ id: '1', target_path: '/profile' });
});

test('initial notification is a press on Android only', async () => {
  const notification = { id: '2', data: { target_path: '/settings' } };
  jest.resetModules();
  jest
    .requireMock('@notifee/react-native')
    .default.getInitialNotification.mockResolvedValue({ notification });
  const onPress = jest.fn();

  jest
    .requireActual('@/lib/device/local-notifications')
    .localNotifications.subscribeToPresses(onPress);
  await Promise.resolve();

  const expectedCalls = Platform.select({
    android: [[{ id: '2', target_path: '/settings' }]],
    ios: [],
  });
  expect(onPress.mock.calls).toEqual(expectedCalls);
});
