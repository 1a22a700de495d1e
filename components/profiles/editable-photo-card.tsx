import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionSheet } from '@/components/profiles/caption-sheet';
import { PhotoCard } from '@/components/profiles/photo-card';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useDeletePhoto, useUpdatePhoto } from '@/hooks/profiles/use-gallery-mutations';
import type { GalleryPhotoDetail } from '@/lib/api/generated/api.schemas';

export function EditablePhotoCard({
  photo,
  isLast,
}: {
  photo: GalleryPhotoDetail;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'caption' | null>(null);
  const update = useUpdatePhoto(photo.id);
  const deletion = useDeletePhoto(photo.id);
  const index = photo.sort_index;
  const closeSheet = () => setOpenSheet(null);
  const movePhoto = (newIndex: number) => update.mutate({ sort_index: newIndex });

  return (
    <>
      <PhotoCard
        url={photo.thumbnail_url}
        text={photo.caption ?? t('profiles.gallery.noCaption')}
        isPlaceholderText={photo.caption === null}
        isBusy={update.isPending || deletion.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('profiles.gallery.photoLabel', { position: index + 1 })}
          subtitle={photo.caption ?? undefined}
          onClose={closeSheet}
          items={[
            {
              icon: 'create-outline',
              label: t('profiles.gallery.editCaption'),
              onPress: () => setOpenSheet('caption'),
            },
            index > 1 && {
              icon: 'star-outline',
              label: t('profiles.gallery.moveFirst'),
              onPress: () => movePhoto(0),
            },
            index > 0 && {
              icon: 'arrow-back',
              label: t('profiles.gallery.moveEarlier'),
              onPress: () => movePhoto(index - 1),
            },
            !isLast && {
              icon: 'arrow-forward',
              label: t('profiles.gallery.moveLater'),
              onPress: () => movePhoto(index + 1),
            },
            {
              icon: 'trash-outline',
              label: t('profiles.gallery.delete'),
              isDestructive: true,
              onPress: deletion.requestDeletion,
            },
          ]}
        />
      )}
      {openSheet === 'caption' && <CaptionSheet photo={photo} onClose={closeSheet} />}
    </>
  );
}
