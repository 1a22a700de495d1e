import { describeAudience } from '@/lib/schedule/audience';
import { buildCrewMember } from '@/tests/support/fixtures/crew';

const CREW = [
  buildCrewMember({ id: 'awa', display_name: 'Awa Diallo', department_label: 'Camera' }),
  buildCrewMember({ id: 'maelle', display_name: 'Maëlle Guérin' }),
  buildCrewMember({ id: 'luc', display_name: 'Luc Petit' }),
];

test.each([
  [null, 'Everyone'],
  [[], 'Nobody: those chosen have left'],
  [['luc'], 'Luc Petit'],
  [['awa', 'luc', 'maelle'], 'Lighting, Awa Diallo'],
])('audience %j reads "%s"', (memberIds, expectedText) => {
  expect(describeAudience(memberIds, CREW)).toBe(expectedText);
});

test('audience is a count until the crew has loaded', () => {
  expect(describeAudience(['awa', 'luc'], [])).toBe('2 people');
});
