import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

/** `onAdd` is absent for a member who cannot edit. */
export function EmptyDay({ onAdd }: { onAdd?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.empty.title')}
      message={t(onAdd ? 'schedule.empty.editorMessage' : 'schedule.empty.memberMessage')}
      action={onAdd && { label: t('schedule.empty.action'), onPress: onAdd }}
    />
  );
}
