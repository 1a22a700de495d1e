import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/radio-group';
import { Sheet } from '@/components/ui/sheet';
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
    <Sheet
      title={t('settings.language.title')}
      subtitle={t('settings.language.subtitle')}
      onClose={onClose}
    >
      <RadioGroup<LanguagePreference>
        label={t('settings.language.title')}
        options={[
          {
            value: 'device',
            label: t('settings.language.device'),
            detail: LANGUAGE_NAMES[getDeviceLanguage()],
          },
          ...Object.values(Language).map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preference}
        onChange={(value) => {
          setLanguagePreference(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
