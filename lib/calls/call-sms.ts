import { Platform } from 'react-native';

import type { RosterMember } from '@/lib/api/generated/api.schemas';
import { formatSlot } from '@/lib/calls/call-labels';
import { formatShortDay } from '@/lib/format/days';
import { getFirstName } from '@/lib/format/text';
import { i18n } from '@/lib/i18n/i18n';

/** `phone` is in E.164. iOS expects "&" before the body, and Android "?". */
export function buildSmsUrl(phone: string, body: string): string {
  return `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

export function buildSmsBody(member: RosterMember, shootTitle: string, date: string): string {
  return i18n.t(`calls.sms.${member.status}`, {
    name: getFirstName(member.display_name),
    shoot: shootTitle,
    date: formatShortDay(date),
    call: formatSlot(member.slot),
  });
}
