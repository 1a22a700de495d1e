import axios from 'axios';

import type { VideoLink } from '@/lib/api/generated/api.schemas';
import type { VideoThumbnails } from '@/lib/device/video-thumbnails';

const POSTER_WIDTH_PIXELS = 1280;

async function fetchVimeoPosterUrl(videoUrl: string): Promise<string | null> {
  // Not the API client, which would send the access token to Vimeo.
  const { data } = await axios.get<{ thumbnail_url?: string }>(
    'https://vimeo.com/api/oembed.json',
    {
      params: { url: videoUrl, width: POSTER_WIDTH_PIXELS },
    },
  );
  return data.thumbnail_url ?? null;
}

/** Resolves to null if the host withholds the poster, as Vimeo does for a restricted video. */
export async function resolvePosterUrl(
  reel: VideoLink,
  videoThumbnails: VideoThumbnails,
): Promise<string | null> {
  if (reel.is_media_file) return videoThumbnails.createThumbnail(reel.url);
  switch (reel.provider) {
    case 'youtube':
      return `https://i.ytimg.com/vi/${reel.video_id}/hqdefault.jpg`;
    case 'dailymotion':
      return `https://www.dailymotion.com/thumbnail/video/${reel.video_id}`;
    case 'vimeo':
      return fetchVimeoPosterUrl(reel.url);
  }
}
