import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsSection } from '@/components/settings/settings-section';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { joinDetails } from '@/lib/format/text';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, formatted_phone: phone, is_email_verified: isVerified } = useOwnProfile();
  return (
    <SettingsSection title={t('settings.sections.account')}>
      <SettingsRow
        icon={isVerified ? 'mail-outline' : 'mail-unread-outline'}
        tone={isVerified ? 'info' : 'accent'}
        title={t('auth.email')}
        subtitle={joinDetails(email, t(isVerified ? 'settings.verified' : 'settings.unverified'))}
        onPress={() => navigation.navigate('EmailChange')}
      />
      <SettingsRow
        icon="call-outline"
        tone="info"
        title={t('accounts.phoneChange.title')}
        subtitle={phone ?? t('settings.noPhone')}
        onPress={() => navigation.navigate('PhoneChange')}
      />
      <SettingsRow
        icon="key-outline"
        tone="info"
        title={t('auth.password')}
        onPress={() => navigation.navigate('PasswordChange')}
      />
    </SettingsSection>
  );
}
