import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const { localNotifications } = jest.requireActual('@/lib/device/local-notifications');
const [handleBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;

test('denied authorization is reported as no permission', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await localNotifications.hasPermission()).toBe(false);
});

test('markup in a title is displayed as text', async () => {
  await localNotifications.displayNotification({
    id: '1',
    title: '<b>Salt & Sun',
    body: '',
    target_path: '/',
  });

  const expectedTitle = Platform.select({ android: '&lt;b>Salt &amp; Sun', ios: '<b>Salt & Sun' });
  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].title).toBe(expectedTitle);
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
