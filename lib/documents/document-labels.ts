import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { formatDate } from '@/lib/format/dates';
import { getFirstName, joinDetails } from '@/lib/format/text';
import { i18n } from '@/lib/i18n/i18n';

function formatUploadTime(timestamp: string): string {
  if (isToday(timestamp)) return formatDate(timestamp, 'HH:mm');
  if (isYesterday(timestamp)) return i18n.t('documents.yesterday');
  return formatDate(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** "Tom · 22:06": who uploaded the document, and when. */
export function formatDocumentOrigin({ uploader_name, created_at }: ShootDocument): string {
  return joinDetails(
    uploader_name === null ? i18n.t('documents.formerMember') : getFirstName(uploader_name),
    formatUploadTime(created_at),
  );
}
