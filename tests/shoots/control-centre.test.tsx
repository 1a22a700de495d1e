import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOwnProfile } from '@/tests/support/fixtures/profiles';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { emitSocketMessage, renderApp } from '@/tests/support/render-app';

async function openShoot(overrides = {}) {
  mockRoute('get', '/shoots/shoot-1', buildShoot(overrides));
  mockRoute('get', '/shoots/shoot-1/positions', buildPage([]));
  mockRoute('get', '/shoots/shoot-1/calls', buildPage([]));
  const services = await renderApp('/shoot/shoot-1');
  await screen.findByText('About the shoot');
  return services;
}

test('publishing sends its request only after confirmation', async () => {
  const onPublish = mockRoute('post', '/shoots/shoot-1/publish', buildShoot());
  await openShoot({ status: 'draft' });
  await pressButton('Publish shoot');
  expect(onPublish).not.toHaveBeenCalled();

  await pressButton('Publish');

  expect(await screen.findByText('Shoot published')).toBeOnTheScreen();
});

test('ended draft offers Wrap in place of Publish', async () => {
  await openShoot({ status: 'draft', has_ended: true });

  expect(screen.getByRole('button', { name: 'Wrap shoot' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish shoot' })).toBeNull();
});

test('owner archives from the menu', async () => {
  mockRoute('post', '/shoots/shoot-1/archive', buildShoot({ status: 'archived' }));
  await openShoot();

  await pressButton('Shoot options');
  await pressButton('Archive shoot');
  await pressButton('Archive');

  expect(await screen.findByText('Shoot archived')).toBeOnTheScreen();
});

test.each(['editor', 'member'])('%s sees no owner action', async (viewerRole) => {
  await openShoot({ status: 'draft', viewer_role: viewerRole });

  expect(screen.queryByRole('button', { name: /Publish shoot|Shoot options/ })).toBeNull();
});

test('task to gather the crew opens the invite sheet', async () => {
  mockRoute('get', '/shoots/shoot-1/invite', null);
  mockRoute('post', '/invites', null);
  await openShoot({ member_count: 1 });

  await pressButton(/^Gather your crew/);

  expect(await screen.findByText('Invite your crew')).toBeOnTheScreen();
});

test('task to set a call opens a new entry on the start date', async () => {
  mockRoute('get', '/shoots/shoot-1/schedule', buildPage([]));
  mockRoute('get', '/shoots/shoot-1/members', buildPage([]));
  await openShoot();

  await pressButton(/^Set the next call/);

  expect(await screen.findByRole('button', { name: 'Day, 8 Mar 2090' })).toBeOnTheScreen();
});

test('owner with a crew and no phone number is asked for one', async () => {
  mockRoute('get', '/users/me', buildOwnProfile({ phone: null }));
  await openShoot({ member_count: 2 });

  await pressButton(/^Add your phone number/);

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('member opens the nearest hospital in maps', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openShoot({ viewer_role: 'member', nearest_hospital: 'Morvan' });

  await pressButton(/^Nearest hospital/);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('q=Morvan'));
});

test('visitor sees the public page without tabs', async () => {
  await openShoot({ viewer_role: 'visitor' });

  expect(screen.queryByRole('tab', { name: 'Crew' })).toBeNull();
});

test('visitor who follows a link to the schedule is told why it is missing', async () => {
  mockRoute('get', '/shoots/shoot-1', buildShoot({ viewer_role: 'visitor' }));

  await renderApp('/shoot/shoot-1?tab=schedule');

  expect(await screen.findByText(/^You're not on this crew/)).toBeOnTheScreen();
});

test('shoot.updated event refreshes the shoot', async () => {
  const services = await openShoot();
  mockRoute('get', '/shoots/shoot-1', buildShoot({ title: 'Low Tide' }));

  emitSocketMessage(services, { type: 'shoot.updated', shoot_id: 'shoot-1' });

  expect(await screen.findByText('Low Tide')).toBeOnTheScreen();
});

test('membership.ended event replaces the shoot with the unavailable state', async () => {
  const services = await openShoot({ viewer_role: 'member' });
  mockRefusal('get', '/shoots/shoot-1', 404, { message: 'This shoot is private.' });

  emitSocketMessage(services, { type: 'membership.ended', shoot_id: 'shoot-1' });

  expect(await screen.findByText('This shoot is private.')).toBeOnTheScreen();
});
