import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { ErrorResponse } from '@/lib/api/generated/api.schemas';
import { CATALOG } from '@/tests/support/fixtures/catalog';
import { buildOwnProfile } from '@/tests/support/fixtures/profiles';

export const API_BASE_URL = 'http://localhost';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An in-memory API with one fixed user and no business rules. Unmocked routes answer 404. */
export const mockServer = setupServer(
  http.get(`${API_BASE_URL}/catalog`, () => HttpResponse.json(CATALOG)),
  http.get(`${API_BASE_URL}/users/me`, () => HttpResponse.json(buildOwnProfile())),
  http.all('*', () =>
    HttpResponse.json({ code: 'not_found', message: 'No handler', fields: {} }, { status: 404 }),
  ),
);

/** Answers `path` with `body`, and returns a mock that records each request's body and query. */
export function mockRoute(method: Method, path: string, body: JsonBodyType = null, status = 200) {
  const onRequest = jest.fn();
  mockServer.use(
    http[method](API_BASE_URL + path, async ({ request }) => {
      const { searchParams } = new URL(request.url);
      const query = Object.fromEntries(
        [...searchParams.keys()].map((name) => [name, searchParams.getAll(name).join()]),
      );
      onRequest({ body: await request.json().catch(() => undefined), query });
      return HttpResponse.json(body, { status });
    }),
  );
  return onRequest;
}

export function mockRefusal(
  method: Method,
  path: string,
  status: number,
  error: Partial<ErrorResponse> = {},
) {
  return mockRoute(
    method,
    path,
    { code: 'refused', message: 'Refused.', fields: {}, ...error },
    status,
  );
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, next_cursor: nextCursor };
}

const pendingResponders: ((response: Response) => void)[] = [];

/** Leaves requests to `path` unanswered, and returns the function that answers them. */
export function mockPendingRoute(method: Method, path: string) {
  const response = new Promise<Response>((resolve) => pendingResponders.push(resolve));
  mockServer.use(http[method](API_BASE_URL + path, () => response));
  return pendingResponders.at(-1);
}

/** An unanswered request would time out after Jest has torn its environment down. */
export function failPendingRequests() {
  pendingResponders.splice(0).forEach((sendResponse) => sendResponse(HttpResponse.error()));
}
