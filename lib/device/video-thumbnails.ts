import { getThumbnailAsync } from 'expo-video-thumbnails';

export interface VideoThumbnails {
  /** Resolves to the local URI of a frame. `videoUrl` must be a media file, not a web page. */
  createThumbnail: (videoUrl: string) => Promise<string>;
}

// The first frames of a reel are usually black.
const FRAME_TIME_MS = 3_000;

export const videoThumbnails: VideoThumbnails = {
  createThumbnail: async (videoUrl) =>
    (await getThumbnailAsync(videoUrl, { time: FRAME_TIME_MS })).uri,
};
