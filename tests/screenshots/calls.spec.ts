import { callApi, formatRelativeDate } from '@/tests/e2e/support/api';
import { createCalledShoot, getCallPageUrl, sendCall } from '@/tests/e2e/support/calls';
import { addMember } from '@/tests/e2e/support/crew';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { verifyEmail } from '@/tests/e2e/support/mails';
import { updateEntry } from '@/tests/e2e/support/schedule';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

const ROSTER_BUTTON = /^\d+ (of|sur) \d+/;

function buildSchedulePath(shootId: string) {
  return `/shoot/${shootId}?tab=schedule&date=${formatRelativeDate(1)}`;
}

for (const [name, path] of [
  ['next-call', '/my-shoots'],
  ['overview-member', `/shoot/${getSeedShootId('last_keeper')}`],
  ['day-member', buildSchedulePath(getSeedShootId('last_keeper'))],
]) {
  test(`call card: ${name}`, async ({ openApp, t }) => {
    const page = await openApp(await signInSeedUser('maelle'), path);
    await findText(page, t('calls.confirm.action')).waitFor();
    await captureScreen(page, `calls/${name}`);
  });
}

test('overview with unsent changes', async ({ openApp, t }) => {
  const path = `/shoot/${getSeedShootId('harbour_lights')}`;
  const page = await openApp(await signInSeedUser('maelle'), path);
  await findText(page, t('calls.unsent.changed')).waitFor();
  await captureScreen(page, 'calls/overview-owner');
});

test('roster', async ({ openApp, t }) => {
  const path = buildSchedulePath(getSeedShootId('last_keeper'));
  const page = await openApp(await signInSeedUser('tom'), path);
  await findText(page, t('calls.confirm.confirmed')).waitFor();
  await captureScreen(page, 'calls/day-editor');
  await page.route('**/roster', (route) => route.abort());
  await clickButton(page, ROSTER_BUTTON);
  await findText(page, t('common.errorTitle')).waitFor();
  await captureScreen(page, 'calls/roster-error');
  await page.unroute('**/roster');
  await clickButton(page, t('common.retry'));
  await findText(page, t('calls.roster.unreachable')).first().waitFor();
  await captureScreen(page, 'calls/roster');
});

test('call after midnight with the longest values', async ({ openApp, t }) => {
  const { owner, shoot, generalEntry } = await createCalledShoot({ title: buildLongText(80) });
  await addMember(owner, shoot, { display_name: buildLongText(60), phone: '+33639987118' });
  await sendCall(owner, shoot);
  const changes = { call_time: '01:30', is_next_day: true, location: buildLongText(200) };
  await updateEntry(owner, generalEntry, changes);
  const page = await openApp(owner, '/my-shoots');
  await findText(page, '01:30').waitFor();
  await captureScreen(page, 'calls/next-call-longest');
  await findText(page, '01:30').click();
  await findText(page, t('calls.unsent.changed')).waitFor();
  await captureScreen(page, 'calls/day-unsent');
  await clickButton(page, ROSTER_BUTTON);
  await findText(page, t('calls.roster.unsent')).first().waitFor();
  await captureScreen(page, 'calls/roster-unsent');
});

test('cancelled call', async ({ openApp, t }) => {
  const { owner, shoot, generalEntry } = await createCalledShoot({ title: 'Low Tide' });
  const member = await addMember(owner, shoot);
  await sendCall(owner, shoot);
  await callApi(owner, 'DELETE', `/schedule-entries/${generalEntry.id}`);
  const page = await openApp(member, buildSchedulePath(shoot.id));
  await findText(page, t('calls.cancelled')).waitFor();
  await captureScreen(page, 'calls/day-cancelled');
});

test("page behind the mail's link", async ({ page }) => {
  const { owner, shoot, gaffer, gafferEntry } = await createCalledShoot({ title: 'Low Tide' });
  await verifyEmail(gaffer);
  await sendCall(owner, shoot);
  const pageUrl = await getCallPageUrl(gaffer);
  await page.goto(pageUrl);
  await captureScreen(page, 'calls/page');
  await page.getByRole('button').click();
  await page.getByRole('button').waitFor({ state: 'detached' });
  await captureScreen(page, 'calls/page-confirmed');
  await updateEntry(owner, gafferEntry, { call_time: '06:30' });
  await page.goto(pageUrl);
  await captureScreen(page, 'calls/page-outdated');
});
