import { onlineManager } from '@tanstack/react-query';
import { http, HttpResponse } from 'msw';

import { setApiBaseUrl } from '@/lib/api/client';
import { getShoot, publishShoot } from '@/lib/api/generated/shoots';
import { getTokens, storeTokens } from '@/lib/session/session-store';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { API_BASE_URL, mockRefusal, mockRoute, mockServer } from '@/tests/support/mock-server';

const REFRESHED_TOKENS = { ...TOKENS, access_token: 'access-2' };

beforeEach(() => {
  setApiBaseUrl(API_BASE_URL);
  storeTokens(TOKENS);
});

test('concurrent 401 responses share one refresh and are retried', async () => {
  const onRefresh = mockRoute('post', '/auth/refresh', REFRESHED_TOKENS);
  mockRefusal('get', '/shoots/:id', 401);
  mockServer.use(
    http.get(`${API_BASE_URL}/shoots/:id`, ({ request }) =>
      request.headers.get('Authorization') === 'Bearer access-2'
        ? HttpResponse.json(buildShoot())
        : undefined,
    ),
  );

  const shoots = await Promise.all([getShoot('1'), getShoot('2')]);

  expect(shoots).toEqual([buildShoot(), buildShoot()]);
  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('request is retried only once', async () => {
  mockRoute('post', '/auth/refresh', REFRESHED_TOKENS);
  const onRequest = mockRefusal('get', '/shoots/1', 401);

  await expect(getShoot('1')).rejects.toMatchObject({ status: 401 });

  expect(onRequest).toHaveBeenCalledTimes(2);
});

test('network failure during refresh keeps the session', async () => {
  mockRefusal('get', '/shoots/1', 401);
  mockServer.use(http.post(`${API_BASE_URL}/auth/refresh`, () => HttpResponse.error()));

  await expect(getShoot('1')).rejects.toMatchObject({ code: 'network' });

  expect(getTokens()).toBe(TOKENS);
});

test('offline write is refused without a request', async () => {
  const onRequest = mockRoute('post', '/shoots/1/publish');
  onlineManager.setOnline(false);

  await expect(publishShoot('1')).rejects.toMatchObject({ code: 'offline' });

  expect(onRequest).not.toHaveBeenCalled();
});
