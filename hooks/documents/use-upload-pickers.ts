import { useTranslation } from 'react-i18next';

import { usePhotoAccess } from '@/hooks/files/use-photo-access';
import type { LocalFile } from '@/lib/device/local-file';
import { useServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toast-store';

const MAX_PHOTOS_PER_SELECTION = 20;

/** Each picker resolves to an empty list if the user cancels or it fails. */
export function useUploadPickers(): Record<'pickFiles' | 'pickPhotos', () => Promise<LocalFile[]>> {
  const { t } = useTranslation();
  const { documentPicker, imagePicker } = useServices();
  const runWithPhotoAccess = usePhotoAccess();
  return {
    pickFiles: () =>
      documentPicker.pickDocuments().catch(() => {
        showToast({ message: t('documents.upload.unreadable'), icon: 'alert-circle-outline' });
        return [];
      }),
    pickPhotos: () =>
      runWithPhotoAccess(() => imagePicker.pickOriginalImages(MAX_PHOTOS_PER_SELECTION)),
  };
}
