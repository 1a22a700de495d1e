import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card, Divider } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import type { InvitePreview } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function InviteCard({ invite }: { invite: InvitePreview }) {
  const { t } = useTranslation();
  const { formatLocation } = useCatalog();
  const { shoot, owner } = invite;
  return (
    <Card className="overflow-hidden p-0">
      <Cover id={shoot.id} genre={shoot.genre} url={shoot.cover_url} className="aspect-[9/4]" />
      <View className="px-3.5">
        <View className="gap-0.5 py-3">
          <Text variant="overline" color="accent-content">
            {t(`common.genres.${shoot.genre}`)}
          </Text>
          <Text role="heading" variant="title">
            {shoot.title}
          </Text>
          <Text color="content-muted">
            {joinDetails(
              formatDateRange(shoot.start_date, shoot.end_date),
              formatLocation(shoot.location_city, shoot.region),
            )}
          </Text>
        </View>
        <Divider />
        <ListRow
          leading={<Avatar user={owner} />}
          title={owner.display_name}
          subtitle={joinDetails(
            t('shoots.owner'),
            invite.member_count > 1 && t('invites.accept.crewSize', { size: invite.member_count }),
          )}
        />
      </View>
    </Card>
  );
}
