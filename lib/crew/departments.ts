import type { CrewMember } from '@/lib/api/generated/api.schemas';

/** The members of each department by its label, both in the order of `crew`. */
export function groupByDepartment(crew: CrewMember[]): Map<string, CrewMember[]> {
  const departments = new Map<string, CrewMember[]>();
  for (const member of crew) {
    const members = departments.get(member.department_label);
    if (members) members.push(member);
    else departments.set(member.department_label, [member]);
  }
  return departments;
}
