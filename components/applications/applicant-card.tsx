import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationBadge } from '@/components/applications/application-badge';
import { DecisionButtons } from '@/components/applications/decision-buttons';
import { WorkedWithBadge } from '@/components/network/worked-with-badge';
import { UserRow } from '@/components/profiles/user-row';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ReceivedApplication, ShootPosition } from '@/lib/api/generated/api.schemas';
import { getApplicationState } from '@/lib/applications/application-state';
import { composeMail, dialPhone } from '@/lib/device/external-links';

interface ApplicantCardProps {
  application: ReceivedApplication;
  position: ShootPosition;
}

export function ApplicantCard({ application, position }: ApplicantCardProps) {
  const { t } = useTranslation();
  const { applicant, message, phone, email, wrapped_shoot_count: wrappedCount } = application;
  const name = applicant.display_name;
  const state = getApplicationState(application, position);
  const isPending = state === 'pending';
  const hasBadges = !isPending || wrappedCount > 0 || application.has_worked_with_viewer;

  return (
    <View className="pb-3.5">
      <UserRow user={applicant} />
      <View className="-mt-1 gap-2">
        {hasBadges && (
          <View className="flex-row flex-wrap gap-1.5">
            {!isPending && <ApplicationBadge state={state} />}
            {wrappedCount > 0 && (
              <Badge
                tone="success"
                icon="film"
                label={t('profiles.wrappedShootCount', { count: wrappedCount })}
              />
            )}
            {application.has_worked_with_viewer && <WorkedWithBadge />}
          </View>
        )}
        {message !== '' && <Text selectable>{message}</Text>}
        {(isPending || email !== null) && (
          <View className="mt-0.5 flex-row flex-wrap gap-2">
            {phone !== null && (
              <IconButton
                icon="call-outline"
                label={t('applications.received.call', { name })}
                onPress={() => dialPhone(phone)}
              />
            )}
            {email !== null && (
              <IconButton
                icon="mail-outline"
                label={t('applications.received.mail', { name })}
                onPress={() => composeMail(email)}
              />
            )}
            {isPending && (
              <DecisionButtons
                applicationId={application.id}
                shootId={position.shoot_id}
                name={name}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
