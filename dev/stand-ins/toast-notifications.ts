import type { LocalNotifications } from '@/lib/device/local-notifications';
import { showToast } from '@/lib/feedback/toast-store';

/** Replaces notifee, whose native module exists neither in Expo Go nor in a browser. */
export const toastNotifications: LocalNotifications = {
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(true),
  displayNotification: ({ title }) => {
    showToast({ message: title, icon: 'notifications-outline' });
    return Promise.resolve();
  },
  clearNotifications: () => Promise.resolve(),
  subscribeToPresses: () => () => undefined,
};
