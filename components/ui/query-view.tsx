import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SkeletonPulse } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/query/use-is-online';
import { convertToApiError } from '@/lib/api/api-error';
import { formatTimestamp } from '@/lib/format/dates';

/** The fields that plain and infinite query results have in common. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or else its loading, offline, gone or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) return <SkeletonPulse>{skeleton}</SkeletonPulse>;

  const { isGone, message } = convertToApiError(query.error);
  if (isGone) {
    const action = { label: t('common.goBack'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.goneTitle')}
        message={message}
        action={action}
      />
    );
  }
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errorTitle')}
      message={message}
      action={action}
    />
  );
}

/** Says why loaded content may be out of date: the phone is offline, or a refetch failed. */
export function QueryBanner({
  query,
  className,
}: {
  query: QueryState<unknown>;
  className?: string;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline) {
    const message = t('common.offline.lastSync', { time: formatTimestamp(query.dataUpdatedAt) });
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={message}
        className={className}
      />
    );
  }
  if (!query.error || query.isFetching) return null;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return (
    <Notice
      icon="alert-circle-outline"
      message={convertToApiError(query.error).message}
      action={action}
      className={className}
    />
  );
}
