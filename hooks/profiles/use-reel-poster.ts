import { useQuery } from '@tanstack/react-query';

import type { VideoLink } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { resolvePosterUrl } from '@/lib/profiles/reel-poster';
import { queryKeys } from '@/lib/query/query-keys';

/** The poster's URL, or null while it loads or is unavailable. */
export function useReelPoster(reel: VideoLink): string | null {
  const { videoThumbnails } = useServices();
  const { data: posterUrl = null } = useQuery({
    queryKey: [...queryKeys.profiles, 'reel-poster', reel.url],
    queryFn: () => resolvePosterUrl(reel, videoThumbnails),
    staleTime: Infinity,
  });
  return posterUrl;
}
