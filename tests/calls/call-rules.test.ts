import { Platform } from 'react-native';

import { formatCallDay } from '@/lib/calls/call-labels';
import { hasUnsentCalls, selectNextCall, selectNextDay } from '@/lib/calls/call-selection';
import { buildSmsBody, buildSmsUrl } from '@/lib/calls/call-sms';
import {
  buildCallDay,
  buildOwnCall,
  buildProgress,
  buildRosterMember,
  buildSlot,
} from '@/tests/support/fixtures/calls';

const CALLS = [
  ['morning', '2090-03-10T07:00Z', '2090-03-10T11:00Z'],
  ['late morning', '2090-03-10T10:00Z', '2090-03-10T14:00Z'],
  ['next week', '2090-03-17T07:00Z', '2090-03-17T11:00Z'],
].map(([title, startsAt, expiresAt]) =>
  buildOwnCall({ shoot_title: title, starts_at: startsAt, expires_at: expiresAt }),
);

test.each([
  ['the earliest before any starts', '2090-03-09T22:00Z', 'morning'],
  ['one that has just started', '2090-03-10T07:45Z', 'morning'],
  ['the following one once it is nearer', '2090-03-10T09:00Z', 'late morning'],
  ['a later one after the others expire', '2090-03-10T14:00Z', 'next week'],
  ['undefined after the last expires', '2090-03-17T11:00Z', undefined],
])('next call is %s', (_description, now, expectedTitle) => {
  expect(selectNextCall(CALLS, Date.parse(now))?.shoot_title).toBe(expectedTitle);
});

test('next day skips a day whose calls were all cancelled', () => {
  const days = [buildCallDay({ date: '2090-03-09', expires_at: null }), buildCallDay()];

  expect(selectNextDay(days, Date.parse('2090-03-08'))?.date).toBe('2090-03-10');
});

test('day that has ended has no unsent calls', () => {
  const day = buildCallDay({ progress: buildProgress({ unsent_count: 3 }) });

  expect(hasUnsentCalls(day, Date.parse(day.ends_at))).toBe(false);
});

test.each([
  ['Europe/Paris', 'Today, Fri 10 Mar'],
  ['America/Toronto', 'Tomorrow, Fri 10 Mar'],
])('day label follows the date at a shoot in %s', (timeZone, expectedLabel) => {
  jest.useFakeTimers({ now: Date.parse('2090-03-10T01:00Z') });

  expect(formatCallDay(buildOwnCall({ time_zone: timeZone }))).toBe(expectedLabel);
});

test('day label of a call after midnight names both dates', () => {
  const call = buildOwnCall({ slot: buildSlot({ call_time: '01:00', is_next_day: true }) });

  expect(formatCallDay(call)).toBe('Night of Fri 10 to Sat 11 Mar');
});

test('SMS URL has the separator of the platform and an encoded body', () => {
  const expectedUrl = Platform.select({
    ios: 'sms:+33639987118&body=Salt%20%26%20Sun%20%2B1%3F',
    android: 'sms:+33639987118?body=Salt%20%26%20Sun%20%2B1%3F',
  });

  expect(buildSmsUrl('+33639987118', 'Salt & Sun +1?')).toBe(expectedUrl);
});

test('SMS for a cancelled call says that it is cancelled', () => {
  const member = buildRosterMember({ status: 'cancelled' });

  expect(buildSmsBody(member, 'Low Tide', '2090-03-10')).toBe(
    'Hi Luc, your call for Low Tide on Fri 10 Mar (06:30, Petit Minou) is cancelled.',
  );
});
