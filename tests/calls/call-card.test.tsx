import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { OwnCall } from '@/lib/api/generated/api.schemas';
import { buildCallDay, buildOwnCall, buildSlot } from '@/tests/support/fixtures/calls';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

const CONFIRM_PATH = '/shoots/shoot-1/calls/2090-03-10/confirm';

function mockNextCall(overrides: Partial<OwnCall> = {}) {
  mockRoute('get', '/calls', buildPage([buildOwnCall(overrides)]));
}

async function openNextCall(overrides: Partial<OwnCall> = {}) {
  mockNextCall(overrides);
  await renderApp('/my-shoots');
  await screen.findByText('Your next call · Fri 10 Mar');
}

beforeEach(() => void mockRoute('get', '/shoots', buildPage([])));

test('card shows the previous time and location of a changed call', async () => {
  await openNextCall({ previous_slot: buildSlot({ call_time: '07:00', location: 'Le Conquet' }) });

  expect(screen.getByText('Was 07:00')).toBeOnTheScreen();
  expect(screen.getByText('Was Le Conquet')).toBeOnTheScreen();
});

test('one tap confirms the values on screen', async () => {
  const onConfirm = mockRoute('post', CONFIRM_PATH, buildOwnCall({ is_confirmed: true }));
  await openNextCall();
  mockNextCall({ is_confirmed: true });

  await pressButton('Confirm call');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(onConfirm).toHaveBeenCalledWith({ body: buildOwnCall().slot, query: {} });
});

test('confirmation shows even if the refetch fails', async () => {
  mockRoute('post', CONFIRM_PATH, buildOwnCall({ is_confirmed: true }));
  await openNextCall();
  mockRefusal('get', '/calls', 503);

  await pressButton('Confirm call');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('refused confirmation shows the current call', async () => {
  mockRefusal('post', CONFIRM_PATH, 409, { code: 'call_changed' });
  await openNextCall();
  mockNextCall({ slot: buildSlot({ call_time: '05:45' }) });

  await pressButton('Confirm call');

  expect(await screen.findByText('05:45')).toBeOnTheScreen();
});

test('offline confirmation shows a toast and can be repeated', async () => {
  await openNextCall();
  setOnline(false);

  await pressButton('Confirm call');

  expect(await screen.findByText("You're offline. Reconnect and try again.")).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Confirm call', busy: false })).toBeEnabled();
});

test('Directions opens the location in the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openNextCall();

  await pressButton('Directions');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('?q=Petit%20Minou'));
});

test('failed load of the next call can be retried', async () => {
  mockRefusal('get', '/calls', 500);
  await renderApp('/my-shoots');
  await screen.findByText("Call times didn't load.");
  mockNextCall();

  await pressButton('Retry');

  expect(await screen.findByText('The Last Keeper · Day 3 of 10')).toBeOnTheScreen();
});

test('schedule day says that the call was cancelled', async () => {
  const day = buildCallDay({ own_call: null, own_cancelled_slot: buildSlot() });
  mockRoute('get', '/shoots/shoot-1', buildShoot({ viewer_role: 'member' }));
  mockRoute('get', '/shoots/shoot-1/schedule', buildPage([]));
  mockRoute('get', '/shoots/shoot-1/calls', buildPage([day]));

  await renderApp('/shoot/shoot-1?tab=schedule&date=2090-03-10');

  expect(await screen.findByText('Your call was cancelled')).toBeOnTheScreen();
});
