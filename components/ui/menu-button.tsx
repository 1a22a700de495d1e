import { type ComponentProps, useState } from 'react';

import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';

type MenuButtonProps = Omit<ComponentProps<typeof MenuSheet>, 'onClose'> &
  Partial<Omit<IconButtonProps, 'onPress'>>;

/** An icon button that opens a MenuSheet. Its label defaults to the title of the sheet. */
export function MenuButton({ title, subtitle, items, ...buttonProps }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={title}
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          subtitle={subtitle}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
