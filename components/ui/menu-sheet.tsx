import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { LabelledAction } from '@/components/ui/link-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { IconName } from '@/constants/theme';

interface MenuItem extends LabelledAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** A false entry is skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** Closes itself before it runs the chosen item. */
export function MenuSheet({ items, onClose, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowGroup>
        {items
          .filter((item) => item !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'content'}
              leading={<Icon name={icon} color={isDestructive ? 'danger' : 'content'} />}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
