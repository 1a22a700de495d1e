import { expect } from '@playwright/test';

import { createDraft, createUser, formatRelativeDate } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import {
  clickButton,
  fillField,
  findText,
  openField,
  pickDateTime,
} from '@/tests/e2e/support/interactions';
import { createEntry, deleteEntry, updateEntry } from '@/tests/e2e/support/schedule';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

async function openSeedDay(openApp, userKey: string, dayOffset = 1) {
  const query = `tab=schedule&date=${formatRelativeDate(dayOffset)}`;
  const user = await signInSeedUser(userKey);
  const page = await openApp(user, `/shoot/${getSeedShootId('last_keeper')}?${query}`);
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  return page;
}

test('schedule of a member', async ({ openApp, t }) => {
  const page = await openSeedDay(openApp, 'maelle');
  await findText(page, t('calls.confirm.action')).waitFor();
  await captureScreen(page, 'schedule/day-member');
  await clickButton(page, t('schedule.calendar.title'));
  await captureScreen(page, 'schedule/sheet-calendar');
  await clickButton(page, t('common.close'));
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'schedule/day-offline');
});

test('schedule of an editor', async ({ openApp, t }) => {
  const page = await openSeedDay(openApp, 'tom', 7);
  await captureScreen(page, 'schedule/day-editor');
  await clickButton(page, t('callSheets.action'));
  await captureScreen(page, 'schedule/sheet-call-sheet');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('schedule.copy.action'));
  await pickDateTime(page, t('schedule.copy.targetDate'), formatRelativeDate(8));
  await captureScreen(page, 'schedule/sheet-copy');
});

test('entry editor', async ({ openApp, t }) => {
  const page = await openSeedDay(openApp, 'tom');
  await page.getByRole('button', { name: /Pre-light the lamp room/ }).click();
  await captureScreen(page, 'schedule/editor');
  await openField(page, t('schedule.editor.members'));
  await captureScreen(page, 'schedule/editor-members');
  await clickButton(page, t('common.done'));
  await clickButton(page, t('schedule.delete.action'));
  await captureScreen(page, 'schedule/editor-delete');
});

test('new entry', async ({ openApp, t }) => {
  const page = await openSeedDay(openApp, 'tom', 9);
  await captureScreen(page, 'schedule/day-empty-editor');
  await clickButton(page, t('schedule.empty.action'));
  await clickButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'schedule/editor-new');
});

test('entry that someone else changes', async ({ openApp, t }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { title: 'Low Tide' });
  const entry = await createEntry(owner, draft);
  const page = await openApp(owner, `/shoot/${draft.id}?tab=schedule`);
  await clickButton(page, /^08:00/);
  await fillField(page, t('schedule.editor.note'), 'Bring boots');
  await updateEntry(owner, entry, { call_time: '06:30' });
  await clickButton(page, t('common.save'));
  await findText(page, t('schedule.conflict.title')).waitFor();
  await captureScreen(page, 'schedule/editor-conflict');
  await clickButton(page, t('schedule.conflict.discard'));
  await deleteEntry(owner, entry);
  await findText(page, t('schedule.editor.deletedElsewhere')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule/editor-deleted');
});

test('year-long shoot with the longest values', async ({ openApp }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, {
    title: buildLongText(80),
    end_date: formatRelativeDate(365),
  });
  const entry = { date: formatRelativeDate(300), is_call: false };
  await createEntry(owner, draft, { ...entry, call_time: null, location: null, note: 'Travel' });
  await createEntry(owner, draft, {
    ...entry,
    call_time: '01:30',
    is_next_day: true,
    location: buildLongText(200),
    note: buildLongText(500),
  });
  const page = await openApp(owner, `/shoot/${draft.id}?tab=schedule`);
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'schedule/day-long');
});

test('schedule without content', async ({ openApp, t }) => {
  const owner = await createUser();
  const draft = await createDraft(owner, { title: 'Low Tide' });
  const page = await openApp(await addMember(owner, draft), 'about:blank');
  await captureQueryStates(page, 'schedule/day', /\/schedule\?/, async () => {
    await page.goto(`/shoot/${draft.id}?tab=schedule`);
    await findText(page, draft.title).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('schedule.empty.title')).waitFor();
  await captureScreen(page, 'schedule/day-empty-member');
});
