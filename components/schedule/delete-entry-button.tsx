import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';

interface DeleteEntryButtonProps {
  isLoading: boolean;
  onConfirm: () => void;
}

export function DeleteEntryButton({ isLoading, onConfirm }: DeleteEntryButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      label={t('schedule.delete.action')}
      isLoading={isLoading}
      onPress={() =>
        requestConfirmation({
          title: t('schedule.delete.title'),
          message: t('schedule.delete.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
          onConfirm,
        })
      }
    />
  );
}
