import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ReportCreate } from '@/lib/api/generated/api.schemas';
import { createReport } from '@/lib/api/generated/moderation';
import { showSuccessToast } from '@/lib/feedback/toast-store';

export function useCreateReport(): UseMutationResult<void, Error, ReportCreate> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (report) => createReport(report),
    onSuccess: () => showSuccessToast(t('moderation.report.done')),
  });
}
