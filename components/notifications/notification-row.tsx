import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { NOTIFICATION_ICONS } from '@/constants/notification-types';
import { useOpenNotification } from '@/hooks/notifications/use-notification-mutations';
import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import { formatRelativeTime } from '@/lib/format/dates';

/** Unlike ListRow, it never truncates its title, which can end with a call time. */
export function NotificationRow({ notification }: { notification: NotificationItem }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  return (
    <Pressable
      role="button"
      onPress={() => openNotification(notification)}
      className="flex-row items-start gap-3 py-3 active:opacity-60"
    >
      <IconTile {...NOTIFICATION_ICONS[notification.type]} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="body-strong" className="flex-1">
            {notification.title}
          </Text>
          {!notification.is_read && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="mt-1.5 size-2.5 rounded-full bg-accent"
            />
          )}
        </View>
        <Text variant="small" color="content-muted">
          {notification.body}
        </Text>
        <Text variant="badge" color="content-muted" className="mt-1">
          {formatRelativeTime(notification.created_at)}
        </Text>
      </View>
    </Pressable>
  );
}
