import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { mockSchedule, openSchedule } from '@/tests/schedule/support';
import { buildEntry } from '@/tests/support/fixtures/schedule';
import { pressButton, pressControl } from '@/tests/support/interactions';
import { API_BASE_URL, mockRefusal, mockRoute } from '@/tests/support/mock-server';

const ENTRIES = [
  buildEntry(),
  buildEntry({ id: 'entry-2', date: '2090-03-11', location: 'Le Conquet harbour' }),
];
const COPY_PATH = '/shoots/shoot-1/schedule/copy-day';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

test('link with a date opens that day', async () => {
  await openSchedule(ENTRIES, {}, '2090-03-11');

  expect(await screen.findByText('Le Conquet harbour')).toBeOnTheScreen();
});

test('pressing a day replaces the entries with those of that day', async () => {
  await openSchedule(ENTRIES, { viewer_role: 'member' });

  await pressControl('radio', 'Saturday 11 March 2090');

  expect(await screen.findByText('Le Conquet harbour')).toBeOnTheScreen();
  expect(screen.queryByText('Petit Minou lighthouse')).toBeNull();
});

test.each([
  ['member', /Petit Minou lighthouse/],
  ['editor', 'Open Petit Minou lighthouse in maps'],
] as const)('%s opens a location in maps', async (role, buttonName) => {
  await openSchedule(ENTRIES, { viewer_role: role });

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('q=Petit%20Minou'));
});

test.each([{ viewer_role: 'member' }, { status: 'archived' }] as const)(
  'shoot with %j has no editing actions',
  async (shoot) => {
    await openSchedule(ENTRIES, shoot);

    await screen.findByText('Petit Minou lighthouse');

    expect(screen.queryByRole('button', { name: /Add entry|Copy day/ })).toBeNull();
  },
);

test('copying a day opens the next empty date with the copies', async () => {
  mockRoute('post', COPY_PATH);
  await openSchedule(ENTRIES);
  await pressButton('Copy day');
  mockSchedule([...ENTRIES, buildEntry({ id: 'entry-3', date: '2090-03-12' })]);

  await pressButton('Copy 1 entry');

  await screen.findByRole('heading', { name: 'Sunday 12 March 2090' });
  expect(screen.getByText('Petit Minou lighthouse')).toBeOnTheScreen();
});

test('copying again after a failure sends the same request', async () => {
  const onFailure = mockRefusal('post', COPY_PATH, 503);
  await openSchedule(ENTRIES);
  await pressButton('Copy day');
  await pressButton('Copy 1 entry');
  await waitFor(() => expect(onFailure).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Copy 1 entry', busy: false });
  const onSuccess = mockRoute('post', COPY_PATH);

  await pressButton('Copy 1 entry');

  await screen.findByText('Day copied');
  expect(onSuccess.mock.lastCall).toEqual(onFailure.mock.lastCall);
});

test('member shares the call sheet of the selected day', async () => {
  const services = await openSchedule(ENTRIES, { viewer_role: 'member' }, '2090-03-11');

  await pressButton('Call sheet PDF');
  await pressButton('Share');

  await waitFor(() => expect(services.fileExport.shareFile).toHaveBeenCalled());
  expect(services.fileStorage.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${API_BASE_URL}/shoots/shoot-1/call-sheets/2090-03-11` }),
  );
});

test('editor saves the call sheet to Documents', async () => {
  const onSave = mockRoute('post', '/shoots/shoot-1/call-sheets');
  await openSchedule(ENTRIES, { viewer_role: 'editor' });

  await pressButton('Call sheet PDF');
  await pressButton('Save to Documents');

  await screen.findByText('Call sheet saved to Documents');
  expect(onSave.mock.lastCall[0].body.date).toBe('2090-03-10');
});

test('adding to the calendar opens a link on iOS and the file on Android', async () => {
  const url = `${API_BASE_URL}/calendars/token-1`;
  mockRoute('post', '/shoots/shoot-1/schedule/calendar-links', { url });
  const { fileExport } = await openSchedule(ENTRIES, { viewer_role: 'member' });
  const [openTarget, expectedArguments] =
    Platform.OS === 'ios'
      ? [Linking.openURL, [url]]
      : [fileExport.openFile, [expect.anything(), 'text/calendar']];

  await pressButton('Export your calls');
  await pressButton('Add to my calendar');

  await waitFor(() => expect(openTarget).toHaveBeenCalledWith(...expectedArguments));
});
