import { formatRelativeDate } from '@/tests/e2e/support/api';
import { createCalledShoot, sendCall } from '@/tests/e2e/support/calls';
import { addMember } from '@/tests/e2e/support/crew';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { deleteEntry, updateEntry } from '@/tests/e2e/support/schedule';
import { captureQueryStates } from '@/tests/screenshots/query-states';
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
  await captureQueryStates(page, 'calls/roster', '**/roster', () =>
    clickButton(page, ROSTER_BUTTON),
  );
  await clickButton(page, t('common.retry'));
  await findText(page, t('calls.roster.unreachable')).first().waitFor();
  await captureScreen(page, 'calls/roster');
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'calls/roster-offline');
});

test('roster of a day whose calls are deleted', async ({ openApp, t }) => {
  const { owner, shoot, generalEntry, gafferEntry } = await createCalledShoot({
    title: 'Low Tide',
  });
  await deleteEntry(owner, generalEntry);
  const page = await openApp(owner, buildSchedulePath(shoot.id));
  await findText(page, t('calls.noCall')).waitFor();
  await captureScreen(page, 'calls/day-not-called');
  await clickButton(page, ROSTER_BUTTON);
  await findText(page, t('calls.roster.unsent')).waitFor();
  await deleteEntry(owner, gafferEntry);
  await findText(page, t('calls.roster.emptyTitle')).waitFor();
  await captureScreen(page, 'calls/roster-empty');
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
  await deleteEntry(owner, generalEntry);
  const page = await openApp(member, buildSchedulePath(shoot.id));
  await findText(page, t('calls.cancelled')).waitFor();
  await captureScreen(page, 'calls/day-cancelled');
});
