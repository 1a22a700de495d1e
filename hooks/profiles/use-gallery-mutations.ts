import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import type { GalleryPhotoUpdate } from '@/lib/api/generated/api.schemas';
import { deleteGalleryPhoto, updateGalleryPhoto } from '@/lib/api/generated/portfolio';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

export function useUpdatePhoto(
  photoId: string,
): UseMutationResult<unknown, Error, GalleryPhotoUpdate> {
  const { t } = useTranslation();
  return useProfileMutation(
    (changes: GalleryPhotoUpdate) => updateGalleryPhoto(photoId, changes),
    t('profiles.gallery.updated'),
  );
}

export function useDeletePhoto(photoId: string): {
  requestDeletion: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useProfileMutation<void>(
    () => deleteGalleryPhoto(photoId),
    t('profiles.gallery.deleted'),
  );
  return {
    isPending,
    requestDeletion: () =>
      requestConfirmation({
        title: t('profiles.gallery.deleteTitle'),
        message: t('profiles.gallery.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () => mutate(),
      }),
  };
}
