import { useTranslation } from 'react-i18next';

import { useUpdateDocuments } from '@/hooks/documents/use-documents';
import type { LocalFile } from '@/lib/device/local-file';
import type { UploadFormValues } from '@/lib/documents/upload-form';
import { addUpload } from '@/lib/documents/upload-store';
import { showSuccessToast, showToast } from '@/lib/feedback/toast-store';

/** Returns a function that adds a file to the upload queue. A toast reports the result on any screen. */
export function useUploadDocument(
  shootId: string,
): (file: LocalFile, values: UploadFormValues) => void {
  const { t } = useTranslation();
  const updateDocuments = useUpdateDocuments(shootId);

  return (file, { name, category, shoot_date }) =>
    addUpload({
      file,
      values: { shoot_id: shootId, name, category, shoot_date: shoot_date || null },
      onSuccess: (created) => {
        updateDocuments((documents) => [
          created,
          ...documents.filter(({ id }) => id !== created.id),
        ]);
        showSuccessToast(t('documents.upload.done', { name: created.name }));
      },
      onError: () =>
        showToast({
          message: t('documents.upload.notUploaded', { name }),
          icon: 'alert-circle-outline',
        }),
    });
}
