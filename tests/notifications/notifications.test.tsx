import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { NotificationItem } from '@/lib/api/generated/api.schemas';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { emitSocketMessage, renderApp } from '@/tests/support/render-app';

const NOTIFICATION: NotificationItem = {
  id: 'notification-1',
  type: 'shoot',
  title: 'Luc joined the crew',
  body: 'The Last Keeper',
  target_id: 'shoot-1',
  target_path: '/shoot/shoot-1?tab=overview',
  is_read: false,
  created_at: '2027-01-01T10:00:00Z',
};

beforeEach(() => {
  mockRoute('get', '/notifications', buildPage([NOTIFICATION]));
  mockRoute('get', '/users/me/unread-count', { unread_count: 1 });
  mockRoute('get', '/users/me/notification-prefs', { disabled_types: [], is_mail_enabled: true });
});

test('notification.new event updates the unread count', async () => {
  const services = await renderApp('/my-shoots');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  mockRoute('get', '/users/me/unread-count', { unread_count: 2 });

  emitSocketMessage(services, { type: 'notification.new' });

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('pressing a row opens its target', async () => {
  mockRoute('get', '/shoots/shoot-1', buildShoot());
  await renderApp('/notifications');

  await pressButton(/Luc joined the crew/);

  expect(await screen.findByText('About the shoot')).toBeOnTheScreen();
});

test('pressing a row whose target is a tab reuses the tab navigator', async () => {
  const notification = { ...NOTIFICATION, target_path: '/my-shoots?section=applications' };
  mockRoute('get', '/notifications', buildPage([notification]));
  await renderApp('/notifications');

  await pressButton(/Luc joined the crew/);

  expect(await screen.findByRole('radio', { name: 'Applications' })).toBeChecked();
  // A second navigator would leave the first one mounted and hidden.
  expect(screen.getAllByText('Network', { includeHiddenElements: true })).toHaveLength(1);
});

test('pressing a row whose target is gone says so', async () => {
  mockRefusal('get', '/shoots/shoot-1', 404, { message: 'This shoot is gone.' });
  await renderApp('/notifications');

  await pressButton(/Luc joined the crew/);

  expect(await screen.findByText('This shoot is gone.')).toBeOnTheScreen();
});

test('Mark all read disappears once nothing is unread', async () => {
  mockRoute('post', '/notifications/read');
  await renderApp('/notifications');
  await screen.findByText('Mark all read');
  mockRoute('get', '/users/me/unread-count', { unread_count: 0 });

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen());
});

test('push.received event displays a device notification', async () => {
  mockRoute('get', '/notifications/notification-1', NOTIFICATION);
  const services = await renderApp('/notifications');
  await screen.findByText(NOTIFICATION.title);

  emitSocketMessage(services, { type: 'push.received', notification_id: NOTIFICATION.id });

  await waitFor(() =>
    expect(services.localNotifications.displayNotification).toHaveBeenCalledWith(NOTIFICATION),
  );
});

test('pressing a device notification opens its target', async () => {
  mockRoute('get', '/shoots/shoot-1', buildShoot());
  const services = await renderApp('/notifications');
  await screen.findByText(NOTIFICATION.title);

  act(() => services.localNotifications.subscribeToPresses.mock.lastCall[0](NOTIFICATION));

  expect(await screen.findByText('About the shoot')).toBeOnTheScreen();
});

test('permission is requested on joining a shoot, not at launch', async () => {
  const services = await renderApp('/notifications');
  await screen.findByText(NOTIFICATION.title);
  expect(services.localNotifications.requestPermission).not.toHaveBeenCalled();

  emitSocketMessage(services, { type: 'membership.started', shoot_id: 'shoot-1' });

  await waitFor(() => expect(services.localNotifications.requestPermission).toHaveBeenCalled());
});

test('failed toggle moves the switch back', async () => {
  mockRefusal('put', '/users/me/notification-prefs', 503, { message: 'Server down.' });
  await renderApp('/settings/notifications');

  await fireEventAsync(await screen.findByLabelText('Match alerts'), 'valueChange', false);

  await screen.findByText('Server down.');
  // toBeChecked and role queries do not recognize Android's native switch.
  const valueProp = Platform.OS === 'ios' ? 'value' : 'on';
  await waitFor(() => expect(screen.getByLabelText('Match alerts')).toHaveProp(valueProp, true));
});
