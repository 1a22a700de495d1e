import { formatDayRate } from '@/lib/format/money';
import { i18n } from '@/lib/i18n/i18n';

test.each([
  ['en', '240.00', '€240 per day'],
  ['en', '1200.50', '€1,200.50 per day'],
  ['en', '0.00', 'Unpaid'],
  ['en', null, 'Rate on request'],
  ['fr', '350.50', '350,50\u00a0€ par jour'],
])('in %s, a day rate of %s reads "%s"', async (language, dayRate, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDayRate({ day_rate: dayRate, currency: 'EUR' })).toBe(expected);
});
