import { screen } from '@testing-library/react-native';

import { buildMyShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

test('empty list shows the empty state', async () => {
  mockRoute('get', '/shoots', buildPage([]));

  await renderApp('/my-shoots');

  expect(await screen.findByText('No shoots yet')).toBeOnTheScreen();
});

test('row shows the role and the dates', async () => {
  mockRoute('get', '/shoots', buildPage([buildMyShoot()]));

  await renderApp('/my-shoots');

  expect(await screen.findByText('Gaffer · 8–19 Mar 2090')).toBeOnTheScreen();
});

test('Retry reloads the list after a failure', async () => {
  mockRefusal('get', '/shoots', 503, { message: 'Server down.' });
  await renderApp('/my-shoots');
  await screen.findByText('Server down.');
  mockRoute('get', '/shoots', buildPage([buildMyShoot()]));

  await pressButton('Retry');

  expect(await screen.findByText('The Last Keeper')).toBeOnTheScreen();
});

test('offline cold start shows the cached list under the banner', async () => {
  mockRoute('get', '/shoots', buildPage([buildMyShoot()]));
  await renderApp('/my-shoots');
  await screen.findByText('The Last Keeper');
  await screen.unmountAsync();
  setOnline(false);

  await renderApp('/my-shoots');

  expect(await screen.findByText('The Last Keeper')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
