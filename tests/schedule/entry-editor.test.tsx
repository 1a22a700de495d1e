import { screen } from '@testing-library/react-native';

import { mockSchedule, openSchedule } from '@/tests/schedule/support';
import { buildEntry } from '@/tests/support/fixtures/schedule';
import { fillField, pickDateTime, pressButton, pressControl } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';

const ENTRY_PATH = '/schedule-entries/entry-1';

async function editNote(note: string) {
  await openSchedule([buildEntry()]);
  await pressButton(/07:30/);
  await fillField('Note', note);
}

async function saveIntoConflict() {
  await editNote('Bring boots');
  mockSchedule([buildEntry({ call_time: '06:30', version: 2 })]);
  mockRefusal('patch', ENTRY_PATH, 409, { code: 'schedule_entry_conflict' });
  await pressButton('Save');
  await screen.findByText('This entry has changed');
}

/** Saves an entry for the lighting crew on a day whose general call is at 07:30. */
async function addLightingEntry(time: string) {
  const onCreate = mockRoute('post', '/schedule-entries', buildEntry());
  await openSchedule([buildEntry({ location: 'Le Conquet harbour' })]);
  await pressButton('Add entry');
  await pickDateTime('Time', time);
  await pressControl('radio', 'Chosen people');
  await pressControl('checkbox', 'Lighting · 2');
  await pressButton('Save');
  await screen.findByText('Schedule updated');
  return onCreate.mock.lastCall[0].body;
}

test('first entry of a day is saved as a call for everyone', async () => {
  const onCreate = mockRoute('post', '/schedule-entries', buildEntry());
  await openSchedule([]);
  await pressButton('Add the first call');

  await pickDateTime('Time', '06:30');
  await fillField('Place', 'Le Conquet harbour');
  await pressButton('Save');

  await screen.findByText('Schedule updated');
  expect(onCreate.mock.lastCall[0].body).toMatchObject({
    date: '2090-03-08',
    call_time: '06:30',
    location: 'Le Conquet harbour',
    is_call: true,
    member_ids: null,
  });
});

test('one press chooses every member of a department', async () => {
  const entry = await addLightingEntry('09:00');

  expect(entry.member_ids).toEqual(['user-maelle', 'user-luc']);
});

test('entry for chosen members before the general call is a call at its location', async () => {
  const entry = await addLightingEntry('06:00');

  expect(entry).toMatchObject({ is_call: true, location: 'Le Conquet harbour' });
});

test('entry for chosen members after the general call is not a call', async () => {
  const entry = await addLightingEntry('09:00');

  expect(entry).toMatchObject({ is_call: false, location: '' });
});

test('choosing nobody shows an error under the field', async () => {
  await openSchedule([buildEntry()]);
  await pressButton('Add entry');

  await pressControl('radio', 'Chosen people');
  await pressButton('Save');

  expect(await screen.findByText('Choose at least 1.')).toBeOnTheScreen();
});

test('saving after a conflict keeps the changes of both editors', async () => {
  await saveIntoConflict();
  const onUpdate = mockRoute('patch', ENTRY_PATH, buildEntry());

  await pressButton('Save my changes');

  await screen.findByText('Schedule updated');
  expect(onUpdate.mock.lastCall[0].body).toMatchObject({
    note: 'Bring boots',
    call_time: '06:30',
    version: 2,
  });
});

test('discarding after a conflict loads the stored entry', async () => {
  await saveIntoConflict();

  await pressButton('Use their version');

  expect(await screen.findByRole('button', { name: 'Time, 06:30' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('entry that someone else deleted is saved again with the input', async () => {
  await editNote('Bring boots');
  mockSchedule([]);
  mockRefusal('patch', ENTRY_PATH, 404);
  const onCreate = mockRoute('post', '/schedule-entries', buildEntry());
  await pressButton('Save');
  await screen.findByText(/Someone has deleted this entry/);
  await screen.findByRole('button', { name: 'Save', busy: false });

  await pressButton('Save');

  await screen.findByText('Schedule updated');
  expect(onCreate.mock.lastCall[0].body.note).toBe('Bring boots');
});

test('confirmed deletion returns to the day without the entry', async () => {
  const onDelete = mockRoute('delete', ENTRY_PATH);
  await editNote('Bring boots');
  mockSchedule([]);

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
  expect(onDelete).toHaveBeenCalledTimes(1);
});
