import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DepartmentChips } from '@/components/schedule/department-chips';
import { MemberPicker } from '@/components/schedule/member-picker';
import { Field } from '@/components/ui/form/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import type { EntryFormValues } from '@/lib/schedule/entry-form';

interface AudienceFieldProps {
  control: Control<EntryFormValues>;
  crew: CrewMember[];
}

export function AudienceField({ control, crew }: AudienceFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value: memberIds, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: 'member_ids' });

  return (
    <>
      <Field label={t('schedule.editor.audience')} error={error?.message} focusRef={ref}>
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
          <MemberPicker crew={crew} memberIds={memberIds} onChange={onChange} />
        </>
      )}
    </>
  );
}
