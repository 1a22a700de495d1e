import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getToday } from '@/lib/format/wall-clock';
import { API_URL } from '@/playwright.config';

export const PASSWORD = 'e2e-password';

/** Calls the real API, as `user` if one is given, and throws on a refusal. */
export async function callApi(user, method: string, path: string, body?: object) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(user && { Authorization: `Bearer ${user.tokens.access_token}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export async function createAccount() {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  const tokens = await callApi(null, 'POST', '/auth/register', { email, password: PASSWORD });
  return { id: tokens.account_id, email, tokens };
}

export async function createUser(profile = {}) {
  const user = await createAccount();
  await callApi(user, 'PUT', '/users/me', {
    display_name: 'Inès Morvan',
    trades: ['producer'],
    ...profile,
  });
  return user;
}

export function formatRelativeDate(dayOffset: number) {
  return format(addDays(parseISO(getToday('Europe/Paris')), dayOffset), 'yyyy-MM-dd');
}

/** Tests share one database, so a test finds its own rows by a title that no other test has. */
export function buildUniqueTitle() {
  return `Film ${randomUUID().slice(0, 8)}`;
}

export function createDraft(owner, overrides = {}) {
  return callApi(owner, 'POST', '/shoots', {
    title: buildUniqueTitle(),
    genre: 'short_film',
    start_date: formatRelativeDate(1),
    end_date: formatRelativeDate(10),
    location_city: 'Brest',
    region: 'FR-BRE',
    ...overrides,
  });
}

export async function createShoot(owner, overrides = {}) {
  const draft = await createDraft(owner, overrides);
  return callApi(owner, 'POST', `/shoots/${draft.id}/publish`);
}
