import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useConfirmCall } from '@/hooks/calls/use-call-mutations';
import type { OwnCall } from '@/lib/api/generated/api.schemas';
import { openMap } from '@/lib/device/external-links';

function ConfirmedLabel() {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 grow-[3] flex-row items-center justify-center gap-1.5 rounded-control bg-success-soft px-2">
      <Icon name="checkmark-circle" color="success" />
      <Text variant="body-strong" color="success">
        {t('calls.confirm.confirmed')}
      </Text>
    </View>
  );
}

export function CallActions({ call, canConfirm }: { call: OwnCall; canConfirm: boolean }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useConfirmCall(call.shoot_id, call.date);
  const { location } = call.slot;
  if (!call.is_confirmed && !canConfirm && location === null) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {call.is_confirmed && <ConfirmedLabel />}
      {!call.is_confirmed && canConfirm && (
        <Button
          label={t('calls.confirm.action')}
          icon="checkmark"
          isCompact
          isLoading={isPending}
          onPress={() => mutate(call.slot)}
          className="grow-[3] gap-1.5 px-2"
        />
      )}
      {location !== null && (
        <Button
          label={t('calls.directions')}
          icon="navigate-outline"
          variant="secondary"
          isCompact
          onPress={() => openMap(location)}
          className="grow-[2] gap-1.5 bg-white/15 px-2"
        />
      )}
    </View>
  );
}
