import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useOpenProfile } from '@/hooks/profiles/use-open-profile';
import { useIsNarrowScreen } from '@/hooks/theme/use-is-narrow-screen';
import type { CrewMember } from '@/lib/api/generated/api.schemas';
import { composeMail, dialPhone } from '@/lib/device/external-links';

interface CrewMemberRowProps {
  member: CrewMember;
  /** Defaults to opening the member's profile. */
  onPress?: (memberId: string) => void;
}

/** Memoized, so that typing in the search field re-renders no row that stays in place. */
export const CrewMemberRow = memo(function CrewMemberRow({ member, onPress }: CrewMemberRowProps) {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  // On a narrow screen, buttons side by side would leave no room for a phone number on one line.
  const hasButtonRow = !useIsNarrowScreen();
  const { display_name: name, phone, email } = member;

  return (
    <View className="flex-row items-start gap-2 py-3">
      <Pressable
        role="button"
        onPress={() => (onPress ?? openProfile)(member.id)}
        className="flex-1 flex-row gap-3 active:opacity-60"
      >
        <Avatar user={member} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="body-strong" numberOfLines={2} className="max-w-full">
              {name}
            </Text>
            {member.is_owner && <Badge tone="accent" label={t('shoots.owner')} />}
            {member.is_editor && <Badge tone="info" label={t('crew.canEdit')} />}
          </View>
          <Text variant="small">{member.role_label}</Text>
          <Text variant="small" color="content-muted">
            {member.formatted_phone ?? t('crew.noPhone')}
          </Text>
          <Text variant="small" color="content-muted" numberOfLines={2}>
            {email}
          </Text>
        </View>
      </Pressable>
      <View className={hasButtonRow ? 'flex-row gap-1.5' : 'gap-1.5'}>
        {phone !== null && (
          <IconButton
            variant="muted"
            icon="call-outline"
            label={t('crew.call', { name })}
            onPress={() => dialPhone(phone)}
          />
        )}
        <IconButton
          variant="muted"
          icon="mail-outline"
          label={t('crew.mail', { name })}
          onPress={() => composeMail(email)}
        />
      </View>
    </View>
  );
});
