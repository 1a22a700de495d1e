import { http, HttpResponse } from 'msw';

import { resolvePosterUrl } from '@/lib/profiles/reel-poster';
import { storeTokens } from '@/lib/session/session-store';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { buildReel } from '@/tests/support/fixtures/profiles';
import { mockServer } from '@/tests/support/mock-server';

const videoThumbnails = { createThumbnail: async () => 'file:///frame.jpg' };

function mockVimeoOembed(body) {
  const onRequest = jest.fn(() => HttpResponse.json(body));
  mockServer.use(http.get('https://vimeo.com/api/oembed.json', onRequest));
  return onRequest;
}

test.each([
  ['youtube', 'aB3_dE-fG9w', 'https://i.ytimg.com/vi/aB3_dE-fG9w/hqdefault.jpg'],
  ['dailymotion', 'x8abc12', 'https://www.dailymotion.com/thumbnail/video/x8abc12'],
])('%s poster URL derives from the video id', async (provider, videoId, expectedUrl) => {
  const reel = buildReel({ provider, video_id: videoId });

  expect(await resolvePosterUrl(reel, videoThumbnails)).toBe(expectedUrl);
});

test.each([
  [{ thumbnail_url: 'http://localhost/poster.jpg' }, 'http://localhost/poster.jpg'],
  [{}, null],
])('Vimeo oEmbed response %j gives poster URL %s', async (body, expectedUrl) => {
  mockVimeoOembed(body);

  expect(await resolvePosterUrl(buildReel(), videoThumbnails)).toBe(expectedUrl);
});

test('Vimeo request carries no access token', async () => {
  const onRequest = mockVimeoOembed({});
  storeTokens(TOKENS);

  await resolvePosterUrl(buildReel(), videoThumbnails);

  expect(onRequest.mock.lastCall[0].request.headers.has('Authorization')).toBe(false);
});

test('poster of a media file is one of its frames', async () => {
  const reel = buildReel({ is_media_file: true });

  expect(await resolvePosterUrl(reel, videoThumbnails)).toBe('file:///frame.jpg');
});
