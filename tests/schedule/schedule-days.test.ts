import { findDefaultDate, isCalendarDate, listShootDates } from '@/lib/schedule/schedule-days';
import { buildEntry } from '@/tests/support/fixtures/schedule';
import { buildShootSummary } from '@/tests/support/fixtures/shoots';

const ENTRIES = ['2090-03-10', '2090-03-11', '2090-03-15'].map((date) => buildEntry({ date }));

test.each([
  ['2090-03-01T12:00Z', '2090-03-10'],
  ['2090-03-11T12:00Z', '2090-03-11'],
  ['2090-03-12T12:00Z', '2090-03-15'],
  ['2090-03-17T12:00Z', '2090-03-17'],
  ['2090-04-01T12:00Z', '2090-03-15'],
])('default date at %s is %s', (now, expectedDate) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(findDefaultDate(buildShootSummary(), ENTRIES)).toBe(expectedDate);
});

test('default date follows the time zone of the shoot', () => {
  jest.useFakeTimers({ now: new Date('2090-03-10T20:00Z') });
  const shoot = buildShootSummary({ time_zone: 'Pacific/Auckland' });

  expect(findDefaultDate(shoot, ENTRIES)).toBe('2090-03-11');
});

test('shoot dates include both ends across a clock change', () => {
  const shoot = buildShootSummary({ start_date: '2027-03-27', end_date: '2027-03-29' });

  expect(listShootDates(shoot)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test.each(['tomorrow', '2027-02-30', '2027-03-28T06:30'])('%s is not a calendar date', (value) => {
  expect(isCalendarDate(value)).toBe(false);
});
