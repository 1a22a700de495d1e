import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUpdateDocuments } from '@/hooks/documents/use-documents';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { deleteDocument } from '@/lib/api/generated/documents';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showSuccessToast } from '@/lib/feedback/toast-store';

/** Returns a function that asks for confirmation, then deletes. */
export function useDeleteDocument(shootId: string): (shootDocument: ShootDocument) => void {
  const { t } = useTranslation();
  const updateDocuments = useUpdateDocuments(shootId);
  const { mutate } = useMutation({
    mutationFn: (documentId: string) => deleteDocument(documentId),
    onSuccess: (_, documentId) => {
      updateDocuments((documents) => documents.filter(({ id }) => id !== documentId));
      showSuccessToast(t('documents.deletion.done'));
    },
  });

  return ({ id, name }) =>
    requestConfirmation({
      title: t('documents.deletion.title', { name }),
      message: t('documents.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => mutate(id),
    });
}
