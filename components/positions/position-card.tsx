import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ApplicantList } from '@/components/applications/applicant-list';
import { PositionBadge } from '@/components/positions/position-badge';
import { PositionDetails } from '@/components/positions/position-details';
import { PositionMenu } from '@/components/positions/position-menu';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ShootDetail, ShootPosition } from '@/lib/api/generated/api.schemas';
import { formatDayRate } from '@/lib/format/money';
import { joinDetails } from '@/lib/format/text';
import { canRecruitCrew } from '@/lib/shoots/permissions';

interface PositionCardProps {
  shoot: ShootDetail;
  position: ShootPosition;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Expands to the applicants for the owner, and to the description for other members. */
export function PositionCard({ shoot, position, isExpanded, onToggle }: PositionCardProps) {
  const { t } = useTranslation();
  const hasMenu = isExpanded && canRecruitCrew(shoot);
  const Content = shoot.viewer_role === 'owner' ? ApplicantList : PositionDetails;
  const filledText = t('positions.list.filledCount', {
    count: position.filled_count,
    headcount: position.headcount,
  });

  return (
    <Card className="mb-2 mt-1 py-0">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="flex-1 flex-row items-center gap-2 py-3.5 active:opacity-60"
        >
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
            <View className="grow basis-44">
              <Text variant="heading">{position.title}</Text>
              <Text variant="small" color="content-muted">
                {joinDetails(
                  position.kind === 'casting' && t('positions.kinds.casting'),
                  formatDayRate(position),
                  filledText,
                )}
              </Text>
            </View>
            <PositionBadge position={position} />
          </View>
          {!hasMenu && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="content-muted"
            />
          )}
        </Pressable>
        {hasMenu && (
          <View className="-mr-2.5">
            <PositionMenu position={position} />
          </View>
        )}
      </View>
      {isExpanded && (
        <>
          <Divider />
          <Content position={position} />
        </>
      )}
    </Card>
  );
}
