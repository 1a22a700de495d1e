import { useTranslation } from 'react-i18next';

import { CrewHeaderAction } from '@/components/crew/crew-header-action';
import { CrewTab } from '@/components/crew/crew-tab';
import { DocumentsHeaderAction } from '@/components/documents/documents-header-action';
import { DocumentsTab } from '@/components/documents/documents-tab';
import { PositionsHeaderAction } from '@/components/positions/positions-header-action';
import { PositionsTab } from '@/components/positions/positions-tab';
import { ScheduleHeaderAction } from '@/components/schedule/schedule-header-action';
import { ScheduleTab } from '@/components/schedule/schedule-tab';
import { OverviewHeaderAction } from '@/components/shoots/overview-header-action';
import { OverviewTab } from '@/components/shoots/overview-tab';
import { ShootCoverHeader } from '@/components/shoots/shoot-cover-header';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useShootRoom } from '@/hooks/realtime/use-socket';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDateRange } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import type { ShootTab } from '@/lib/navigation/routes';

const TABS = [
  { value: 'overview', Content: OverviewTab, HeaderAction: OverviewHeaderAction },
  { value: 'positions', Content: PositionsTab, HeaderAction: PositionsHeaderAction },
  { value: 'crew', Content: CrewTab, HeaderAction: CrewHeaderAction },
  { value: 'schedule', Content: ScheduleTab, HeaderAction: ScheduleHeaderAction },
  { value: 'documents', Content: DocumentsTab, HeaderAction: DocumentsHeaderAction },
] as const;

interface ControlCentreProps {
  shoot: ShootDetail;
  tab: ShootTab | undefined;
  onTabChange: (tab: ShootTab) => void;
}

export function ControlCentre({ shoot, tab, onTabChange }: ControlCentreProps) {
  const { t } = useTranslation();
  useShootRoom(shoot.id);
  const {
    value: activeTab,
    Content,
    HeaderAction,
  } = TABS.find(({ value }) => value === tab) ?? TABS[0];
  const isOverview = activeTab === 'overview';
  const actions = <HeaderAction shoot={shoot} />;

  return (
    <Screen isEdgeToEdge={isOverview}>
      {isOverview ? (
        <ShootCoverHeader shoot={shoot} actions={actions} />
      ) : (
        <ScreenHeader
          title={shoot.title}
          subtitle={joinDetails(
            formatDateRange(shoot.start_date, shoot.end_date),
            shoot.location_city,
          )}
          actions={actions}
        />
      )}
      <TabStrip
        options={TABS.map(({ value }) => ({ value, label: t(`shoots.tabs.${value}`) }))}
        value={activeTab}
        onChange={onTabChange}
      />
      <Content shoot={shoot} />
    </Screen>
  );
}
