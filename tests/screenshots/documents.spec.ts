import { expect } from '@playwright/test';

import { createShoot, createUser, formatRelativeDate } from '@/tests/e2e/support/api';
import { buildPdfFile, pickFile } from '@/tests/e2e/support/documents';
import { clickButton, findText, pickDateTime } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

const SEED_PATH = `/shoot/${getSeedShootId('last_keeper')}?tab=documents`;

test('documents of a member', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), SEED_PATH);
  await page.getByText(t('offline.saved')).nth(2).waitFor();
  await captureScreen(page, 'documents/list');
  await page.getByRole('radio', { name: t('documents.filters.other') }).click();
  await captureScreen(page, 'documents/category-empty');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: t('documents.filters.call_sheet') }).click();
  await findText(page, t('documents.revision.replaced')).click();
  await findText(page, t('offline.notSaved')).waitFor();
  await captureScreen(page, 'documents/call-sheets-offline');
});

test('photos', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('ines'), SEED_PATH);
  await page.getByRole('radio', { name: t('documents.filters.photo') }).click();
  const tiles = page.getByRole('button', { name: /\.jpg$/ });
  await tiles.locator('img').nth(5).waitFor();
  await captureScreen(page, 'documents/photos');
  await tiles.nth(1).click();
  const viewer = page.getByRole('dialog', { name: t('common.photoViewer.title') });
  const photoName = await tiles.nth(1).getAttribute('aria-label');
  // The thumbnail stays in the DOM while the preview replaces it.
  const photo = viewer.getByRole('img', { name: photoName }).last();
  await expect(photo).toBeInViewport();
  await captureScreen(page, 'documents/viewer');
  await viewer.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width / page.viewportSize().width)
    .toBeCloseTo(2.5);
  await captureScreen(page, 'documents/viewer-zoomed');
  await viewer.getByRole('button', { name: t('documents.actions.menu', { name: '' }) }).click();
  await captureScreen(page, 'documents/menu');
  await clickButton(page, t('documents.actions.delete'));
  await captureScreen(page, 'documents/deletion');
});

test('uploads', async ({ openApp, t }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner, { title: 'The Last Keeper', visibility: 'private' });
  const page = await openApp(owner, `/shoot/${shoot.id}?tab=documents`);
  const addButton = page.getByRole('button', { name: t('documents.upload.add') }).first();
  await findText(page, t('documents.empty.title')).waitFor();
  await captureScreen(page, 'documents/empty');

  await addButton.click();
  await captureScreen(page, 'documents/upload-source');
  const callSheet = buildPdfFile(`Call sheet ${buildLongText(220)}.pdf`);
  await pickFile(page, t('documents.upload.fromFiles'), callSheet);
  await pickDateTime(page, t('documents.upload.shootDate'), formatRelativeDate(1));
  await captureScreen(page, 'documents/upload-form');
  await clickButton(page, t('documents.upload.submit'));
  await findText(page, t('documents.revision.current')).waitFor();

  // The first request fails, and the second stays pending.
  await page.route('**/files', () => undefined);
  await page.route('**/files', (route) => route.abort(), { times: 1 });
  for (const name of ['Harbour permit.pdf', 'Risk assessment.pdf']) {
    await addButton.click();
    await pickFile(page, t('documents.upload.fromFiles'), buildPdfFile(name, 1_400_000));
    await clickButton(page, t('documents.upload.submit'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await captureScreen(page, 'documents/uploads');
});

test('documents without a response', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner, { title: 'The Last Keeper', visibility: 'private' });
  const page = await openApp(owner, 'about:blank');
  await captureQueryStates(page, 'documents/list', '**/shoots/*/documents?*', async () => {
    await page.goto(`/shoot/${shoot.id}?tab=documents`);
    await findText(page, shoot.title).waitFor();
  });
});

test('shoot without documents, as a member', async ({ openApp, t }) => {
  const path = `/shoot/${getSeedShootId('winter_pasture')}?tab=documents`;
  const page = await openApp(await signInSeedUser('maelle'), path);
  await findText(page, t('documents.empty.memberMessage')).waitFor();
  await captureScreen(page, 'documents/empty-member');
});
