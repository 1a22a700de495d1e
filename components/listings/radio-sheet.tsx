import { RadioGroup } from '@/components/ui/radio-group';
import type { SelectionProps } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';

interface RadioSheetProps<Value extends string> extends SelectionProps<Value> {
  title: string;
  onClose: () => void;
}

/** One choice among a few options, which need no search. Choosing closes the sheet. */
export function RadioSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: RadioSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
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
