import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/interactions';
import { mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

const PREFS = { trades: ['gaffer'], regions: ['FR-BRE'], genres: ['fiction'] };

function openPrefs() {
  mockRoute('get', '/users/me/match-prefs', PREFS);
  return renderApp('/settings/matching');
}

/** Resolves to the body of the request. */
async function savePrefs() {
  const onSave = mockRoute('put', '/users/me/match-prefs', PREFS);
  await pressButton('Save');
  await screen.findByText('Match preferences saved');
  return onSave.mock.lastCall[0].body;
}

test('match preferences are saved with the added region', async () => {
  await openPrefs();

  await pressButton(/^Regions,/);
  await pressControl('checkbox', 'Occitania');
  await pressButton('Done');

  expect((await savePrefs()).regions).toEqual(['FR-BRE', 'FR-OCC']);
});

test.each([
  ['Documentary', ['fiction', 'documentary']],
  ['Fiction', []],
  ['Any genre', []],
])('pressing %s saves the genres %j', async (label, expectedGenres) => {
  await openPrefs();

  await pressControl('checkbox', label);

  expect((await savePrefs()).genres).toEqual(expectedGenres);
});
