import { suggestLocations } from '@/lib/schedule/location-suggestions';
import { buildEntry } from '@/tests/support/fixtures/schedule';

const ENTRIES = ['Café du Port', null, 'Unit base', 'Unit base'].map((location) =>
  buildEntry({ location }),
);

test('most used location is suggested first', () => {
  expect(suggestLocations(ENTRIES, '')).toEqual(['Unit base', 'Café du Port']);
});

test('typed text narrows the suggestions', () => {
  expect(suggestLocations(ENTRIES, 'cafe')).toEqual(['Café du Port']);
});
