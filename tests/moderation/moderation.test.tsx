import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildProfile, buildUserSummary } from '@/tests/support/fixtures/profiles';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

async function chooseProfileAction(label: string) {
  mockRoute('get', '/users/user-ines', buildProfile());
  await renderApp('/profile/user-ines');
  await pressButton('More actions');
  await pressButton(label);
}

test('report sends its target, reason and details', async () => {
  const onRequest = mockRoute('post', '/reports');
  await chooseProfileAction('Report');
  await pressControl('radio', 'Scam or spam');
  await fillField('Details (optional)', 'Asks for money.');

  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(onRequest.mock.calls[0][0].body).toEqual({
    target_type: 'profile',
    target_id: 'user-ines',
    reason: 'scam',
    details: 'Asks for money.',
  });
});

test('report requires a reason', async () => {
  await chooseProfileAction('Report');

  await pressButton('Send report');

  expect(await screen.findByText('Make a choice.')).toBeOnTheScreen();
});

test('block is sent only after confirmation', async () => {
  const onRequest = mockRoute('put', '/users/user-ines/block');
  await chooseProfileAction('Block');
  await screen.findByText('Block Inès Morvan?');
  expect(onRequest).not.toHaveBeenCalled();

  await pressButton('Block');

  expect(await screen.findByText('Inès Morvan is blocked')).toBeOnTheScreen();
});

test('blocking a user leaves their profile', async () => {
  mockRoute('put', '/users/user-ines/block');
  await chooseProfileAction('Block');

  await pressButton('Block');

  expect(await screen.findByRole('tab', { name: 'Listings' })).toBeOnTheScreen();
});

test('unblocking removes the user from the list', async () => {
  mockRoute('get', '/users/me/blocks', buildPage([buildUserSummary()]));
  mockRoute('delete', '/users/user-ines/block');
  await renderApp('/settings');
  await pressButton('Blocked users');
  await pressButton('Unblock Inès Morvan');
  mockRoute('get', '/users/me/blocks', buildPage([]));

  // The row's button has the same text, but only the confirmation's has it as its label.
  await fireEventAsync.press(await screen.findByLabelText('Unblock'));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
