import { Icon } from '@/components/ui/icon';

export function SelectionIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'content-muted'}
    />
  );
}
