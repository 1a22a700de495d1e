import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { usePhotoAccess } from '@/hooks/files/use-photo-access';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import { useProfileMutation } from '@/hooks/profiles/use-profile-mutation';
import type { OwnProfile } from '@/lib/api/generated/api.schemas';
import { limits } from '@/lib/api/generated/limits';
import { createGalleryPhoto } from '@/lib/api/generated/portfolio';
import { uploadFile } from '@/lib/api/upload-file';
import type { LocalFile } from '@/lib/device/local-file';
import { useServices } from '@/lib/device/services';
import { queryKeys } from '@/lib/query/query-keys';

interface PhotoUpload {
  photoId: string;
  file: LocalFile;
}

interface GalleryUpload {
  pickPhotos: () => Promise<void>;
  pendingUploads: PhotoUpload[];
  /** How many more photos the gallery takes. */
  remainingCount: number;
}

function omitCompletedUploads(uploads: PhotoUpload[], profile?: OwnProfile): PhotoUpload[] {
  return uploads.filter(({ photoId }) => !profile?.photos.some(({ id }) => id === photoId));
}

/** Adds the picked photos one by one. Retry resumes at the photo that failed. */
export function useGalleryUpload(): GalleryUpload {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const queryClient = useQueryClient();
  const pickWithAccess = usePhotoAccess();
  const profile = useOwnProfile();
  const remainingCount = limits.OwnProfile.photos.max - profile.photos.length;

  const mutation = useProfileMutation(async (uploads: PhotoUpload[]) => {
    const currentProfile = queryClient.getQueryData<OwnProfile>(queryKeys.ownProfile);
    for (const { photoId, file } of omitCompletedUploads(uploads, currentProfile)) {
      await createGalleryPhoto({ id: photoId, file_id: (await uploadFile(file, 'image')).id });
      await queryClient.invalidateQueries({ queryKey: queryKeys.ownProfile });
    }
  }, t('profiles.gallery.updated'));

  return {
    remainingCount,
    pendingUploads: mutation.isPending ? omitCompletedUploads(mutation.variables, profile) : [],
    pickPhotos: async () => {
      const files = await pickWithAccess(() => imagePicker.pickImages(remainingCount));
      if (files.length > 0) mutation.mutate(files.map((file) => ({ photoId: randomUUID(), file })));
    },
  };
}
