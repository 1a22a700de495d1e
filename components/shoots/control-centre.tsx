import { useTranslation } from 'react-i18next';

import { CrewHeaderAction } from '@/components/crew/crew-header-action';
import { CrewTab } from '@/components/crew/crew-tab';
import { DocumentsHeaderAction } from '@/components/documents/documents-header-action';
import { DocumentsTab } from '@/components/documents/documents-tab';
import { PositionsHeaderAction } from '@/components/positions/positions-header-action';
import { PositionsTab } from '@/components/positions/positions-tab';
import { ScheduleHeaderAction } from '@/components/schedule/schedule-header-action';
import { ScheduleTab } from '@/components/schedule/schedule-tab';
import { OverviewTab } from '@/components/shoots/overview-tab';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useShootRoom } from '@/hooks/realtime/use-socket';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import type { ShootTab } from '@/lib/navigation/routes';

const LIST_TABS = [
  { value: 'positions', Content: PositionsTab, HeaderAction: PositionsHeaderAction },
  { value: 'crew', Content: CrewTab, HeaderAction: CrewHeaderAction },
  { value: 'schedule', Content: ScheduleTab, HeaderAction: ScheduleHeaderAction },
  { value: 'documents', Content: DocumentsTab, HeaderAction: DocumentsHeaderAction },
] as const;
const TAB_VALUES: ShootTab[] = ['overview', ...LIST_TABS.map(({ value }) => value)];

interface ControlCentreProps {
  shoot: ShootDetail;
  tab: ShootTab | undefined;
  onTabChange: (tab: ShootTab) => void;
}

export function ControlCentre({ shoot, tab, onTabChange }: ControlCentreProps) {
  const { t } = useTranslation();
  useShootRoom(shoot.id);
  const listTab = LIST_TABS.find(({ value }) => value === tab);
  const tabStrip = (
    <TabStrip
      options={TAB_VALUES.map((value) => ({ value, label: t(`shoots.tabs.${value}`) }))}
      value={listTab?.value ?? 'overview'}
      onChange={onTabChange}
    />
  );
  if (!listTab) return <OverviewTab shoot={shoot} tabStrip={tabStrip} />;

  const { Content, HeaderAction } = listTab;
  return (
    <Screen>
      <ScreenHeader
        title={shoot.title}
        subtitle={joinDetails(
          formatDateRange(shoot.start_date, shoot.end_date),
          shoot.location_city,
        )}
        actions={<HeaderAction shoot={shoot} />}
      />
      {tabStrip}
      <Content shoot={shoot} />
    </Screen>
  );
}
