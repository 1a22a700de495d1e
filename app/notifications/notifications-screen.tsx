import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notifications/notification-row';
import { EmptyState } from '@/components/ui/empty-state';
import { LinkButton } from '@/components/ui/link-button';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionedRow } from '@/components/ui/sectioned-row';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useMarkAllRead } from '@/hooks/notifications/use-notification-mutations';
import { useNotifications, useUnreadCount } from '@/hooks/notifications/use-notifications';
import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import type { ScreenProps } from '@/lib/navigation/routes';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const { mutate: markAllRead } = useMarkAllRead();
  const getSectionTitle = ({ created_at }: NotificationItem) =>
    t(isToday(created_at) ? 'notifications.today' : 'notifications.earlier');

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        actions={
          unreadCount > 0 && (
            <LinkButton label={t('notifications.markAllRead')} onPress={markAllRead} />
          )
        }
      />
      <QueryList
        query={query}
        items={query.data}
        renderItem={(notification, index, notifications) => (
          <SectionedRow items={notifications} index={index} getSectionTitle={getSectionTitle}>
            <NotificationRow notification={notification} />
          </SectionedRow>
        )}
        skeleton={<SkeletonRows rowCount={6} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.emptyAction'),
              onPress: () => navigation.navigate('MatchPrefs'),
            }}
          />
        }
      />
    </Screen>
  );
}
