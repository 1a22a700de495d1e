import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Cover } from '@/components/ui/cover';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format/text';
import type { CvItem } from '@/lib/profiles/cv-items';

export function CvRow({ item, onPress }: { item: CvItem; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={item.title}
      subtitle={joinDetails(item.role, t(`common.genres.${item.genre}`), String(item.year))}
      leading={<CvThumbnail item={item} />}
      badge={
        item.cvEntry &&
        (item.cvEntry.is_hidden ? (
          <Badge icon="eye-off-outline" label={t('profiles.cv.hidden')} />
        ) : (
          <Badge tone="success" label={t('shoots.statuses.wrapped')} />
        ))
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

function CvThumbnail({ item: { id, genre, cvEntry } }: { item: CvItem }) {
  if (cvEntry?.shoot_id === null)
    return <IconTile icon="lock-closed-outline" tone="neutral" size={52} />;
  return (
    <Cover
      id={cvEntry?.shoot_id ?? id}
      genre={genre}
      url={cvEntry?.cover_url ?? null}
      className="size-[52px] rounded-thumbnail"
    />
  );
}
