import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useOpenNotification } from '@/hooks/notifications/use-notification-mutations';
import { useNotifications } from '@/hooks/notifications/use-notifications';
import { useSocketMessages } from '@/hooks/realtime/use-socket';
import { getNotification } from '@/lib/api/generated/notifications';
import type { LocalNotifications } from '@/lib/device/local-notifications';
import { useServices } from '@/lib/device/services';
import type { SocketMessage } from '@/lib/realtime/socket-connection';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';
// After one of these the user is waiting for news, so the permission prompt has a purpose.
const PERMISSION_TRIGGERS: SocketMessage['type'][] = [
  'applications.changed',
  'membership.started',
  'notification.new',
  'room.joined',
];

async function requestPermissionOnce(localNotifications: LocalNotifications): Promise<void> {
  if (!focusManager.isFocused() || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))) return;
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await localNotifications.requestPermission();
}

/** Shows each push on the device, and opens the target of a pressed one. */
export function useDeviceNotifications(): void {
  const { localNotifications } = useServices();
  const openNotification = useEffectEvent(useOpenNotification());
  // Keeps the list cached, so that it opens offline.
  useNotifications();

  useEffect(
    () => localNotifications.subscribeToPresses((press) => openNotification(press)),
    [localNotifications],
  );
  useEffect(
    () => subscribeToSessionEnd(() => void localNotifications.clearNotifications()),
    [localNotifications],
  );

  useSocketMessages((message) => {
    if (PERMISSION_TRIGGERS.includes(message.type)) void requestPermissionOnce(localNotifications);
    if (message.type === 'push.received' && message.notification_id) {
      // If the request or the display fails, the in-app list still has the notification.
      getNotification(message.notification_id)
        .then(localNotifications.displayNotification)
        .catch(() => undefined);
    }
  });
}
