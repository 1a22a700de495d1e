import { expect } from '@playwright/test';

import { callApi, createDraft, createShoot, createUser } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { createApplication, createPosition } from '@/tests/e2e/support/positions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
  UNMATCHED_TRADE,
} from '@/tests/screenshots/support';

function buildTabPath(shootId: string) {
  return `/shoot/${shootId}?tab=positions`;
}

test('applicants, menu and editor', async ({ openApp, t }) => {
  const path = buildTabPath(getSeedShootId('last_keeper'));
  const menuLabel = t('positions.menu', { title: 'Boom operator' });
  const page = await openApp(await signInSeedUser('ines'), path);
  await findText(page, 'Yann Riou').waitFor();
  await captureScreen(page, 'positions/owner');
  await clickButton(page, t('applications.accept.label', { name: 'Yann Riou' }));
  await captureScreen(page, 'positions/accept');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('applications.reject.label', { name: 'Yann Riou' }));
  await captureScreen(page, 'positions/reject');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, menuLabel);
  await captureScreen(page, 'positions/menu');
  await clickButton(page, t('positions.close.action'));
  await captureScreen(page, 'positions/close');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, menuLabel);
  await clickButton(page, t('positions.editPosition'));
  await fillField(page, t('positions.editor.dayRate'), '300-400');
  await clickButton(page, t('positions.editor.save'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'positions/editor-error');
});

for (const [name, shootKey, positionTitle] of [
  ['member', 'last_keeper', 'Runner'],
  ['filled', 'harbour_lights', 'Director of photography'],
  ['draft', 'low_tide', 'Steadicam operator'],
]) {
  test(`positions: ${name}`, async ({ openApp }) => {
    const path = buildTabPath(getSeedShootId(shootKey));
    const page = await openApp(await signInSeedUser('maelle'), path);
    const title = findText(page, positionTitle).first();
    await title.click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await title.evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `positions/${name}`);
  });
}

test('positions without content', async ({ openApp, t }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { title: 'Low Tide' });
  const page = await openApp(owner, 'about:blank');
  await captureQueryStates(page, 'positions/list', '**/positions?*', async () => {
    await page.goto(buildTabPath(draft.id));
    await page.getByRole('button', { name: t('positions.newPosition') }).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('positions.list.emptyTitle')).waitFor();
  await captureScreen(page, 'positions/empty');
  await clickButton(page, t('positions.list.add'));
  await captureScreen(page, 'positions/editor');
});

test('applicant with the longest values', async ({ openApp, t }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner, { title: buildLongText(80) });
  const position = await createPosition(owner, shoot, {
    title: buildLongText(80),
    trade: UNMATCHED_TRADE,
    day_rate: '99999999.99',
    headcount: 50,
  });
  const applicant = await createUser({ display_name: buildLongText(60), phone: '+33639981234' });
  await createApplication(applicant, position, {
    message: buildLongText(1000),
    is_contact_shared: true,
  });
  // Keeps the position out of the other screenshots of Listings.
  await callApi(owner, 'PATCH', `/shoots/${shoot.id}`, { visibility: 'private' });
  const page = await openApp(owner, buildTabPath(shoot.id));
  await findText(page, t('applications.accept.action')).waitFor();
  await captureScreen(page, 'positions/longest');
});

test('public page', async ({ openApp }) => {
  const page = await openApp(await signInSeedUser('maelle'), `/shoot/${getSeedShootId('granite')}`);
  await findText(page, 'Set builder').scrollIntoViewIfNeeded();
  await captureScreen(page, 'positions/public');
});
