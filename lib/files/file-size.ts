import { i18n } from '@/lib/i18n/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function selectUnit(sizeBytes: number): 'kilobytes' | 'megabytes' {
  return sizeBytes < 1000 * KILOBYTE ? 'kilobytes' : 'megabytes';
}

/** The number of `sizeBytes` in the unit that suits `totalBytes`, as in "4.1 of 6.3 MB". */
export function formatSizeAmount(sizeBytes: number, totalBytes: number): string {
  const amount =
    selectUnit(totalBytes) === 'kilobytes' ? Math.ceil(sizeBytes / KILOBYTE) : sizeBytes / MEGABYTE;
  return amount.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

export function formatFileSize(sizeBytes: number): string {
  return i18n.t(`documents.size.${selectUnit(sizeBytes)}`, {
    amount: formatSizeAmount(sizeBytes, sizeBytes),
  });
}
