import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { groupByDepartment } from '@/lib/crew/departments';
import { i18n } from '@/lib/i18n/i18n';

const MAX_AUDIENCE_NAMES = 12;

/** Names the departments that `memberIds` includes whole, then the other members. */
export function describeAudience(memberIds: string[] | null, crew: CrewMember[]): string {
  if (memberIds === null) return i18n.t('schedule.audience.everyone');
  if (memberIds.length === 0) return i18n.t('schedule.audience.nobody');

  const chosenIds = new Set(memberIds);
  const departmentLabels: string[] = [];
  const names: string[] = [];
  for (const [label, members] of groupByDepartment(crew)) {
    const chosenMembers = members.filter(({ id }) => chosenIds.has(id));
    if (members.length > 1 && chosenMembers.length === members.length) departmentLabels.push(label);
    else names.push(...chosenMembers.map((member) => member.display_name));
  }
  const parts = [...departmentLabels, ...names.slice(0, MAX_AUDIENCE_NAMES)];
  if (names.length > MAX_AUDIENCE_NAMES) parts.push(`+${names.length - MAX_AUDIENCE_NAMES}`);
  // `parts` is empty until the crew has loaded.
  return parts.join(', ') || i18n.t('schedule.audience.count', { count: memberIds.length });
}
