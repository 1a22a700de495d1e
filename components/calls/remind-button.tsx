import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCallDelivery } from '@/hooks/calls/use-call-mutations';

interface RemindButtonProps {
  shootId: string;
  date: string;
  memberCount: number;
  isPrimary?: boolean;
}

export function RemindButton({ shootId, date, memberCount, isPrimary }: RemindButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useCallDelivery(shootId, date, 'remind');
  return (
    <Button
      label={t(isPrimary ? 'calls.remind.fullAction' : 'calls.remind.action', {
        count: memberCount,
      })}
      variant={isPrimary ? 'primary' : 'secondary'}
      isCompact={!isPrimary}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
