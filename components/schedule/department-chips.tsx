import type { MemberSelectionProps } from '@/components/schedule/member-picker';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { groupByDepartment } from '@/lib/crew/departments';
import { joinDetails } from '@/lib/format/text';

/** Each chip adds or removes all the members of a department. */
export function DepartmentChips({ crew, memberIds, onChange }: MemberSelectionProps) {
  return (
    <ChipGroup>
      {Array.from(groupByDepartment(crew), ([label, members]) => {
        const departmentMemberIds = members.map(({ id }) => id);
        const otherMemberIds = memberIds.filter((id) => !departmentMemberIds.includes(id));
        const isSelected = departmentMemberIds.every((id) => memberIds.includes(id));
        return (
          <Chip
            key={label}
            role="checkbox"
            label={joinDetails(label, String(members.length))}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? otherMemberIds : [...otherMemberIds, ...departmentMemberIds])
            }
          />
        );
      })}
    </ChipGroup>
  );
}
