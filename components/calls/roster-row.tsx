import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';
import type { RosterMember } from '@/lib/api/generated/api.schemas';
import { formatSlotTime } from '@/lib/calls/call-labels';
import { buildSmsBody, buildSmsUrl } from '@/lib/calls/call-sms';
import { dialPhone, openExternalUrl } from '@/lib/device/external-links';

function RosterBadges({ member, className }: { member: RosterMember; className: string }) {
  const { t } = useTranslation();
  if (member.is_reachable_by_mail && !member.is_unsent && member.phone !== null) return null;
  return (
    <View className={`flex-row flex-wrap gap-1 ${className}`}>
      {!member.is_reachable_by_mail && (
        <Badge icon="mail-unread-outline" tone="danger" label={t('calls.roster.unreachable')} />
      )}
      {member.is_unsent && <Badge tone="accent" label={t('calls.roster.unsent')} />}
      {member.phone === null && <Badge label={t('crew.noPhone')} />}
    </View>
  );
}

interface RosterRowProps {
  member: RosterMember;
  shootTitle: string;
  date: string;
}

export function RosterRow({ member, shootTitle, date }: RosterRowProps) {
  const { t } = useTranslation();
  const hasAvatar = !useIsNarrowScreen();
  const { display_name: name, phone } = member;
  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-center gap-2">
        {hasAvatar && <Avatar user={member} />}
        <View className={hasAvatar ? 'flex-1 pl-1' : 'flex-1'}>
          <Text variant="body-strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="content-muted" numberOfLines={2}>
            <Text variant="small-strong">{formatSlotTime(member.slot)}</Text> {member.role_label}
          </Text>
        </View>
        {phone !== null && (
          <>
            <IconButton
              icon="call-outline"
              variant="muted"
              label={t('crew.call', { name })}
              onPress={() => dialPhone(phone)}
            />
            <IconButton
              icon="chatbubble-outline"
              variant="muted"
              label={t('calls.roster.sms', { name })}
              onPress={() =>
                openExternalUrl(buildSmsUrl(phone, buildSmsBody(member, shootTitle, date)))
              }
            />
          </>
        )}
      </View>
      <RosterBadges member={member} className={hasAvatar ? 'pl-14' : ''} />
    </View>
  );
}
