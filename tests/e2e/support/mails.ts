import { expect } from '@playwright/test';

import { callApi } from '@/tests/e2e/support/api';

/** Waits for the mail at `index` among those sent to `user`, oldest first. */
export async function readMail(user, index = 0) {
  const findMail = async () =>
    (await callApi(null, 'GET', `/dev/mails?recipient=${user.email}`))[index];
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

export async function verifyEmail(user) {
  await callApi(user, 'POST', '/users/me/email/code', {});
  await callApi(user, 'POST', '/users/me/email/verify', { code: (await readMail(user)).highlight });
}

export function setMailLanguage(user, locale: string) {
  return callApi(user, 'PUT', '/users/me/language', { language: new Intl.Locale(locale).language });
}
