import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';

// The header width that each character of the title and the label needs, bell and padding included.
const POINTS_PER_CHARACTER = 20;

/** Collapses to an icon where the label would squeeze the screen title. */
export function NewShootButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('shoots.newShoot');
  const hasRoom =
    (t('shoots.list.title') + label).length * POINTS_PER_CHARACTER * fontScale <= width;
  const props = {
    icon: 'add',
    label,
    onPress: () => navigation.navigate('ShootEditor', {}),
  } as const;
  return hasRoom ? (
    <Button {...props} isCompact className="gap-1 rounded-full" />
  ) : (
    <IconButton {...props} />
  );
}
