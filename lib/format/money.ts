import { i18n } from '@/lib/i18n/i18n';

interface DayRate {
  day_rate: string | null;
  currency: string;
}

/** "€240" or "350,50 €", in the app's language. */
function formatMoney(amount: number, currency: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString(i18n.language, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** `amount` is "€240", "Unpaid" or "Rate on request". Only the first has a `unit`: "per day". */
export function formatDayRateParts({ day_rate, currency }: DayRate): {
  amount: string;
  unit: string | null;
} {
  if (day_rate === null) return { amount: i18n.t('positions.rate.onRequest'), unit: null };
  if (Number(day_rate) === 0) return { amount: i18n.t('positions.rate.unpaid'), unit: null };
  return { amount: formatMoney(Number(day_rate), currency), unit: i18n.t('positions.rate.perDay') };
}

/** "€240 per day", "Unpaid" or "Rate on request". */
export function formatDayRate(rate: DayRate): string {
  const { amount, unit } = formatDayRateParts(rate);
  return unit ? `${amount} ${unit}` : amount;
}
