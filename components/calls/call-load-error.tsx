import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { QueryState } from '@/components/ui/query-view';
import { convertToApiError } from '@/lib/api/api-error';

/** Keeps a failed load from reading as "no call". The screen itself reports a lost access. */
export function CallLoadError({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching || convertToApiError(query.error).isGone) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      message={t('calls.loadError')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
