import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import { countUnreadNotifications, listNotifications } from '@/lib/api/generated/notifications';
import { cursorPagination, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/query/query-keys';

export function useNotifications(): UseInfiniteQueryResult<NotificationItem[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.notifications, 'list'],
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...queryKeys.notifications, 'unread-count'],
    queryFn: () => countUnreadNotifications(),
  });
  return data?.unread_count ?? 0;
}
