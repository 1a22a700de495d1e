import { useTranslation } from 'react-i18next';

import { EntryForm } from '@/components/schedule/entry-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCrew } from '@/hooks/crew/use-crew';
import { useCreationId } from '@/hooks/forms/use-creation-id';
import { useSchedule } from '@/hooks/schedule/use-schedule';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ScheduleEntryEditorScreen({
  navigation,
  route,
}: ScreenProps<'ScheduleEntryEditor'>) {
  const { t } = useTranslation();
  const { shootId, date, entryId } = route.params;
  const newEntryId = useCreationId();
  const scheduleQuery = useSchedule(shootId);
  const crewQuery = useCrew(shootId);

  const title = t(entryId ? 'schedule.editor.editTitle' : 'schedule.editor.newTitle');
  const showSchedule = (entryDate: string) =>
    navigation.popTo('Shoot', { shootId, tab: 'schedule', date: entryDate });

  return (
    <QueryScreen title={title} query={scheduleQuery} skeleton={<SkeletonRows />}>
      {(entries) => (
        <QueryScreen title={title} query={crewQuery} skeleton={<SkeletonRows />}>
          {(crew) => (
            <EntryForm
              shootId={shootId}
              entryId={entryId ?? newEntryId}
              isNew={entryId === undefined}
              date={date}
              entries={entries}
              crew={crew}
              onDone={showSchedule}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
