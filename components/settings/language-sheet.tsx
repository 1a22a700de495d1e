import { useTranslation } from 'react-i18next';

import { RadioSheet } from '@/components/ui/radio-sheet';
import { Language } from '@/lib/api/generated/api.schemas';
import { getDeviceLanguage } from '@/lib/i18n/i18n';
import {
  LANGUAGE_NAMES,
  type LanguagePreference,
  setLanguagePreference,
  useLanguageStore,
} from '@/lib/settings/language-store';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const preference = useLanguageStore((state) => state.preference);
  return (
    <RadioSheet<LanguagePreference>
      title={t('settings.language.title')}
      subtitle={t('settings.language.subtitle')}

      options={[
        {
          value: 'device',
          label: t('settings.language.device'),
          detail: LANGUAGE_NAMES[getDeviceLanguage()],
        },
        ...Object.values(Language).map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={preference}
      onChange={setLanguagePreference}
      onClose={onClose}
    />
  );
}
