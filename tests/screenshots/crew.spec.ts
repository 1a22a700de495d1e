import { callApi, createDraft, createUser } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

const CREW_PATH = `/shoot/${getSeedShootId('last_keeper')}?tab=crew`;

test('crew as the owner', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('ines'), CREW_PATH);
  await findText(page, 'Tom Keller').waitFor();
  await captureScreen(page, 'crew/owner');
  await findText(page, 'Tom Keller').click();
  await captureScreen(page, 'crew/member-sheet');
  await clickButton(page, t('crew.remove.action'));
  await captureScreen(page, 'crew/removal');
  await clickButton(page, t('common.cancel'));
  await findText(page, t('crew.member.changeRole')).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Prod');
  await captureScreen(page, 'crew/role-sheet');
});

test('crew as an editor', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('tom'), CREW_PATH);
  await clickButton(page, t('crew.menu'));
  await captureScreen(page, 'crew/menu');
  await clickButton(page, t('crew.leave.action'));
  await captureScreen(page, 'crew/departure');
  await clickButton(page, t('common.cancel'));
  await page.getByRole('searchbox').fill('Falconer');
  await captureScreen(page, 'crew/no-match');
  await clickButton(page, t('crew.noMatch.action'));
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'crew/offline');
});

test('crew of a new shoot', async ({ openApp, t }) => {
  const owner = await createUser();
  const shoot = await createDraft(owner, { title: 'Low Tide' });
  const page = await openApp(owner, 'about:blank');
  await captureQueryStates(page, 'crew/list', /\/members\?/, async () => {
    await page.goto(`/shoot/${shoot.id}?tab=crew`);
    await findText(page, shoot.title).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('crew.empty.title')).waitFor();
  await captureScreen(page, 'crew/empty');

  const profile = { display_name: buildLongText(60), phone: '+33639981234' };
  const member = await addMember(owner, shoot, profile, { isEditor: true });
  const roleLabel = buildLongText(59);
  await callApi(owner, 'PATCH', `/shoots/${shoot.id}/members/${member.id}`, {
    role_label: roleLabel,
  });
  await findText(page, roleLabel).waitFor();
  await captureScreen(page, 'crew/longest-values');
});

test('crew as a visitor', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), CREW_PATH);
  await findText(page, t('shoots.crewOnly')).waitFor();
  await captureScreen(page, 'crew/visitor');
});
