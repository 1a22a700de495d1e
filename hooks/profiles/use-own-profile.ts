import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { convertToApiError } from '@/lib/api/api-error';
import type { OwnProfile } from '@/lib/api/generated/api.schemas';
import { getOwnProfile } from '@/lib/api/generated/profiles';
import { queryKeys } from '@/lib/query/query-keys';

async function findOwnProfile(): Promise<OwnProfile | null> {
  try {
    return await getOwnProfile();
  } catch (error) {
    if (convertToApiError(error).code === 'profile_required') return null;
    throw error;
  }
}

/** Its data is null until Profile setup is done. */
export function useOwnProfileQuery({ subscribed = true } = {}): UseQueryResult<OwnProfile | null> {
  return useQuery({ queryKey: queryKeys.ownProfile, queryFn: findOwnProfile, subscribed });
}

/** The signed-in user, for screens of the main navigator. */
export function useOwnProfile(): OwnProfile {
  const { data: profile } = useOwnProfileQuery();
  if (!profile) throw new Error('useOwnProfile was called before the profile was loaded');
  return profile;
}
