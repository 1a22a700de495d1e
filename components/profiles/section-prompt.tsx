import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { IconName, Tone } from '@/constants/theme';

const TILES = {
  bio: { icon: 'person-outline', tone: 'neutral' },
  reel: { icon: 'play-outline', tone: 'accent' },
  cv: { icon: 'film-outline', tone: 'success' },
  gallery: { icon: 'images-outline', tone: 'info' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface SectionPromptProps {
  section: keyof typeof TILES;
  onPress: () => void;
}

/** Stands in for an empty section of the user's own profile, and opens its editor. */
export function SectionPrompt({ section, onPress }: SectionPromptProps) {
  const { t } = useTranslation();
  return (
    <Card className="py-0.5">
      <ListRow
        leading={<IconTile {...TILES[section]} size={52} />}
        title={t(`profiles.prompts.${section}.title`)}
        subtitle={t(`profiles.prompts.${section}.message`)}
        trailing={<Icon name="add" size={22} color="accent-content" />}
        onPress={onPress}
      />
    </Card>
  );
}
