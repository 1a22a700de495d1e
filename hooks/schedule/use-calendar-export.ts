import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useServerFileAction } from '@/hooks/files/use-server-file-action';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { createCalendarLink } from '@/lib/api/generated/schedule';
import { openExternalUrl } from '@/lib/device/external-links';

interface CalendarExport {
  addToCalendar: () => void;
  shareCalendarFile: () => void;
  isPending: boolean;
}

export function useCalendarExport(shoot: ShootDetail): CalendarExport {
  const openFile = useServerFileAction('openFile');
  const shareFile = useServerFileAction('shareFile');
  const openLink = useMutation({
    mutationFn: () => createCalendarLink(shoot.id),
    onSuccess: ({ url }) => openExternalUrl(url),
  });
  const file = {
    path: `/shoots/${shoot.id}/schedule/calendar`,
    fileName: `${shoot.title}.ics`,
    mime: 'text/calendar',
  };
  return {
    // Apple's Calendar is not in the share sheet; it imports a file that Safari loads.
    addToCalendar: () => (Platform.OS === 'ios' ? openLink.mutate() : openFile.mutate(file)),
    shareCalendarFile: () => shareFile.mutate(file),
    isPending: openFile.isPending || shareFile.isPending || openLink.isPending,
  };
}
