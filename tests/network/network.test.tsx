import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildNetworkUser, buildProfile } from '@/tests/support/fixtures/profiles';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockPendingRoute, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

async function expectFollowerCount(expectedCount: number) {
  const button = await screen.findByRole('button', { name: 'Followers' });
  await waitFor(() => expect(button).toHaveTextContent(`${expectedCount}Followers`));
}

async function openProfile() {
  mockRoute('get', '/users/user-ines', buildProfile({ follower_count: 7 }));
  await renderApp('/profile/user-ines');
  await expectFollowerCount(7);
}

/** Leaves the follow request pending, and returns a function that makes it fail. */
function mockPendingFollow() {
  const sendResponse = mockPendingRoute('put', '/users/user-ines/follow');
  return () => sendResponse(HttpResponse.error());
}

test('Follow raises the count before the server answers', async () => {
  mockPendingFollow();
  await openProfile();

  await pressButton('Follow');

  await expectFollowerCount(8);
});

test('failed Follow restores the count even if the refetch fails too', async () => {
  const failRequest = mockPendingFollow();
  await openProfile();
  mockRefusal('get', '/users/user-ines', 503);
  await pressButton('Follow');
  await expectFollowerCount(8);

  failRequest();

  await expectFollowerCount(7);
});

test('offline Follow shows a toast and keeps the count', async () => {
  await openProfile();
  setOnline(false);

  await pressButton('Follow');

  await screen.findByText("You're offline. Reconnect and try again.");
  await expectFollowerCount(7);
});

test('Follow on a card changes its button before the server answers', async () => {
  mockPendingFollow();
  mockRoute('get', '/users', buildPage([buildNetworkUser()]));
  await renderApp('/network');

  await pressButton('Follow Inès Morvan');

  expect(await screen.findByRole('button', { name: 'Unfollow Inès Morvan' })).toBeOnTheScreen();
});

test('follower count opens the list of followers', async () => {
  mockRoute(
    'get',
    '/users/user-ines/followers',
    buildPage([buildNetworkUser({ id: 'user-luc', display_name: 'Luc Petit' })]),
  );
  await openProfile();

  await pressButton('Followers');

  expect(await screen.findByText('Luc Petit')).toBeOnTheScreen();
});

test('search sends the scope, trade and text together', async () => {
  const onSearch = mockRoute('get', '/users', buildPage([]));
  await renderApp('/network');

  await pressControl('radio', 'Worked with');
  await pressButton('Trade');
  await pressControl('checkbox', 'Gaffer');
  await pressButton('Done');
  await fillField('Name, trade or city', 'brest ');

  await waitFor(() =>
    expect(onSearch.mock.lastCall[0].query).toEqual({
      scope: 'worked_with',
      trade: 'gaffer',
      q: 'brest',
    }),
  );
});

test('Clear filters returns from an empty result to everyone', async () => {
  mockRoute('get', '/users', buildPage([buildNetworkUser()]));
  await renderApp('/network');
  await screen.findByText('Inès Morvan');
  mockRoute('get', '/users', buildPage([]));
  await fillField('Name, trade or city', 'astronaut');
  await screen.findByText('Nobody matches');
  mockRoute('get', '/users', buildPage([buildNetworkUser()]));

  await pressButton('Clear filters');

  expect(await screen.findByText('Inès Morvan')).toBeOnTheScreen();
});
