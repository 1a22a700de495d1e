import { useTranslation } from 'react-i18next';

import { NotificationSwitches } from '@/components/notifications/notification-switches';
import { Notice } from '@/components/ui/notice';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useNotificationPrefs } from '@/hooks/notifications/use-notification-prefs';

export function NotificationPrefsScreen() {
  const { t } = useTranslation();
  const query = useNotificationPrefs();
  const { isGranted, enableNotifications } = useNotificationPermission();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      {!isGranted && (
        <Notice
          icon="notifications-off-outline"
          message={t('notifications.prefs.permissionDenied')}
          action={{
            label: t('notifications.prefs.enable'),
            onPress: () => void enableNotifications(),
          }}
          className="mx-4"
        />
      )}
      <QueryScrollView query={query} skeleton={<SkeletonRows rowCount={6} />}>
        {(prefs) => <NotificationSwitches prefs={prefs} />}
      </QueryScrollView>
    </Screen>
  );
}
