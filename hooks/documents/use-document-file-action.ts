import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { saveDocument } from '@/lib/documents/save-document';
import { showSuccessToast } from '@/lib/feedback/toast-store';

export type FileAction = 'open' | 'share' | 'download';

/** Saves the original of a document, then acts on it. `onViewPdf` shows a PDF inside the app. */
export function useDocumentFileAction(
  onViewPdf: (documentId: string) => void,
): UseMutationResult<void, Error, { shootDocument: ShootDocument; action: FileAction }> {
  const { t } = useTranslation();
  const services = useServices();
  const { fileExport, PdfView } = services;

  return useMutation({
    mutationFn: async ({ shootDocument, action }) => {
      const { id, mime } = shootDocument;
      const file = await saveDocument(services, shootDocument, 'original');
      switch (action) {
        case 'open':
          if (PdfView && mime === 'application/pdf') return onViewPdf(id);
          return fileExport.openFile(file, mime);
        case 'share':
          return fileExport.shareFile(file, mime);
        case 'download':
          if (await fileExport.copyToDirectory(file, mime)) {
            showSuccessToast(t('documents.actions.downloaded'));
          }
      }
    },
  });
}
