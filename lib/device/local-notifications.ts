import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';

interface NotificationPress {
  id: string;
  target_path: string;
}

export interface LocalNotifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  displayNotification: (
    notification: NotificationPress & { title: string; body: string },
  ) => Promise<void>;
  clearNotifications: () => Promise<void>;
  subscribeToPresses: (listener: (press: NotificationPress) => void) => () => void;
}

// A notification is silent unless it names a sound.
const SOUND_NAME = 'default';

let pressListener: ((press: NotificationPress) => void) | null = null;
// A press that launches the app arrives before any listener exists.
let undeliveredPress: NotificationPress | null = null;

function deliverPress(notification: Notification | undefined): void {
  const targetPath = notification?.data?.target_path;
  if (!notification?.id || typeof targetPath !== 'string') return;
  const press = { id: notification.id, target_path: targetPath };
  if (pressListener) pressListener(press);
  else undeliveredPress = press;
}

function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) deliverPress(detail.notification);
  return Promise.resolve();
}

// notifee requires the background handler to be registered outside the React tree.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent((event) => void handleEvent(event));
// The press that launches the app is an event on iOS, and the initial notification on Android.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then((initial) => deliverPress(initial?.notification));
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, notifee renders the title and the body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const localNotifications: LocalNotifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  displayNotification: async ({ id, title, body, target_path }) => {
    const channelId = await notifee.createChannel({
      id: 'default',
      name: i18n.t('notifications.title'),
      importance: AndroidImportance.HIGH,
      sound: SOUND_NAME,
    });
    const escapedBody = escapeMarkup(body);
    await notifee.displayNotification({
      id,
      title: escapeMarkup(title),
      body: escapedBody,
      data: { target_path },
      android: {
        channelId,
        // plugins/with-notification-icon.js adds the drawable.
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
        // Android 7 has no channels.
        sound: SOUND_NAME,
        // The default style truncates the body. notifee rejects an empty `text`.
        style: body ? { type: AndroidStyle.BIGTEXT, text: escapedBody } : undefined,
      },
      ios: { sound: SOUND_NAME },
    });
  },
  clearNotifications: () => notifee.cancelAllNotifications(),
  subscribeToPresses: (listener) => {
    pressListener = listener;
    if (undeliveredPress) listener(undeliveredPress);
    undeliveredPress = null;
    return () => {
      pressListener = null;
    };
  },
};
