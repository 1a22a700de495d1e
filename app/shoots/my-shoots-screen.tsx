import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MyApplicationList } from '@/components/applications/my-application-list';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { MyShootList } from '@/components/shoots/my-shoot-list';
import { NewShootButton } from '@/components/shoots/new-shoot-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePendingApplicationCount } from '@/hooks/applications/use-applications';
import { joinDetails } from '@/lib/format/text';
import type { TabParamList } from '@/lib/navigation/routes';

export function MyShootsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'MyShoots'>) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'shoots';
  const pendingCount = usePendingApplicationCount();
  const applicationsLabel = joinDetails(
    t('shoots.list.applications'),
    pendingCount > 0 && String(pendingCount),
  );
  return (
    <Screen>
      <TabHeader
        title={t('shoots.list.title')}
        actions={
          <>
            <NewShootButton />
            <NotificationBell />
          </>
        }
      />
      <View className="px-4 py-1">
        <SegmentedControl
          options={[
            { value: 'shoots', label: t('shoots.list.shoots') },
            { value: 'applications', label: applicationsLabel },
          ]}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'applications' ? <MyApplicationList /> : <MyShootList />}
    </Screen>
  );
}
