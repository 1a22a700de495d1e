import { randomUUID } from 'node:crypto';

import { createDraft, createUser, formatRelativeDate } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText, pickDateTime } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

test('my shoots', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/my-shoots');
  await findText(page, t('shoots.list.current')).waitFor();
  await findText(page, t('calls.confirm.action')).waitFor();
  await captureScreen(page, 'shoots/list');
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'shoots/list-offline');
});

test('my shoots without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await captureQueryStates(page, 'shoots/list', '**/shoots', async () => {
    await page.goto('/my-shoots');
    await findText(page, t('shoots.list.applications')).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('shoots.list.emptyTitle')).waitFor();
  await captureScreen(page, 'shoots/list-empty');
});

test('shoot editor', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/my-shoots');
  await clickButton(page, t('shoots.newShoot'));
  await fillField(page, t('shoots.editor.title'), 'Low Tide');
  await captureScreen(page, 'shoots/editor');
  await fillField(page, t('shoots.editor.city'), 'Crozon');
  await pickDateTime(page, t('shoots.editor.startDate'), '2030-05-03');
  await pickDateTime(page, t('shoots.editor.endDate'), '2030-05-01');
  await clickButton(page, t('shoots.editor.saveDraft'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'shoots/editor-invalid');
  await clickButton(page, t('common.close'));
  await captureScreen(page, 'shoots/editor-discard');
});

for (const [role, userKey, shootKey] of [
  ['owner', 'ines', 'last_keeper'],
  ['editor', 'tom', 'last_keeper'],
  ['member', 'maelle', 'last_keeper'],
  ['visitor', 'maelle', 'granite'],
  ['wrapped', 'paul', 'winter_pasture'],
]) {
  test(`overview: ${role}`, async ({ openApp, t }) => {
    const page = await openApp(await signInSeedUser(userKey), `/shoot/${getSeedShootId(shootKey)}`);
    await findText(page, t('shoots.about')).waitFor();
    await captureScreen(page, `shoots/overview-${role}`);
  });
}

test('new draft', async ({ openApp, t }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { title: 'Low Tide' });
  const page = await openApp(owner, 'about:blank');
  await captureQueryStates(page, 'shoots/overview', `**/shoots/${draft.id}`, async () => {
    await page.goto(`/shoot/${draft.id}`);
    await page.getByRole('button', { name: t('common.back') }).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('shoots.tasks.inviteCrew')).waitFor();
  await captureScreen(page, 'shoots/overview-new');
});

test('draft with the longest values', async ({ openApp, t }) => {
  const owner = await createUser({ display_name: buildLongText(60) });
  const draft = await createDraft(owner, {
    title: buildLongText(80),
    location_city: buildLongText(80),
    description: buildLongText(3000),
  });
  const page = await openApp(owner, `/shoot/${draft.id}`);
  await findText(page, t('shoots.about')).waitFor();
  await captureScreen(page, 'shoots/overview-draft');
  await clickButton(page, t('shoots.publish.action'));
  await captureScreen(page, 'shoots/publish');
  await clickButton(page, t('shoots.publish.confirm'));
  await findText(page, t('shoots.publish.done')).waitFor();
  await page.reload();
  await clickButton(page, t('shoots.menu'));
  await captureScreen(page, 'shoots/menu');
  await clickButton(page, t('shoots.wrap.action'));
  await captureScreen(page, 'shoots/wrap');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('shoots.menu'));
  await clickButton(page, t('shoots.archive.action'));
  await captureScreen(page, 'shoots/archive');
  await clickButton(page, t('shoots.archive.confirm'));
  await findText(page, t('shoots.archive.done')).waitFor();
  await captureScreen(page, 'shoots/overview-archived');
});

test('unavailable shoot', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), `/shoot/${randomUUID()}`);
  await findText(page, t('common.goneTitle')).waitFor();
  await captureScreen(page, 'shoots/unavailable');
});

test('overview with a collapsed cover', async ({ openApp, t }) => {
  const page = await openApp(
    await signInSeedUser('ines'),
    `/shoot/${getSeedShootId('last_keeper')}`,
  );
  await findText(page, t('shoots.tasks.callSheetHint')).waitFor();
  await findText(page, t('shoots.owner')).scrollIntoViewIfNeeded();
  await page.getByRole('heading', { name: 'The Last Keeper' }).nth(1).waitFor();
  await captureScreen(page, 'shoots/overview-scrolled');
});

test('editor of a published shoot', async ({ openApp, t }) => {
  const page = await openApp(
    await signInSeedUser('ines'),
    `/shoot/${getSeedShootId('last_keeper')}`,
  );
  await clickButton(page, t('shoots.menu'));
  await clickButton(page, t('shoots.editShoot'));
  await captureScreen(page, 'shoots/editor-saved');

  await pickDateTime(page, t('shoots.editor.endDate'), formatRelativeDate(-1));
  await clickButton(page, t('common.save'));
  await captureScreen(page, 'shoots/editor-past-end');
});
