import { useNavigation } from '@react-navigation/native';

import { DayActions } from '@/components/schedule/day-actions';
import { DayHeader } from '@/components/schedule/day-header';
import { DayStrip } from '@/components/schedule/day-strip';
import { EmptyDay } from '@/components/schedule/empty-day';
import { EntryRow } from '@/components/schedule/entry-row';
import { ScheduleSkeleton } from '@/components/schedule/schedule-skeleton';
import { CardSegment } from '@/components/ui/card';
import { QueryList } from '@/components/ui/query-list';
import { useCrew } from '@/hooks/crew/use-crew';
import { useCombinedRefetch } from '@/hooks/query/use-combined-refetch';
import { useSchedule } from '@/hooks/schedule/use-schedule';
import { useSelectedDate } from '@/hooks/schedule/use-selected-date';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { buildShootKey } from '@/lib/query/query-keys';
import { listDayEntries } from '@/lib/schedule/schedule-days';
import { canEditShootContent } from '@/lib/shoots/permissions';

export function ScheduleTab({ shoot }: { shoot: ShootDetail }) {
  const navigation = useNavigation();
  // A pull also refreshes the calls and the crew that the day shows.
  const query = useCombinedRefetch(useSchedule(shoot.id), [buildShootKey(shoot.id)]);
  const { data: crew = [] } = useCrew(shoot.id);
  const { date, selectDate } = useSelectedDate(shoot);
  const entries = query.data;
  const dayEntries = listDayEntries(entries ?? [], date);
  const hasEntries = dayEntries.length > 0;
  const canEdit = canEditShootContent(shoot);

  const openEditor = (entryId?: string) =>
    navigation.navigate('ScheduleEntryEditor', { shootId: shoot.id, date, entryId });

  return (
    <>
      {entries && (
        <DayStrip shoot={shoot} entries={entries} selectedDate={date} onSelect={selectDate} />
      )}
      <QueryList
        // Each day starts scrolled to its call card.
        key={date}
        query={query}
        items={dayEntries}
        header={entries && <DayHeader shoot={shoot} date={date} hasEntries={hasEntries} />}
        renderItem={(entry, index) => (
          <CardSegment isFirst={index === 0} isLast={index === dayEntries.length - 1}>
            <EntryRow
              entry={entry}
              crew={crew}
              onEdit={canEdit ? () => openEditor(entry.id) : undefined}
            />
          </CardSegment>
        )}
        skeleton={<ScheduleSkeleton />}
        empty={<EmptyDay onAdd={canEdit ? () => openEditor() : undefined} />}
      />
      {entries && canEdit && hasEntries && (
        <DayActions
          shootId={shoot.id}
          date={date}
          entries={entries}
          onAdd={() => openEditor()}
          onCopied={selectDate}
        />
      )}
    </>
  );
}
