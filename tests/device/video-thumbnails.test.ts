import { getThumbnailAsync } from 'expo-video-thumbnails';

import { videoThumbnails } from '@/lib/device/video-thumbnails';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

test('thumbnail is the frame at 3 seconds', async () => {
  jest
    .mocked(getThumbnailAsync)
    .mockImplementation(async (_, { time }) => ({ uri: `file:///${time}.jpg` }));

  const uri = await videoThumbnails.createThumbnail('https://example.com/reel.mp4');

  expect(uri).toBe('file:///3000.jpg');
});
