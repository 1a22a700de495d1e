import { useTranslation } from 'react-i18next';

import { EmailVerificationNotice } from '@/components/accounts/email-verification-notice';
import { AccountSection } from '@/components/settings/account-section';
import { PreferencesSection } from '@/components/settings/preferences-section';
import { ProfileCard } from '@/components/settings/profile-card';
import { SafetySection } from '@/components/settings/safety-section';
import { SettingsFooter } from '@/components/settings/settings-footer';
import { QueryScrollView } from '@/components/ui/query-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useOwnProfileQuery } from '@/hooks/profiles/use-own-profile';

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useOwnProfileQuery();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <QueryScrollView query={query} skeleton={<SkeletonRows />}>
        {() => (
          <>
            <ProfileCard />
            <EmailVerificationNotice />
            <PreferencesSection />
            <AccountSection />
            <SafetySection />
            <SettingsFooter />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
