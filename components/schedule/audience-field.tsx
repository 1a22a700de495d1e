import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DepartmentChips } from '@/components/schedule/department-chips';
import { Field } from '@/components/ui/form/field';
import { OptionField } from '@/components/ui/form/option-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import type { EntryFormValues } from '@/lib/schedule/entry-form';

interface AudienceFieldProps {
  control: Control<EntryFormValues>;
  crew: CrewMember[];
}

export function AudienceField({ control, crew }: AudienceFieldProps) {
  const { t } = useTranslation();
  const { value: memberIds, onChange } = useController({ control, name: 'member_ids' }).field;
  const memberOptions = crew.map((member) => ({
    value: member.id,
    label: member.display_name,
    section: member.department_label,
    keywords: `${member.role_label} ${member.department_label}`,
  }));

  return (
    <>
      <Field label={t('schedule.editor.audience')}>
        <SegmentedControl
          options={[
            { value: 'everyone', label: t('schedule.audience.everyone') },
            { value: 'chosen', label: t('schedule.editor.chosenMembers') },
          ]}
          value={memberIds === null ? 'everyone' : 'chosen'}
          onChange={(audience) => onChange(audience === 'everyone' ? null : (memberIds ?? []))}
        />
      </Field>
      {memberIds !== null && (
        <>
          <Field label={t('schedule.editor.departments')}>
            <DepartmentChips crew={crew} memberIds={memberIds} onChange={onChange} />
          </Field>
          <OptionField
            control={control}
            name="member_ids"
            label={t('schedule.editor.members')}
            options={memberOptions}
          />
        </>
      )}
    </>
  );
}
