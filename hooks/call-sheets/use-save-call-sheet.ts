import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CallSheetCreate, ShootDocument } from '@/lib/api/generated/api.schemas';
import { saveCallSheet } from '@/lib/api/generated/call-sheets';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey } from '@/lib/query/query-keys';

export function useSaveCallSheet(
  shootId: string,
  onSaved: () => void,
): UseMutationResult<ShootDocument, Error, CallSheetCreate> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values) => saveCallSheet(shootId, values),
    onSuccess: () => {
      void invalidateKeys(queryClient, [buildShootKey(shootId, 'documents')]);
      showSuccessToast(t('callSheets.saved'));
      onSaved();
    },
  });
}
