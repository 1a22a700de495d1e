import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { NOTIFICATION_ICONS } from '@/constants/notification-types';
import { useOpenNotification } from '@/hooks/notifications/use-notification-mutations';
import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import { formatRelativeTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function NotificationRow({ notification }: { notification: NotificationItem }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  return (
    <ListRow
      title={notification.title}
      subtitle={joinDetails(notification.body, formatRelativeTime(notification.created_at))}
      leading={<IconTile {...NOTIFICATION_ICONS[notification.type]} />}
      trailing={
        !notification.is_read && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            className="size-2.5 rounded-full bg-accent"
          />
        )
      }
      onPress={() => openNotification(notification)}
    />
  );
}
