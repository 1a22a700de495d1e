import type { ComponentProps } from 'react';

import { RadioGroup } from '@/components/ui/radio-group';
import { Sheet } from '@/components/ui/sheet';

type RadioSheetProps<Value extends string> = Omit<
  ComponentProps<typeof RadioGroup<Value>>,
  'label'
> & {
  title: string;
  subtitle?: string;
  onClose: () => void;
};

/** One choice among a few options, which need no search. Choosing closes the sheet. */
export function RadioSheet<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}: RadioSheetProps<Value>) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RadioGroup
        label={title}
        options={options}
        value={value}
        onChange={(selectedValue) => {
          onChange(selectedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
