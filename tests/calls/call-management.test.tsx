import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { CallDay, RosterMember } from '@/lib/api/generated/api.schemas';
import { buildCallDay, buildProgress, buildRosterMember } from '@/tests/support/fixtures/calls';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRoute } from '@/tests/support/mock-server';
import { emitSocketMessage, renderApp } from '@/tests/support/render-app';

const DAY_PATH = '/shoots/shoot-1/calls/2090-03-10';
const SENT_DAY = buildCallDay({ progress: buildProgress() });

async function openOverview(days: CallDay[] = [SENT_DAY]) {
  mockRoute('get', '/shoots/shoot-1', buildShoot());
  mockRoute('get', '/shoots/shoot-1/calls', buildPage(days));
  const services = await renderApp('/shoot/shoot-1');
  await screen.findByText('28 of 35 confirmed');
  return services;
}

function mockRoster(overrides: Partial<RosterMember>) {
  mockRoute('get', `${DAY_PATH}/roster`, {
    day: SENT_DAY,
    members: [buildRosterMember(overrides)],
  });
}

async function openRoster(overrides: Partial<RosterMember> = {}) {
  mockRoster(overrides);
  const services = await openOverview();
  await pressButton('28 of 35 confirmed');
  await screen.findByText('Luc Petit');
  return services;
}

test('Send call on Overview reports how many members mail cannot reach', async () => {
  mockRoute('post', `${DAY_PATH}/send`, { recipient_count: 7, unreachable_count: 2 });
  await openOverview([buildCallDay({ progress: buildProgress({ unsent_count: 7 }) })]);

  await pressButton('Send call, Fri 10 Mar');

  expect(
    await screen.findByText("Call sent to 7 people. 2 can't be reached by email."),
  ).toBeOnTheScreen();
});

test('Overview collapses days never sent, but no day with unsent changes', async () => {
  const neverSentProgress = buildProgress({ unsent_count: 35, sent_at: null });

  await openOverview([
    buildCallDay({ progress: neverSentProgress }),
    buildCallDay({ date: '2090-03-11', progress: neverSentProgress }),
    buildCallDay({ date: '2090-03-12', progress: buildProgress({ unsent_count: 2 }) }),
  ]);

  expect(screen.getByText('Sun 12 Mar · 2 people to tell')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show 1 more day to send' })).toBeOnTheScreen();
});

test('Remind says when there was nobody left to remind', async () => {
  mockRoute('post', `${DAY_PATH}/remind`, { recipient_count: 0, unreachable_count: 0 });
  await openOverview();

  await pressButton('Remind 7');

  expect(await screen.findByText('Everyone has confirmed or was just reminded.')).toBeOnTheScreen();
});

test('roster marks a member whom mail cannot reach', async () => {
  await openRoster({ is_reachable_by_mail: false });

  expect(screen.getByText("Can't be reached by email")).toBeOnTheScreen();
});

test.each([
  ['Call Luc Petit', 'tel:+33639987118'],
  ['Text Luc Petit', encodeURIComponent('The Last Keeper on Fri 10 Mar is 06:30, Petit Minou')],
])('roster button "%s" opens its URL', async (buttonName, expectedUrlPart) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openRoster();

  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(expectedUrlPart));
});

test('calls.changed event refreshes the roster', async () => {
  const services = await openRoster();
  mockRoster({ status: 'confirmed' });

  emitSocketMessage(services, { type: 'calls.changed', shoot_id: 'shoot-1' });

  expect(await screen.findByText('Confirmed · 1')).toBeOnTheScreen();
});
