import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TOKENS } from '@/tests/support/fixtures/auth';
import { buildCrewMember } from '@/tests/support/fixtures/crew';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

const MEMBERS_PATH = '/shoots/shoot-1/members';
const ELECTRICIAN = buildCrewMember();
const GAFFER = buildCrewMember({ id: 'user-awa', display_name: 'Awa Diallo', trade: 'gaffer' });

async function openCrewTab(shootOverrides = {}, crew = [ELECTRICIAN, GAFFER]) {
  mockRoute('get', '/shoots/shoot-1', buildShoot(shootOverrides));
  mockRoute('get', MEMBERS_PATH, buildPage(crew));
  const services = await renderApp('/shoot/shoot-1?tab=crew');
  await screen.findByText('Luc Petit');
  return services;
}

test('search narrows the list and its department count', async () => {
  await openCrewTab();

  await fillField('Search 2 crew', 'awa');

  expect(screen.getByText('Lighting · 1')).toBeOnTheScreen();
  expect(screen.queryByText('Luc Petit')).toBeNull();
});

test.each([
  ['Call Luc Petit', 'tel:+33639987118'],
  ['Email Luc Petit', 'mailto:luc@example.org'],
])('%s opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCrewTab({ viewer_role: 'member' });

  await pressButton(label);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test.each([{ viewer_role: 'editor' }, { status: 'wrapped' }])(
  'shoot with %j offers no invite link',
  async (shootOverrides) => {
    await openCrewTab(shootOverrides);

    expect(screen.queryByRole('button', { name: 'Invite link' })).toBeNull();
  },
);

test('owner gives a member a free-text role', async () => {
  const onUpdate = mockRoute('patch', `${MEMBERS_PATH}/user-luc`, ELECTRICIAN);
  await openCrewTab();
  await pressButton(/^Luc Petit/);
  await pressButton(/Change role/);

  await fillField('Search', 'Boat skipper');
  await pressControl('radio', 'Boat skipper');

  await screen.findByText('Change saved');
  expect(onUpdate.mock.lastCall[0].body).toEqual({ role_label: 'Boat skipper' });
});

test('owner lets a member edit', async () => {
  const onUpdate = mockRoute('patch', `${MEMBERS_PATH}/user-luc`, ELECTRICIAN);
  await openCrewTab();
  await pressButton(/^Luc Petit/);

  await fireEventAsync(await screen.findByLabelText('Can edit'), 'valueChange', true);

  await screen.findByText('Change saved');
  expect(onUpdate.mock.lastCall[0].body).toEqual({ is_editor: true });
});

test('removed member disappears from the list', async () => {
  mockRoute('delete', `${MEMBERS_PATH}/user-luc`);
  await openCrewTab();
  await pressButton(/^Luc Petit/);
  await pressButton('Remove from crew');
  mockRoute('get', MEMBERS_PATH, buildPage([GAFFER]));

  await pressButton('Remove');

  await screen.findByText('Lighting · 1');
  expect(screen.queryByText('Luc Petit')).toBeNull();
});

test('member who leaves returns to My shoots', async () => {
  mockRoute('delete', `${MEMBERS_PATH}/${TOKENS.account_id}`);
  mockRoute('get', '/shoots', buildPage([]));
  await openCrewTab({ viewer_role: 'member' });

  await pressButton('Crew options');
  await pressButton('Leave shoot');
  await pressButton('Leave');

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
});

test('editor shares the exported crew list', async () => {
  const services = await openCrewTab({ viewer_role: 'editor' });

  await pressButton('Crew options');
  await pressButton('Export crew list (Excel)');

  await waitFor(() => expect(services.fileExport.shareFile).toHaveBeenCalled());
  expect(services.fileStorage.downloadFile.mock.lastCall[0]).toMatchObject({
    url: expect.stringContaining(`${MEMBERS_PATH}.xlsx`),
    name: 'The Last Keeper - Crew list.xlsx',
  });
});
