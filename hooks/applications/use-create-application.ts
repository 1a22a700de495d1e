import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreationId } from '@/hooks/forms/use-creation-id';
import type { ApplicationSummary, ListingDetail } from '@/lib/api/generated/api.schemas';
import { createApplication } from '@/lib/api/generated/applications';
import type { ApplicationFormValues } from '@/lib/applications/application-form';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { buildListingKey } from '@/lib/listings/listing-cache';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

export function useCreateApplication(
  positionId: string,
): UseMutationResult<ApplicationSummary, Error, ApplicationFormValues> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const id = useCreationId();
  return useMutation({
    mutationFn: (values) => createApplication({ ...values, id, position_id: positionId }),
    onSuccess: ({ status }) => {
      queryClient.setQueryData<ListingDetail>(
        buildListingKey(positionId),
        (listing) => listing && { ...listing, application_status: status },
      );
      showSuccessToast(t('listings.apply.sent'));
    },
    // A refusal often means that the position has closed, which the screen should then show.
    onSettled: () =>
      void invalidateKeys(queryClient, [queryKeys.listings, queryKeys.myApplications]),
  });
}
