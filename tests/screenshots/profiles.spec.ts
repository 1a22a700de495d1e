import { randomUUID } from 'node:crypto';

import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import { buildLongText, captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

test('own profile', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/profile');
  await findText(page, t('profiles.cv.title')).waitFor();
  await captureScreen(page, 'profiles/own');
  await clickButton(page, /^Winter Pasture/);
  await captureScreen(page, 'profiles/cv-entry-menu');
  await clickButton(page, t('common.close'));
  await page
    .getByRole('button', { name: t('profiles.gallery.photoLabel', { position: 6 }) })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles/own-gallery');
  await clickButton(page, /^Last take/);
  await captureScreen(page, 'profiles/photo-viewer');
});

test('new profile and its first photos', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/profile');
  page.on('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await findText(page, t('profiles.cv.title')).waitFor();
  await captureScreen(page, 'profiles/own-empty');
  await clickButton(page, t('common.edit'));
  await clickButton(page, t('profiles.photo.add'));
  await findText(page, t('profiles.photo.change')).waitFor();
  await captureScreen(page, 'profiles/editor-photo');
  await clickButton(page, t('common.close'));
  const pendingRoute = new Promise(
    (resolve) => void page.route('**/users/me/photos', resolve, { times: 1 }),
  );
  await findText(page, t('profiles.prompts.gallery.title')).click();
  const route = await pendingRoute;
  await captureScreen(page, 'profiles/own-uploading');
  await route.continue();
  await findText(page, t('profiles.gallery.updated')).waitFor();
  await clickButton(page, t('profiles.gallery.manage'));
  await findText(page, t('profiles.gallery.noCaption')).click();
  await clickButton(page, t('profiles.gallery.delete'));
  await captureScreen(page, 'profiles/editor-gallery-delete');
  await clickButton(page, t('common.delete'));
  await findText(page, t('profiles.gallery.emptyTitle')).waitFor();
  await captureScreen(page, 'profiles/editor-gallery-empty');
});

test('profile editor', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/profile');
  await clickButton(page, t('common.edit'));
  await fillField(page, t('profiles.reel.title'), 'https://example.org/reel.mp4');
  await clickButton(page, t('common.save'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles/editor-error');
  await page.goto('/profile');
  await clickButton(page, t('common.edit'));
  await findText(page, t('profiles.editor.draftRestored')).waitFor();
  await captureScreen(page, 'profiles/editor-draft');
});

test('project editor', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/profile');
  await clickButton(page, /^Ferry/);
  await captureScreen(page, 'profiles/editor-project-menu');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('profiles.project.add'));
  await fillField(page, t('profiles.project.title'), 'Cold Open');
  await clickButton(page, t('common.save'));
  await captureScreen(page, 'profiles/editor-project');
});

test('gallery editor', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/profile');
  await clickButton(page, t('profiles.gallery.manage'));
  await captureScreen(page, 'profiles/editor-gallery');
  await clickButton(page, /^Forty windows/);
  await captureScreen(page, 'profiles/editor-gallery-menu');
  await clickButton(page, t('profiles.gallery.editCaption'));
  await captureScreen(page, 'profiles/editor-gallery-caption');
});

test('profile of another user', async ({ openApp, t }) => {
  const { id } = await signInSeedUser('awa');
  const page = await openApp(await signInSeedUser('maelle'), `/profile/${id}`);
  await findText(page, t('profiles.cv.title')).waitFor();
  await captureScreen(page, 'profiles/public');
  await clickButton(page, t('profiles.menu.label'));
  await captureScreen(page, 'profiles/public-menu');
});

test('profile with the longest values and a private production', async ({ openApp, t }) => {
  const user = await createUser({
    display_name: buildLongText(60),
    trades: [
      'director_of_photography',
      'second_assistant_camera',
      'digital_imaging_technician',
      'steadicam_operator',
      'drone_operator',
    ],
    city: buildLongText(80),
    region: 'FR-PAC',
    bio: buildLongText(500),
  });
  const shoot = await createShoot(user, { visibility: 'private' });
  await callApi(user, 'POST', `/shoots/${shoot.id}/wrap`);
  const page = await openApp(await signInSeedUser('maelle'), `/profile/${user.id}`);
  await findText(page, t('profiles.cv.title')).waitFor();
  await captureScreen(page, 'profiles/public-longest');
});

test('empty profile of another user, offline', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), `/profile/${(await createUser()).id}`);
  await findText(page, t('profiles.empty.title')).waitFor();
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'profiles/public-empty-offline');
});

test('unavailable profile', async ({ openApp, t }) => {
  const userId = randomUUID();
  const page = await openApp(await createUser(), 'about:blank');
  await captureQueryStates(page, 'profiles/public', `**/users/${userId}`, async () => {
    await page.goto(`/profile/${userId}`);
    await page.getByRole('button', { name: t('common.back') }).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('common.goneTitle')).waitFor();
  await captureScreen(page, 'profiles/unavailable');
});
