import { getToday } from '@/lib/format/wall-clock';

test('today is the date in the given time zone', () => {
  jest.useFakeTimers({ now: new Date('2090-03-10T23:30:00Z') });

  expect(getToday('Europe/Paris')).toBe('2090-03-11');
});

test("unknown time zone falls back to the phone's", () => {
  jest.useFakeTimers({ now: new Date(2090, 2, 10, 23, 30) });

  expect(getToday('Europe/Unknown')).toBe('2090-03-10');
});
