import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Profile } from '@/lib/api/generated/api.schemas';
import { getProfile } from '@/lib/api/generated/profiles';
import { buildProfileKey } from '@/lib/profiles/profile-key';

export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({ queryKey: buildProfileKey(userId), queryFn: () => getProfile(userId) });
}
