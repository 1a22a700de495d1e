import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineStorageRow } from '@/components/offline/offline-storage-row';
import { LanguageSheet } from '@/components/settings/language-sheet';
import { SettingsRow } from '@/components/settings/settings-row';
import { SettingsSection } from '@/components/settings/settings-section';
import { getAppLanguage } from '@/lib/i18n/i18n';
import { LANGUAGE_NAMES } from '@/lib/settings/language-store';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title={t('settings.sections.preferences')}>
        <SettingsRow
          icon="notifications-outline"
          title={t('notifications.title')}
          subtitle={t('settings.notificationsDetail')}
          onPress={() => navigation.navigate('NotificationPrefs')}
        />
        <SettingsRow
          icon="sparkles-outline"
          title={t('matching.title')}
          subtitle={t('settings.matchPrefsDetail')}
          onPress={() => navigation.navigate('MatchPrefs')}
        />
        <SettingsRow
          icon="language-outline"
          title={t('settings.language.title')}
          subtitle={LANGUAGE_NAMES[getAppLanguage()]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <OfflineStorageRow />
      </SettingsSection>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </>
  );
}
