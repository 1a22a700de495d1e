import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CallActions } from '@/components/calls/call-actions';
import { CallTime } from '@/components/calls/call-time';
import { SlateStripe } from '@/components/calls/slate-stripe';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import type { OwnCall } from '@/lib/api/generated/api.schemas';
import { formatShootDay, formatSlotTime } from '@/lib/calls/call-labels';
import { joinDetails } from '@/lib/format/text';

function PreviousValue({ value }: { value: string }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="content-muted" numberOfLines={2}>
      {t('calls.was')}{' '}
      <Text variant="small" color="content-muted" className="line-through">
        {value}
      </Text>
    </Text>
  );
}

function CallDetails({ call, heading }: { call: OwnCall; heading: string }) {
  const { t } = useTranslation();
  const { slot, previous_slot: previousSlot, general_slot: generalSlot } = call;
  const time = formatSlotTime(slot);
  const previousTime = formatSlotTime(previousSlot ?? slot);
  const generalTime = formatSlotTime(generalSlot ?? slot);
  const previousLocation = previousSlot?.location ?? null;

  return (
    <View className="gap-1">
      <Text variant="overline" color="content-muted">
        {heading}
      </Text>
      <CallTime slot={slot}>
        {previousTime !== time && <PreviousValue value={previousTime} />}
        {generalTime !== time && (
          <Text variant="small" color="content-muted">
            {t('calls.generalCallAt', { time: generalTime })}
          </Text>
        )}
      </CallTime>
      <Text variant="body-strong">
        {joinDetails(call.shoot_title, formatShootDay(call.shoot_day))}
      </Text>
      <View className="flex-row gap-1">
        <Icon name="location-outline" size={16} color="content-muted" />
        <View className="flex-1">
          <Text variant="small" numberOfLines={3}>
            {slot.location ?? t('calls.noLocation')}
          </Text>
          {previousLocation !== null && previousLocation !== slot.location && (
            <PreviousValue value={previousLocation} />
          )}
        </View>
      </View>
    </View>
  );
}

interface CallCardProps {
  call: OwnCall;
  heading: string;
  canConfirm: boolean;
  onPress?: () => void;
}

export function CallCard({ call, heading, canConfirm, onPress }: CallCardProps) {
  const details = <CallDetails call={call} heading={heading} />;
  return (
    <View className="overflow-hidden rounded-card bg-hero">
      <SlateStripe />
      <ThemeScope scheme="dark" className="gap-3 p-4 pt-3.5">
        {onPress ? (
          <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
            {details}
          </Pressable>
        ) : (
          details
        )}
        {/* The key keeps a pending confirmation from showing on another call. */}
        <CallActions key={call.shoot_id + call.date} call={call} canConfirm={canConfirm} />
      </ThemeScope>
    </View>
  );
}
