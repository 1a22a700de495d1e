import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentCallNotice } from '@/components/calls/unsent-call-notice';
import { LinkButton } from '@/components/ui/link-button';
import type { CallDay } from '@/lib/api/generated/api.schemas';

/** Shows every changed day. Of the days never sent, all but the first are collapsed. */
export function UnsentDayList({ shootId, days }: { shootId: string; days: CallDay[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenDays = isExpanded ? [] : days.filter((day) => !day.progress?.sent_at).slice(1);
  const visibleDays = days.filter((day) => !hiddenDays.includes(day));

  return (
    <>
      {visibleDays.map(
        ({ date, progress }) =>
          progress && (
            <UnsentCallNotice key={date} shootId={shootId} date={date} progress={progress} />
          ),
      )}
      {hiddenDays.length > 0 && (
        <LinkButton
          label={t('calls.unsent.showMore', { count: hiddenDays.length })}
          onPress={() => setIsExpanded(true)}
          className="-my-2"
        />
      )}
    </>
  );
}
