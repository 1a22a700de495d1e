import { buildUpcomingRange, dateFilterSchema, formatDateFilter } from '@/lib/listings/date-filter';
import { updateFilters, useFilterStore } from '@/lib/listings/filter-store';
import { hasActiveFilter } from '@/lib/query/search-filters';
import { endSession, storeTokens } from '@/lib/session/session-store';
import { TOKENS } from '@/tests/support/fixtures/auth';

test.each([
  [{}, undefined],
  [{ date_from: '2090-03-08' }, 'From 8 Mar 2090'],
  [{ date_to: '2090-03-19' }, 'Until 19 Mar 2090'],
  [{ date_from: '2090-03-08', date_to: '2090-03-19' }, '8–19 Mar 2090'],
])('formatDateFilter(%j) returns %s', (filter, expectedText) => {
  expect(formatDateFilter(filter)).toBe(expectedText);
});

test.each([
  ['2090-03-08', '2090-03-07', false],
  ['2090-03-08', '2090-03-08', true],
  ['2090-03-08', '', true],
  ['', '2090-03-08', true],
])('date range "%s" to "%s" has validity %s', (date_from, date_to, isValid) => {
  expect(dateFilterSchema.safeParse({ date_from, date_to }).success).toBe(isValid);
});

test('upcoming range counts today as its first day', () => {
  jest.useFakeTimers({ now: new Date(2090, 2, 28, 23, 30) });

  expect(buildUpcomingRange(7)).toEqual({ date_from: '2090-03-28', date_to: '2090-04-03' });
});

test('sign-out clears the filters', () => {
  storeTokens(TOKENS);
  updateFilters({ trade: ['gaffer'] });

  endSession();

  expect(hasActiveFilter(useFilterStore.getState().filters)).toBe(false);
});
