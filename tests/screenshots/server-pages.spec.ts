import { API_URL } from '@/playwright.config';
import { callApi, createDraft, createUser } from '@/tests/e2e/support/api';
import { createCalledShoot, getCallPageUrl, sendCall } from '@/tests/e2e/support/calls';
import { createInviteLink } from '@/tests/e2e/support/crew';
import { setMailLanguage, verifyEmail } from '@/tests/e2e/support/mails';
import { updateEntry } from '@/tests/e2e/support/schedule';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

test('invite page', async ({ page }) => {
  const owner = await createUser();
  const link = await createInviteLink(owner, await createDraft(owner, { title: 'Low Tide' }));
  await page.goto(link.url);
  await captureScreen(page, 'server-pages/invite');
  await callApi(owner, 'DELETE', `/invites/${link.token}`);
  await page.reload();
  await captureScreen(page, 'server-pages/invite-revoked');
});

test('listing page', async ({ page }) => {
  const { items } = await callApi(await signInSeedUser('maelle'), 'GET', '/listings?sort=day_rate');
  await page.goto(`${API_URL}/listing/${items[0].id}`);
  await captureScreen(page, 'server-pages/listing');

  await page.goto(`${API_URL}/listing/unknown`);
  await captureScreen(page, 'server-pages/listing-unavailable');
});

test('page behind the button of a notification mail', async ({ page }) => {
  await page.goto(`${API_URL}/open?path=/my-shoots`);
  await captureScreen(page, 'server-pages/open');
});

test('call page', async ({ page, locale }) => {
  const { owner, shoot, gaffer, gafferEntry } = await createCalledShoot({ title: 'Low Tide' });
  await setMailLanguage(gaffer, locale);
  await verifyEmail(gaffer);
  await sendCall(owner, shoot);
  const pageUrl = await getCallPageUrl(gaffer);
  await page.goto(pageUrl);
  await captureScreen(page, 'server-pages/call');
  await page.getByRole('button').click();
  await page.getByRole('button').waitFor({ state: 'detached' });
  await captureScreen(page, 'server-pages/call-confirmed');
  await updateEntry(owner, gafferEntry, { call_time: '06:30' });
  await page.goto(pageUrl);
  await captureScreen(page, 'server-pages/call-outdated');
});
