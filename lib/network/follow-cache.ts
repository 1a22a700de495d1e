import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { PageNetworkUser, Profile } from '@/lib/api/generated/api.schemas';
import { buildProfileKey } from '@/lib/profiles/profile-key';
import { queryKeys } from '@/lib/query/query-keys';

/** Writes `isFollowed` to the user's cached profile and to their row in every cached list. */
export function setCachedFollow(
  queryClient: QueryClient,
  userId: string,
  isFollowed: boolean,
): void {
  queryClient.setQueryData<Profile>(buildProfileKey(userId), (profile) => {
    if (!profile || profile.is_followed === isFollowed) return undefined;
    const followerCount = profile.follower_count + (isFollowed ? 1 : -1);
    return { ...profile, is_followed: isFollowed, follower_count: followerCount };
  });

  const updatePage = (page: PageNetworkUser) => ({
    ...page,
    items: page.items.map((user) =>
      user.id === userId ? { ...user, is_followed: isFollowed } : user,
    ),
  });
  queryClient.setQueriesData<InfiniteData<PageNetworkUser>>(
    { queryKey: queryKeys.network },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
