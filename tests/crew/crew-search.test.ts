import { filterCrew } from '@/lib/crew/crew-search';
import { CATALOG } from '@/tests/support/fixtures/catalog';
import { buildCrewMember } from '@/tests/support/fixtures/crew';

const GAFFER = buildCrewMember({
  id: 'user-maelle',
  display_name: 'Maëlle Guérin',
  role_label: 'Gaffer',
  trade: 'gaffer',
  phone: '+33639982360',
  email: 'mg@example.org',
});
const SKIPPER = buildCrewMember({
  role_label: 'Boat skipper',
  trade: null,
  department_label: 'Other roles',
  phone: null,
});

test.each([
  'maelle',
  'GUÉ ma',
  'gaffer ',
  'chef électro',
  'lighting',
  '06 39 98 23 60',
  '+33 6 39 98 23',
  'MG@example',
])('search for "%s" finds only the gaffer', (query) => {
  expect(filterCrew([GAFFER, SKIPPER], CATALOG.trades, query)).toEqual([GAFFER]);
});

test('blank search keeps everyone', () => {
  expect(filterCrew([GAFFER, SKIPPER], CATALOG.trades, ' ')).toEqual([GAFFER, SKIPPER]);
});
