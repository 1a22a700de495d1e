import { screen } from '@testing-library/react-native';

import type { InviteLink, InvitePreview } from '@/lib/api/generated/api.schemas';
import { buildOwnProfile, buildProfile, buildUserSummary } from '@/tests/support/fixtures/profiles';
import { buildShoot, buildShootSummary } from '@/tests/support/fixtures/shoots';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

const TOKEN = '0123456789abcdef0123456789abcdef';
const LINK: InviteLink = {
  id: 'invite-1',
  shoot_id: 'shoot-1',
  token: TOKEN,
  url: `https://crewlight.example/invite/${TOKEN}`,
  expires_at: '2090-03-23T10:00:00Z',
  use_count: 12,
};
const PREVIEW: InvitePreview = {
  shoot: buildShootSummary(),
  owner: buildUserSummary(),
  member_count: 3,
  is_member: false,
};

async function openInviteSheet() {
  mockRoute('get', '/shoots/shoot-1', buildShoot());
  mockRoute('get', '/shoots/shoot-1/invite', null);
  mockRoute('post', '/invites', LINK);
  const services = await renderApp('/shoot/shoot-1?tab=crew');
  await pressButton('Invite link');
  await screen.findByText('Valid until 23 March · used 12 times');
  return services;
}

async function openInvite(preview = PREVIEW) {
  mockRoute('get', `/invites/${TOKEN}`, preview);
  await renderApp(`/invite/${TOKEN}`);
  await screen.findByText('The Last Keeper');
}

test('Share link opens the share sheet with the link in the message', async () => {
  const services = await openInviteSheet();

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Join the crew of The Last Keeper on Crewlight: ${LINK.url}`,
  );
});

test('revoked link is not replaced until the owner asks', async () => {
  mockRoute('delete', `/invites/${TOKEN}`);
  await openInviteSheet();

  await pressButton('Revoke link');
  await pressButton('Revoke');

  expect(await screen.findByText('Create a new link')).toBeOnTheScreen();
});

test('Join sends the chosen role and the phone number that the profile lacks', async () => {
  mockRoute('get', '/users/me', buildOwnProfile({ phone: null }));
  const onJoin = mockRoute('post', `/invites/${TOKEN}/join`, buildShoot());
  await openInvite();
  await pressButton('Your role, Gaffer');
  await pressControl('radio', 'Electrician');
  await fillField('Phone number', '06 39 98 12 34');

  await pressButton('Join');

  await screen.findByText('You joined The Last Keeper');
  expect(onJoin.mock.lastCall[0].body).toEqual({
    role_label: 'electrician',
    phone: '06 39 98 12 34',
  });
});

test('invite revoked while Join is open replaces the form', async () => {
  await openInvite();
  mockRefusal('post', `/invites/${TOKEN}/join`, 404);
  mockRefusal('get', `/invites/${TOKEN}`, 404);

  await pressButton('Join');

  expect(await screen.findByText('Ask the person who sent it for a new link.')).toBeOnTheScreen();
});

test('member who opens an invite is told so in place of Join', async () => {
  await openInvite({ ...PREVIEW, is_member: true });

  expect(screen.getByText('You are already on this shoot.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('link inside a pasted message opens its invite', async () => {
  mockRoute('get', '/shoots', buildPage([]));
  mockRoute('get', `/invites/${TOKEN}`, PREVIEW);
  await renderApp('/my-shoots');
  await pressButton('Join by link');

  await fillField('Invite or listing link', `Join us: ${LINK.url}. Thanks!`);
  await pressButton('Open link');

  expect(await screen.findByText('The Last Keeper')).toBeOnTheScreen();
});

test('owner invites a user from their profile', async () => {
  const shootsPath = '/users/user-luc/invitable-shoots';
  const shoot = { ...buildShootSummary(), invitee_status: 'not_invited' };
  mockRoute('get', '/users/user-luc', buildProfile({ id: 'user-luc' }));
  mockRoute('get', shootsPath, buildPage([shoot]));
  const onInvite = mockRoute('post', '/users/user-luc/invites');
  await renderApp('/profile/user-luc');
  await pressButton('More actions');
  await pressButton('Invite to a shoot');
  await screen.findByText('The Last Keeper');
  mockRoute('get', shootsPath, buildPage([{ ...shoot, invitee_status: 'invited' }]));

  await pressButton('Invite to The Last Keeper');

  await screen.findByText('Invited');
  expect(onInvite.mock.lastCall[0].body).toEqual({ shoot_id: 'shoot-1' });
});
