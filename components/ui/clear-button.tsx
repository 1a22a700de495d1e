import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

/** The touch target over the cross that a control named `label` draws at its right edge. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={`${t('common.clear')}, ${label}`}
      onPress={onPress}
      className="absolute inset-y-0 right-0 w-11"
    />
  );
}
