import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/form/field';
import { FieldButton } from '@/components/ui/form/field-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { describeAudience } from '@/lib/schedule/audience';

export interface MemberSelectionProps {
  crew: CrewMember[];
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
}

export function MemberPicker({ crew, memberIds, onChange }: MemberSelectionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedule.editor.members');
  const options = crew.map((member) => ({
    value: member.id,
    label: member.display_name,
    detail: member.role_label,
    section: member.department_label,
    keywords: member.department_label,
  }));

  return (
    <Field label={label}>
      <FieldButton
        label={label}
        valueText={memberIds.length > 0 ? describeAudience(memberIds, crew) : ''}
        placeholder={t('common.choose')}
        icon="chevron-down"
        hasError={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          values={memberIds}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
