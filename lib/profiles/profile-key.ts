import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';

export function buildProfileKey(userId: string): QueryKey {
  return [...queryKeys.profiles, userId];
}
